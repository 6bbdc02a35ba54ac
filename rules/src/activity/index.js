import {z} from 'zod';
import {idSchema} from '../common/fields.js';

export const NOTICE_DAYS = 90;

/** What Settings can turn off. Without `mentionByAnyone`, only people whom you follow tell you of a mention. */
export const OPTIONAL_NOTICES = ['like', 'follow', 'mentionByAnyone'];

export const noticeSettingsSchema = z.object(
  Object.fromEntries(OPTIONAL_NOTICES.map(kind => [kind, z.boolean()])),
);

export const readNoticesSchema = z.object({
  upTo: idSchema,
  place: z
    .string()
    .max(40)
    .optional()
    .describe('Mark only the rows of one of `/activity/places`'),
});
