import {z} from 'zod';
import {unavailable} from '../../errors.js';
import {knowsCurrency, toAmount, toPriceMinor} from './hyperswitchAmounts.js';

const TIMEOUT_MS = 10_000;
const LINK_SECONDS = 30 * 60;
const UNKNOWN_PAYMENT = 'HE_02';

// Any other status means that money may still be moving.
const OUTCOMES = {
  succeeded: 'paid',
  failed: 'failed',
  cancelled: 'failed',
  cancelled_post_capture: 'failed',
  expired: 'failed',
  conflicted: 'mispaid',
  partially_captured: 'mispaid',
  requires_payment_method: 'unpaid',
  requires_confirmation: 'unpaid',
  requires_customer_action: 'unpaid',
};

const paymentSchema = z.object({
  status: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string(),
});

const linkedPaymentSchema = paymentSchema.extend({
  payment_link: z.object({link: z.url({protocol: /^https?$/})}),
});

function toPayment(payment) {
  return {
    outcome: OUTCOMES[payment.status] ?? 'processing',
    // A surcharge can make what was received more than the amount.
    priceMinor: toPriceMinor(
      Math.min(payment.amount, payment.amount_received ?? Infinity),
      payment.currency,
    ),
    currency: payment.currency,
    checkoutUrl: payment.payment_link?.link ?? null,
  };
}

function refusalOf({priceMinor, currency}) {
  if (!knowsCurrency(currency)) {
    return `Cards cannot be charged in ${currency} here.`;
  }
  return Number.isInteger(toAmount(priceMinor, currency))
    ? undefined
    : `Cards are charged in whole ${currency}, so a price cannot have a fraction.`;
}

export function openHyperswitch({
  HYPERSWITCH_URL,
  HYPERSWITCH_API_KEY,
  HYPERSWITCH_PROFILE_ID,
}) {
  async function call(path, schema, body) {
    try {
      const response = await fetch(HYPERSWITCH_URL.replace(/\/$/, '') + path, {
        method: body ? 'POST' : 'GET',
        body: body && JSON.stringify(body),
        headers: {
          'api-key': HYPERSWITCH_API_KEY,
          'content-type': 'application/json',
        },
        // A redirect would carry the key to another host.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = await response.json();
      if (response.ok) {
        return toPayment(schema.parse(answer));
      }
      if (!body && answer.error?.code === UNKNOWN_PAYMENT) {
        return {outcome: 'failed'};
      }
      throw new Error(
        `Hyperswitch answered ${response.status}: ${answer.error?.code} ${answer.error?.message}`,
      );
    } catch (error) {
      throw unavailable('Card payment', error);
    }
  }

  return {
    isStandIn: false,
    refusalOf,
    start: ({paymentId, priceMinor, currency, description, returnUrl}) =>
      call('/payments', linkedPaymentSchema, {
        payment_id: paymentId,
        profile_id: HYPERSWITCH_PROFILE_ID,
        amount: toAmount(priceMinor, currency),
        currency,
        description,
        capture_method: 'automatic',
        payment_link: true,
        return_url: returnUrl,
        session_expiry: LINK_SECONDS,
      }),
    check: paymentId =>
      call(`/payments/${paymentId}?force_sync=true`, paymentSchema),
  };
}
