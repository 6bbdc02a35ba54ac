import {z} from 'zod';
import {
  idSchema,
  instantSchema,
  mediaUrlSchema,
  oneOf,
  wholeNumber,
} from '../common/fields.js';
import {requiredLine, text} from '../common/text.js';
import {CALENDAR_LIMITS} from './limits.js';

export const EVENT_KINDS = ['training', 'vet', 'farrier'];

/** Starting points for a new event, with the usual interval of those that repeat. */
export const EVENT_PRESETS = {
  shoeing: {kind: 'farrier', durationMin: 60, repeatWeeks: 6},
  vaccination: {kind: 'vet', durationMin: 30, repeatWeeks: 52},
  worming: {kind: 'vet', durationMin: 15, repeatWeeks: 12},
  dentist: {kind: 'vet', durationMin: 45, repeatWeeks: 52},
  physio: {kind: 'vet', durationMin: 60, repeatWeeks: 26},
  saddleFitter: {kind: 'training', durationMin: 60, repeatWeeks: 26},
  competition: {kind: 'training', durationMin: 240, repeatWeeks: null},
  followUp: {kind: 'vet', durationMin: 30, repeatWeeks: null},
};

/** How long after a visit its follow-up is first offered. */
export const FOLLOW_UP_DAYS = 14;

export const UNKNOWN_TIME_ZONE = 'Give a time zone such as Europe/London.';

// Whether the zone exists is the server's to say: a phone's list may be older.
export const timeZoneSchema = z
  .string({error: UNKNOWN_TIME_ZONE})
  .regex(/^[a-z][\w+/-]{0,63}$/i, UNKNOWN_TIME_ZONE);

const flag = z.boolean({error: 'Give true or false.'}).optional();

const notes = text(CALENDAR_LIMITS.notes)
  .nullable()
  .transform(value => value ?? '')
  .optional();

export const TOO_MANY_ATTACHMENTS = `A record holds ${CALENDAR_LIMITS.attachments} photos.`;

const attachmentUrls = z
  .array(mediaUrlSchema, {error: 'Give a list of uploaded pictures.'})
  .max(CALENDAR_LIMITS.attachments, TOO_MANY_ATTACHMENTS)
  .optional();

const addedUrls = attachmentUrls.describe(
  'Uploads with purpose=record, added to the photos of the done visit',
);

const eventFields = z.object({
  kind: oneOf(EVENT_KINDS),
  title: requiredLine(CALENDAR_LIMITS.title, 'Give the event a title.'),
  startAt: instantSchema,
  durationMin: wholeNumber(1, CALENDAR_LIMITS.durationMin),
  notes,
  repeatWeeks: wholeNumber(1, CALENDAR_LIMITS.repeatWeeks).nullish(),
  timeZone: timeZoneSchema.nullish(),
  done: flag.describe('Of the first occurrence'),
});

const allHorses = flag.describe('Also for the other horses of the visit');

export const newEventSchema = eventFields.extend({
  withHorseIds: z
    .array(idSchema, {error: 'Give a list of horse ids.'})
    .max(
      CALENDAR_LIMITS.horsesPerVisit - 1,
      `One visit takes at most ${CALENDAR_LIMITS.horsesPerVisit} horses.`,
    )
    .optional(),
});

export const eventChangesSchema = eventFields.partial().extend({
  from: instantSchema
    .optional()
    .describe('The scheduledAt of the first occurrence to change'),
  allHorses,
});

export const occurrenceChangesSchema = z
  .object({
    done: flag,
    skipped: flag,
    startAt: instantSchema.optional(),
    notes,
    attachmentUrls: addedUrls,
    allHorses,
  })
  .refine(({done, skipped}) => !(done && skipped), {
    path: ['skipped'],
    error: 'An event cannot be both done and skipped.',
  });

export const FUTURE_VISIT = 'A visit that is done cannot be in the future.';

// A phone's clock may be a little ahead.
const CLOCK_SLACK_MS = 10 * 60_000;

export const isInFuture = time =>
  Date.parse(time) > Date.now() + CLOCK_SLACK_MS;

export const recordChangesSchema = eventFields
  .pick({kind: true, title: true, durationMin: true, notes: true})
  .extend({
    doneAt: instantSchema.refine(time => !isInFuture(time), FUTURE_VISIT),
    attachmentUrls: attachmentUrls.describe(
      'Replaces the photos that you can see. New ones are uploads with purpose=record',
    ),
  })
  .partial();

export const shiftSchema = z.object({scheduledAt: instantSchema, allHorses});

const {horsesPerVisit} = CALENDAR_LIMITS;
const tickedHorses = `Give 1 to ${horsesPerVisit} horses, each with its event.`;

export const tickSchema = eventFields
  .pick({kind: true, title: true, durationMin: true})
  .extend({
    events: z
      .array(z.object({horseId: idSchema, eventId: idSchema}), {
        error: tickedHorses,
      })
      .min(1, tickedHorses)
      .max(horsesPerVisit, tickedHorses),
    scheduledAt: instantSchema,
    doneAt: instantSchema.describe('A time yet to come counts as now'),
    note: notes.describe('Added to the visit’s notes'),
    attachmentUrls: addedUrls,
  });
