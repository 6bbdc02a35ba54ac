import {z} from 'zod';
import {mediaUrlSchema, oneOf} from '../common/fields.js';
import {TEXT_LIMITS, requiredLine, text} from '../common/text.js';

export const ACCOUNT_TYPES = ['rider', 'trainer', 'centre'];

const HANDLE_RULE = 'Use 3 to 20 letters (a–z), digits or underscores.';

/** Takes a handle as people type it: "@Fern_Hollow" is fern_hollow. */
export const handleSchema = z
  .string({error: HANDLE_RULE})
  .overwrite(value => value.trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9_]{3,20}$/, HANDLE_RULE);

export const newAccountSchema = z.object({
  displayName: requiredLine(TEXT_LIMITS.name, 'Enter your name.'),
  handle: handleSchema,
  type: oneOf(ACCOUNT_TYPES, 'Choose rider, trainer or centre.'),
});

export const profileChangesSchema = newAccountSchema
  .extend({bio: text(TEXT_LIMITS.bio), avatarUrl: mediaUrlSchema.nullable()})
  .partial();
