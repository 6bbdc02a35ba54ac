import {z} from 'zod';
import {sql} from '../../db/sql.js';
import {isInvitedTo} from '../visibility/keepers.js';
import {isOfferedTo} from '../visibility/offers.js';
import {canSeePost} from '../visibility/policy.js';

const ITS_CLASS = sql`'class:' || n.class_id`;
const ITS_GROUP = sql`'group:' || n.group_id`;

/**
 * Every kind of notice. Each may have:
 * - `grouped`: those with one reader and subject share a row
 * - `details`: the schemas of what it keeps beside its subjects
 * - `sees`: by subject, a condition in place of the one in `subjects.js`
 * - `place`: SQL for the part of the app that it marks while unread
 */
export const KINDS = {
  like: {grouped: true},
  follow: {grouped: true},
  comment: {},
  reply: {},
  mention: {},
  classChanged: {
    place: ITS_CLASS,
    details: {
      changed: z.array(z.string()).describe('The class’s fields that changed'),
    },
  },
  classCancelled: {
    place: ITS_CLASS,
    details: {credits: z.int().describe('Refunded, or added to your wallet')},
    // Riders must hear of it also when the trainer has left or been hidden.
    sees: {actor: () => sql`true`},
  },
  registration: {place: ITS_CLASS},
  credits: {
    details: {credits: z.int().describe('Negative for an undone sale')},
  },
  groupAdded: {place: ITS_GROUP},
  groupInvited: {
    sees: {
      group: viewerId => sql`exists (
        select from group_leavers where group_id = g.id and user_id = ${viewerId} and asked_at is not null)`,
    },
  },
  groupNews: {place: ITS_GROUP},
  sharerInvited: {sees: {horse: viewerId => isInvitedTo(viewerId, 'h')}},
  sharerAccepted: {},
  sharerDeclined: {},
  sharerLeft: {},
  sharerRemoved: {},
  horseOffered: {
    details: {
      includeRecords: z.boolean(),
      expiresAt: z.iso.datetime(),
    },
    sees: {horse: viewerId => isOfferedTo(viewerId, 'h')},
  },
  offerAccepted: {},
  offerDeclined: {},
  horseHandedOver: {},
  moderation: {
    details: {
      target: z.enum(['post', 'comment', 'profile']),
      hidden: z.boolean().describe('False when it was restored'),
    },
    sees: {
      post: viewerId => canSeePost(viewerId, 'p'),
      comment: viewerId => sql`c.author_id = ${viewerId}`,
    },
  },
};
