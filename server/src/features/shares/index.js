import {z} from 'zod';
import {WEB_PAGE} from '../../http/page.js';
import {idPageQuery, pageOf} from '../../http/paging.js';
import {publicAddress} from '../../http/publicAddress.js';
import {newShareSchema, shareKeySchema, sharePath} from '../../rules.js';
import {appLinkRoutes} from './appLinks.js';
import {inExport} from './inExport.js';
import {sharePage} from './page.js';
import {shareSchema, targetSchema} from './schemas.js';
import {
  endLinksOfAccount,
  endLinksToHorse,
  findShare,
  listShares,
  requireTarget,
  revokeShare,
  shareTarget,
} from './shares.js';

const withUrl = (context, {key, ...share}) => ({
  ...share,
  url: publicAddress(context, sharePath(key)),
});

const routes = [
  {
    method: 'POST',
    path: '/shares',
    summary:
      'Your link to a public post, horse or profile: the same until you revoke it',
    async creates(context, id) {
      const share = await findShare(context.db, context.viewer.id, id);
      return share && withUrl(context, share);
    },
    body: newShareSchema,
    holdsSecret: true,
    response: shareSchema,
    async handle(context) {
      const {db, viewer, body} = context;
      return withUrl(context, await shareTarget(db, viewer.id, body));
    },
  },
  {
    method: 'GET',
    path: '/shares',
    summary: 'Your links to what you can still see, latest first',
    query: idPageQuery,
    holdsSecret: true,
    response: pageOf(shareSchema),
    async handle(context) {
      const {db, viewer, query} = context;
      const page = await listShares(db, viewer.id, query.cursor);
      return {...page, items: page.items.map(each => withUrl(context, each))};
    },
  },
  {
    method: 'DELETE',
    path: '/shares/:id',
    summary: 'Revoke your link. Sharing again makes a new address.',
    handle: ({db, viewer, params}) => revokeShare(db, viewer.id, params.id),
  },
  {
    ...WEB_PAGE,
    path: sharePath(':key'),
    summary:
      'A shared link’s web page. It shows content only if its author or owner made the link.',
    // A link that was cut short gets the page that says so.
    params: {key: z.string()},
    handle: sharePage,
  },
  {
    method: 'GET',
    path: `${sharePath(':key')}/target`,
    summary: 'What a shared link leads to',
    params: {key: shareKeySchema},
    response: targetSchema,
    handle: ({db, viewer, params}) => requireTarget(db, viewer.id, params.key),
  },
  ...appLinkRoutes,
];

export const shares = {
  routes,
  inExport,
  onHandedOver: endLinksToHorse,
  onAccountDeleted: endLinksOfAccount,
};
