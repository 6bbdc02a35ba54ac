// Hyperswitch's two payment routes, written from its OpenAPI file
// (api-reference/v1/openapi_spec_v1.json) and its source. It shows how we handle
// each answer, not that a live one gives them.
import {once} from 'node:events';
import express from 'express';
import {z} from 'zod';

const API_KEY = 'mock-merchant-key';

// A sample of its currencies, each with its units to the whole; it refuses any other.
const UNITS = {
  EUR: 100,
  GBP: 100,
  USD: 100,
  ISK: 100,
  IRR: 1,
  JPY: 1,
  MGA: 1,
  KWD: 1000,
};

const createRequest = z.strictObject({
  payment_id: z.string().length(30),
  amount: z.int().min(0),
  currency: z.enum(Object.keys(UNITS)),
  profile_id: z.string().optional(),
  description: z.string().optional(),
  capture_method: z.enum(['automatic', 'manual']).optional(),
  payment_link: z.boolean().optional(),
  return_url: z.url().max(2048).optional(),
  session_expiry: z.int().min(0).optional(),
});

const refuse = (response, status, code, message) =>
  response
    .status(status)
    .json({error: {type: 'invalid_request', code, message}});

export async function startHyperswitch() {
  const payments = new Map();
  const mock = {isDown: false, profiles: ['pro_first']};
  const app = express();

  app.get('/payment_link/merchant/:id', (_request, response) =>
    response.send('Checkout'),
  );
  app.use(express.json(), (request, response, next) => {
    if (mock.isDown) {
      return response.status(502).send('Bad Gateway');
    }
    return request.get('api-key') === API_KEY
      ? next()
      : refuse(response, 401, 'IR_01', 'API key not provided or invalid');
  });

  app.post('/payments', (request, response) => {
    const {data, error} = createRequest.safeParse(request.body);
    if (error) {
      return refuse(response, 400, 'IR_06', error.message);
    }
    const {payment_id: id, amount, currency} = data;
    // Making a second profile takes away the merchant's default one.
    if (!data.profile_id && mock.profiles.length > 1) {
      return refuse(
        response,
        400,
        'IR_04',
        'Missing required param: profile_id or business_country, business_label',
      );
    }
    const profile = data.profile_id ?? mock.profiles[0];
    if (!mock.profiles.includes(profile)) {
      return refuse(response, 404, 'HE_02', 'No such business profile');
    }
    if (payments.has(id)) {
      return refuse(response, 400, 'HE_01', 'The payment already exists');
    }
    payments.set(id, {
      payment_id: id,
      merchant_id: 'merchant',
      profile_id: profile,
      processor_merchant_id: 'merchant',
      status: 'requires_payment_method',
      amount,
      net_amount: amount,
      amount_capturable: amount,
      amount_received: null,
      currency,
      payment_method: null,
      attempt_count: 1,
      return_url: data.return_url,
    });
    const link = `${url}/payment_link/merchant/${id}`;
    return response.json({
      ...payments.get(id),
      payment_link: data.payment_link
        ? {link, payment_link_id: `plink_${id}`}
        : null,
    });
  });

  app.get('/payments/:id', ({params}, response) =>
    payments.has(params.id)
      ? response.json(payments.get(params.id))
      : refuse(response, 404, 'HE_02', 'Payment does not exist in our records'),
  );

  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  const paymentFor = ({checkoutUrl}) =>
    payments.get(checkoutUrl.split('/').at(-1));

  return Object.assign(mock, {
    env: {HYPERSWITCH_URL: url, HYPERSWITCH_API_KEY: API_KEY},
    paymentFor,
    /** What the card is asked for, in whole pounds, krónur and so on. */
    chargeFor(purchase) {
      const {amount, currency} = paymentFor(purchase);
      return amount / UNITS[currency];
    },
    /** What the buyer's card does: by default, pays in full. */
    settle(purchase, changes) {
      const payment = paymentFor(purchase);
      Object.assign(
        payment,
        {status: 'succeeded', amount_received: payment.amount},
        changes,
      );
    },
    stop() {
      listener.closeAllConnections();
      listener.close();
    },
  });
}
