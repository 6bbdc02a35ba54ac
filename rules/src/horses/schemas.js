// One schema serves form and server: numbers may arrive as typed text, and an
// emptied field becomes null.
import {z} from 'zod';
import {
  idSchema,
  mediaUrlSchema,
  oneOf,
  wholeNumber,
} from '../common/fields.js';
import {
  TEXT_LIMITS,
  optionalLine,
  optionalText,
  requiredLine,
} from '../common/text.js';
import {HORSE_STATUSES, SEXES} from './facts.js';
import {HEIGHT_RANGE_CM, parseHeight} from './height.js';

export const MAX_HORSES = 500;
export const STORY_LIMIT = 2000;

// The oldest studbook records reach back to the seventeenth century.
export const EARLIEST_BIRTH_YEAR = 1600;

// The day that has begun somewhere on Earth, so that phone and server agree.
const latestBirthDate = () =>
  new Date(Date.now() + 14 * 3600_000).toISOString().slice(0, 10);

export const yearOfDate = date => Number(date.slice(0, 4));

export const latestBirthYear = () => yearOfDate(latestBirthDate());

/** An optional field whose text `read(text, context)` turns into its value. */
const typedAs = (read, schema) =>
  z
    .preprocess((value, context) => {
      if (typeof value !== 'string') {
        return value;
      }
      return value.trim() ? read(value.trim(), context) : null;
    }, schema.nullable())
    .optional();

const readDigits = typed => (/^\d+$/.test(typed) ? Number(typed) : typed);

const YEAR_RULE = 'Enter the year of birth in full, such as 2015.';

export const birthYearSchema = typedAs(
  readDigits,
  z
    .int({error: YEAR_RULE})
    .min(EARLIEST_BIRTH_YEAR, YEAR_RULE)
    .refine(
      year => year <= latestBirthYear(),
      'The year of birth cannot be in the future.',
    ),
);

const DATE_RULE = 'Give the date of birth as a date such as 2026-05-14.';

const birthDateSchema = typedAs(
  typed => typed,
  z.iso
    .date({error: DATE_RULE, abort: true})
    .refine(date => yearOfDate(date) >= EARLIEST_BIRTH_YEAR, DATE_RULE)
    .refine(
      date => date <= latestBirthDate(),
      'The date of birth cannot be in the future.',
    ),
);

function readHeight(typed, context) {
  const {cm, error} = parseHeight(typed);
  if (error) {
    context.addIssue(error);
  }
  return cm;
}

const withoutSeparators = typed =>
  typed.toUpperCase().replace(/[\s./*\u2010-\u2015-]/g, '');

const UELN_RULE =
  'A UELN has 15 digits or letters and starts with a country number, such as 372 414 001234567.';

// German passports print "DE" in place of the country number.
const readUeln = typed =>
  withoutSeparators(typed)
    .replace(/^UELN:?/, '')
    .replace(/^DE(?=\w{12}$)/, '276');

const MICROCHIP_RULE =
  'A microchip number has 15 digits; an older chip has 9 digits, or 10 digits and letters.';

const FOCUS_RULE = 'Give a share of the photo from 0 to 1.';
const focusSchema = z
  .number({error: FOCUS_RULE})
  .min(0, FOCUS_RULE)
  .max(1, FOCUS_RULE)
  .transform(share => Math.round(share * 1000) / 1000)
  .optional();

/** What a base entry can fill in for a horse that is linked to it. */
export const BORROWED_FACTS = ['registeredName', 'breed', 'birthYear'];

const BORROWED_RULE = `List any of ${BORROWED_FACTS.join(', ')}.`;

const horseFields = z.object({
  name: requiredLine(TEXT_LIMITS.name, 'Enter the horse’s name.'),
  sex: oneOf(SEXES, 'Choose mare, stallion or gelding.'),
  registeredName: optionalLine(TEXT_LIMITS.name),
  breed: optionalLine(TEXT_LIMITS.name),
  birthYear: birthYearSchema,
  birthDate: birthDateSchema.describe(
    'Sets birthYear. Another birthYear, sent without it, removes it',
  ),
  colour: optionalLine(TEXT_LIMITS.name),
  heightCm: typedAs(
    readHeight,
    wholeNumber(HEIGHT_RANGE_CM.min, HEIGHT_RANGE_CM.max),
  ),
  conditionScore: typedAs(readDigits, wholeNumber(1, 9)),
  story: optionalText(STORY_LIMIT),
  status: oneOf(HORSE_STATUSES).optional(),
  private: z.boolean({error: 'Give true or false.'}).optional(),
  bredByOwner: z
    .boolean({error: 'Give true or false.'})
    .optional()
    .describe('Only before the horse’s first handover'),
  passportNumber: typedAs(
    readUeln,
    z.string({error: UELN_RULE}).regex(/^\d{3}[\dA-Z]{12}$/, UELN_RULE),
  ),
  microchipNumber: typedAs(
    withoutSeparators,
    z
      .string({error: MICROCHIP_RULE})
      .regex(/^(\d{15}|\d{9}|[\dA-F]{10})$/, MICROCHIP_RULE),
  ),
  photoUrl: mediaUrlSchema.nullish(),
  focusX: focusSchema,
  focusY: focusSchema,
  sireId: idSchema.nullish(),
  damId: idSchema.nullish(),
  pedigreeId: idSchema
    .nullish()
    .describe('A base entry to link the horse to; null unlinks it'),
});

export const newHorseSchema = horseFields.extend({
  borrowed: z
    .array(z.enum(BORROWED_FACTS, BORROWED_RULE), BORROWED_RULE)
    .optional()
    .describe('The fields copied from the base entry, which unlinking empties'),
  ownParents: z
    .object(horseFields.pick({sireId: true, damId: true}).shape, {
      error: 'Give a sireId and a damId.',
    })
    .optional()
    .describe('With `pedigreeId`, the parents that unlinking brings back'),
});

export const horseChangesSchema = horseFields.partial();

export const horseOrderSchema = z.object({
  horseIds: z
    .array(idSchema, {error: 'List your horses’ ids in their new order.'})
    .max(MAX_HORSES, `List at most ${MAX_HORSES} horses.`)
    .refine(ids => new Set(ids).size === ids.length, 'List each horse once.'),
});
