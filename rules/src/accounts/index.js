import {z} from 'zod';
import {mediaUrlSchema, oneOf} from '../common/fields.js';
import {foldForSearch} from '../common/search.js';
import {TEXT_LIMITS, optionalLine, requiredLine, text} from '../common/text.js';
import {linkSchema} from '../posts/schemas.js';
import {DISCIPLINES, MAX_DISCIPLINES} from './finding.js';

export * from './finding.js';

export const ACCOUNT_TYPES = ['rider', 'trainer', 'centre'];

const HANDLE_RULE = 'Use 3 to 20 letters (a–z), digits or underscores.';

/** Takes a handle as people type it: "@Fern_Hollow" is fern_hollow. */
export const handleSchema = z
  .string({error: HANDLE_RULE})
  .overwrite(value => value.trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9_]{3,20}$/, HANDLE_RULE);

const HANDLE_LENGTH = {min: 3, max: 20};

/** A valid handle that resembles a name and ends in `number`, if there is one. */
export function handleFrom(name, number = '') {
  const latin = foldForSearch(name).match(/[a-z\d]+/g) ?? [];
  const isTooShort = latin.join('_').length < HANDLE_LENGTH.min;
  const stem = [...latin, ...(isTooShort ? ['rider'] : [])]
    .join('_')
    .slice(0, HANDLE_LENGTH.max - String(number).length)
    .replace(/_$/, '');
  return `${stem}${number}`;
}

const disciplinesSchema = z
  .array(oneOf(DISCIPLINES), {error: 'Give a list of disciplines.'})
  .overwrite(chosen => [...new Set(chosen)])
  .max(MAX_DISCIPLINES, `Choose at most ${MAX_DISCIPLINES} disciplines.`);

export const newAccountSchema = z.object({
  displayName: requiredLine(TEXT_LIMITS.name, 'Enter your name.'),
  handle: handleSchema,
  type: oneOf(ACCOUNT_TYPES, 'Choose rider, trainer or centre.'),
});

export const profileChangesSchema = newAccountSchema
  .extend({
    bio: text(TEXT_LIMITS.bio),
    avatarUrl: mediaUrlSchema.nullable(),
    region: optionalLine(TEXT_LIMITS.name),
    disciplines: disciplinesSchema,
    website: linkSchema.nullable(),
  })
  .partial();
