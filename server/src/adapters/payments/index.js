import {openHyperswitch} from './hyperswitch.js';

const approveAtOnce = async ({priceMinor, currency}) => ({
  outcome: 'paid',
  priceMinor,
  currency,
  checkoutUrl: null,
});

const standIn = {
  isStandIn: true,
  refusalOf: () => undefined,
  start: approveAtOnce,
};

/**
 * The card processor, or null when packs are sold in person only.
 *
 * `start({paymentId, priceMinor, currency, description, returnUrl})` and
 * `check(paymentId)` give `{outcome, priceMinor, currency, checkoutUrl}`. The
 * outcome is `unpaid`, `processing`, `paid`, `failed` or `mispaid` (money moved,
 * but not the sum asked). The stand-in leaves nothing open, so it has no `check`.
 * `refusalOf({priceMinor, currency})` says why a price cannot be charged, if so.
 */
export function openPayments(settings) {
  if (settings.HYPERSWITCH_URL) {
    return openHyperswitch(settings);
  }
  return settings.mode === 'local' ? standIn : null;
}
