import {z} from 'zod';
import {withdrawalQuery} from '../../http/idempotency.js';
import {timePageQuery} from '../../http/paging.js';
import {
  CALENDAR_LIMITS,
  EVENT_KINDS,
  idSchema,
  instantSchema,
} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';
import {photoSchema} from '../media/photos.js';

const {rangeYears, calendarsPerRequest, horsesPerVisit} = CALENDAR_LIMITS;

const instant = z.iso.datetime();

const makerId = z
  .string()
  .nullable()
  .describe('Null once that account is deleted');

const addedNotes = z
  .array(z.object({paragraph: z.int(), authorId: makerId}))
  .optional()
  .describe(
    'The paragraphs of `notes`, from 0, that others added to the record',
  );

const attached = z.object({
  attachments: z
    .array(photoSchema)
    .describe('Those of the record’s photos that you can see'),
  attachmentUrls: z.array(z.string()),
});

const details = z.object({
  kind: z.enum(EVENT_KINDS),
  title: z.string(),
  durationMin: z.int(),
  notes: z.string(),
});

const event = details.extend({
  id: z.string(),
  horseId: z.string(),
  startAt: instant,
  timeZone: z.string(),
  repeatWeeks: z.int().nullable(),
  repeatUntil: instant.nullable(),
  createdBy: z.enum(['user', 'coachAi']),
  addedById: makerId,
  visitId: z.string().nullable(),
  withHorseIds: z.array(z.string()),
});

export const occurrenceSchema = event
  .extend({
    scheduledAt: instant.describe('Names this occurrence within its event'),
    recordId: z.string().optional().describe('Of a done occurrence'),
    madeById: makerId.optional().describe('Who made that record'),
    addedNotes,
    ...attached.partial().shape,
    done: z.boolean(),
    skipped: z.boolean(),
  })
  .meta({id: 'HorseEvent'});

export const markedSchema = occurrenceSchema.extend({
  undo: z
    .array(
      event.pick({id: true, horseId: true}).extend({
        changes: occurrenceSchema
          .pick({done: true, skipped: true, startAt: true, notes: true})
          .partial(),
      }),
    )
    .describe('For each event that changed, what to send to take that back'),
});

export const recordSchema = details
  .extend({
    id: z.string(),
    horseId: z.string(),
    doneAt: instant,
    ...attached.shape,
    madeBy: personSchema
      .nullable()
      .describe(
        'Null when that account is deleted, blocked or has hidden its name',
      ),
    kept: z
      .boolean()
      .describe(
        'An original that you kept at a handover; it can only be deleted',
      ),
  })
  .meta({id: 'HorseRecord'});

/** The calendar's part of what goes with a handover. */
export const handedOverCare = {
  records: z
    .array(details.extend({doneAt: instant, ...attached.shape}))
    .describe('Vet and farrier visits, newest first'),
  dueCare: z.array(
    event.pick({
      kind: true,
      title: true,
      durationMin: true,
      notes: true,
      startAt: true,
      timeZone: true,
      repeatWeeks: true,
      repeatUntil: true,
    }),
  ),
};

const exception = details.partial().extend({
  scheduledAt: instant,
  doneAt: instant.optional(),
  recordId: z.string().optional(),
  madeById: makerId.optional(),
  addedNotes,
  ...attached.partial().shape,
  markId: z.string().optional().describe('Shared by those marked together'),
  earlierSkip: z
    .object({markId: z.string().optional()})
    .optional()
    .describe('Of a visit that was skipped before it was done'),
  movedTo: instant.optional(),
  skipped: z.boolean().optional(),
});

export const calendarSchema = z
  .object({
    horseId: z.string(),
    revision: z.int(),
    events: z.array(
      event.extend({
        exceptions: z.array(exception),
        stoppedAt: instant.nullable(),
      }),
    ),
    people: z
      .array(personSchema)
      .describe(
        'Those whom you can see of the makers of its events and records',
      ),
    zones: z
      .record(z.string(), z.array(z.tuple([z.number(), z.number()])))
      .describe('By zone, each [since, offset from UTC], in milliseconds'),
  })
  .meta({id: 'Calendar'});

export const careSchema = z
  .object({
    horseId: z.string(),
    revision: z.int(),
    due: event
      .pick({id: true, kind: true, title: true, startAt: true})
      .nullable(),
  })
  .meta({id: 'Care'});

function addYears(time, years) {
  const date = new Date(time);
  date.setUTCFullYear(date.getUTCFullYear() + years);
  return date.toISOString();
}

// A bare date means its start in UTC, and an unescaped "+" arrives as a space.
const bound = z.preprocess(
  value =>
    typeof value === 'string'
      ? value
          .replace(/^\d{4}-\d\d-\d\d$/, '$&T00:00:00Z')
          .replace(/ (?=\d\d:\d\d$)/, '+') || undefined
      : value,
  instantSchema.optional(),
);

export const rangeQuery = z
  .object({
    from: bound.describe('By default, now'),
    to: bound.describe('Not included. By default, a year after `from`'),
  })
  .transform(({from = new Date().toISOString(), to = addYears(from, 1)}) => ({
    from,
    to,
  }))
  .refine(({from, to}) => to >= from, {
    path: ['to'],
    error: 'The range ends before it starts.',
  })
  .refine(({from, to}) => to <= addYears(from, rangeYears), {
    path: ['to'],
    error: `Ask for at most ${rangeYears} years at a time.`,
  });

const flag = z.stringbool({error: 'Give true or false.'});

export const recordsQuery = timePageQuery.extend({
  planned: flag
    .default(false)
    .describe(
      'Lists instead what was still planned when you handed the horse over, with the planned time as `doneAt`',
    ),
});

export const deletionQuery = z.object({
  from: bound.describe('The scheduledAt of the first occurrence to delete'),
  allHorses: flag.optional(),
});

function horseIdList(most) {
  const error = `Give 1 to ${most} horse ids, with commas between.`;
  return z
    .string({error})
    .transform(ids => ids.split(','))
    .pipe(z.array(idSchema).max(most, error));
}

export const calendarsQuery = z.object({
  horseIds: horseIdList(calendarsPerRequest),
});

export const untickQuery = withdrawalQuery.extend({
  horseIds: horseIdList(horsesPerVisit),
});
