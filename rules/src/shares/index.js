import {z} from 'zod';
import {idSchema} from '../common/fields.js';

/** The app's identifier on both platforms, and the scheme of its own addresses. */
export const APP_ID = 'social.equestrian.app';

export const SHARE_TARGETS = ['postId', 'horseId', 'userId'];

export const newShareSchema = z
  .object(
    Object.fromEntries(SHARE_TARGETS.map(field => [field, idSchema.nullish()])),
  )
  .refine(share => SHARE_TARGETS.filter(field => share[field]).length === 1, {
    path: ['postId'],
    error: `Give exactly one of ${SHARE_TARGETS.join(', ')}.`,
  });

// Letters and digits only: chat apps leave a last `-` or `_` out of a link.
export const shareKeySchema = z.string().regex(/^[\da-f]{32}$/);

export const sharePath = key => `/s/${key}`;

/** Opens the app where the phone has not tied our server's address to it. */
export const shareInApp = key => `${APP_ID}:/${sharePath(key)}`;

/** The key in either kind of address, if it is a share's. */
export const shareKeyIn = url =>
  shareKeySchema.safeParse(/^[^?#]*\/s\/(\w+)\/?(?:[?#]|$)/.exec(url)?.[1])
    .data;
