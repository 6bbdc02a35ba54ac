import {z} from 'zod';
import {WEB_PAGE, html} from '../../http/page.js';
import {idPageQuery, pageOf} from '../../http/paging.js';
import {
  idSchema,
  newPurchaseSchema,
  newSaleSchema,
  packPricesSchema,
} from '../../rules.js';
import {countCommitments} from './commitments.js';
import {inExport} from './inExport.js';
import {loadPacks, pricePacks, removePacks} from './packs.js';
import {listPupils, pupilsQuery} from './pupils.js';
import {
  RETURN_PATH,
  checkOpenPurchases,
  checkPurchase,
  loadPurchase,
  recordPurchase,
  startPayment,
} from './purchases.js';
import {listSales, loadSale, recordSale, undoSale} from './sales.js';
import {
  commitmentsSchema,
  listedWalletSchema,
  packsSchema,
  pupilSchema,
  purchaseSchema,
  saleSchema,
  unspentSchema,
  walletSchema,
} from './schemas.js';
import {listWallets, loadWallet} from './wallets.js';

const RETURN_PAGE = {
  title: 'Back to the app',
  body: html`<h1>You can go back to the app</h1>
    <p>Your credits appear in your wallet once the payment is confirmed.</p>`,
};

const routes = [
  {
    method: 'GET',
    path: '/credit-packs',
    summary: 'The prices of your packs',
    response: packsSchema,
    handle: ({db, viewer}) => loadPacks(db, viewer),
  },
  {
    method: 'PUT',
    path: '/credit-packs',
    summary: 'Price your packs; for trainers and centres',
    body: packPricesSchema,
    response: packsSchema,
    handle: ({db, services, viewer, body}) =>
      pricePacks(db, services.payments, viewer, body),
  },
  {
    method: 'POST',
    path: '/credit-sales',
    summary: 'Record a pack sold in person; for trainers and centres',
    creates: ({db, viewer}, id) => loadSale(db, viewer.id, id),
    body: newSaleSchema,
    response: saleSchema,
    handle: ({db, viewer, body}) => recordSale(db, viewer, body),
  },
  {
    method: 'GET',
    path: '/credit-sales',
    summary: 'The packs that you have sold, by card or in person, latest first',
    query: idPageQuery,
    response: pageOf(saleSchema),
    handle: ({db, viewer, query}) => listSales(db, viewer, query.cursor),
  },
  {
    method: 'DELETE',
    path: '/credit-sales/:id',
    summary:
      'Undo your sale in person, within 15 minutes and before the rider books',
    handle: ({db, viewer, params}) => undoSale(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/pupils',
    summary: 'Each rider’s balance with you, by name; for trainers and centres',
    query: pupilsQuery,
    response: pageOf(pupilSchema),
    handle: ({db, viewer, query}) => listPupils(db, viewer, query),
  },
  {
    method: 'GET',
    path: '/wallets',
    summary: 'Your wallets, one for each trainer',
    query: idPageQuery,
    response: pageOf(listedWalletSchema),
    handle: ({db, viewer, query}) => listWallets(db, viewer.id, query.cursor),
  },
  {
    method: 'GET',
    path: '/wallets/:trainerId',
    summary: 'Your balance and history with a trainer, and the packs on sale',
    query: idPageQuery,
    holdsSecret: true,
    response: walletSchema,
    handle: ({services, viewer, params, query}) =>
      loadWallet(services, viewer.id, params.trainerId, query.cursor),
  },
  {
    method: 'POST',
    path: '/wallets/:trainerId/purchases',
    summary: 'Buy a pack by card',
    creates: ({db}, id) => loadPurchase(db, id),
    body: newPurchaseSchema,
    holdsSecret: true,
    response: purchaseSchema,
    prepare: ({services, viewer, params, body}) =>
      startPayment(services, viewer.id, params.trainerId, body),
    handle: ({db, services, prepared}) =>
      recordPurchase(db, services.log, prepared),
  },
  {
    method: 'GET',
    path: '/purchases/:id',
    summary: 'Your purchase, after asking the processor for its outcome',
    holdsSecret: true,
    response: purchaseSchema,
    handle: ({services, viewer, params}) =>
      checkPurchase(services, viewer.id, params.id),
  },
  {
    ...WEB_PAGE,
    path: RETURN_PATH,
    summary: 'The page that a browser returns to after checkout',
    handle: () => RETURN_PAGE,
  },
  {
    method: 'GET',
    path: '/users/me/unspent-credits',
    summary: 'The credits that deleting your account would leave unusable',
    response: unspentSchema,
    async handle({db, viewer}) {
      const {held, owed} = await countCommitments(db, viewer.id);
      return {held, owed};
    },
  },
  {
    method: 'GET',
    path: '/users/me/commitments',
    summary:
      'The credits and classes at stake in blocking someone, or in no longer teaching',
    query: z.object({
      userId: idSchema
        .optional()
        .describe('Count only the credits between you and this account'),
    }),
    response: commitmentsSchema,
    handle: ({db, viewer, query}) =>
      countCommitments(db, viewer.id, query.userId),
  },
];

export const credits = {
  routes,
  inExport,
  onAccountDeleted: removePacks,
  chores: [{name: 'open purchases', everySeconds: 10, run: checkOpenPurchases}],
};
