import {z} from 'zod';
import {idSchema} from '../common/fields.js';
import {SHARE_KEY} from './addresses.js';

export * from './addresses.js';

export const SHARE_TARGETS = ['postId', 'horseId', 'userId'];

export const newShareSchema = z
  .object(
    Object.fromEntries(SHARE_TARGETS.map(field => [field, idSchema.nullish()])),
  )
  .refine(share => SHARE_TARGETS.filter(field => share[field]).length === 1, {
    path: ['postId'],
    error: `Give exactly one of ${SHARE_TARGETS.join(', ')}.`,
  });

export const shareKeySchema = z.string().regex(SHARE_KEY);
