import {z} from 'zod';
import {timeZoneSchema} from '../calendar/schemas.js';
import {instantSchema, wholeNumber} from '../common/fields.js';
import {TEXT_LIMITS, requiredLine, text} from '../common/text.js';

const HOUR_MS = 3_600_000;

const REFUND_NOTICE_HOURS = 24;

export const CLASS_STATUSES = ['open', 'full', 'cancelled', 'past'];

export const canTeach = ({type}) => type === 'trainer' || type === 'centre';

/** The last instant at which cancelling still refunds. */
export const refundDeadline = ({startAt, registration}) =>
  new Date(
    registration?.refundUntil ??
      new Date(startAt) - REFUND_NOTICE_HOURS * HOUR_MS,
  );

/** The fields whose change frees those who booked from the usual deadline. */
export const TIME_AND_PLACE = ['startAt', 'durationMin', 'location'];

/** Their new deadline: a day after the later start, so that a rider who hears too late loses nothing. */
export const refundDeadlineAfterChange = (...starts) =>
  new Date(
    Math.max(...starts.map(start => new Date(start))) +
      REFUND_NOTICE_HOURS * HOUR_MS,
  );

/** The earliest start of a class that can still be cancelled with a refund. */
export const refundsFrom = (now = Date.now()) =>
  new Date(now + REFUND_NOTICE_HOURS * HOUR_MS);

export const isRefundable = (lesson, now = Date.now()) =>
  now <= refundDeadline(lesson);

/** From an hour before the start, as riders arrive: no refund is at stake by then. */
export const takesAttendance = ({startAt}, now = Date.now()) =>
  new Date(startAt) - now <= HOUR_MS;

export function classStatus({cancelled, startAt, seatsLeft}, now = Date.now()) {
  if (cancelled) {
    return 'cancelled';
  }
  if (new Date(startAt) <= now) {
    return 'past';
  }
  return seatsLeft > 0 ? 'open' : 'full';
}

const priceCredits = wholeNumber(0, 1000);

const classFields = z.object({
  title: requiredLine(100, 'Give the class a title.'),
  description: text(TEXT_LIMITS.bio).optional(),
  startAt: instantSchema.refine(
    value => new Date(value) > Date.now(),
    'Choose a time in the future.',
  ),
  durationMin: wholeNumber(1, 24 * 60),
  location: requiredLine(200, 'Say where the class is.'),
  capacity: wholeNumber(1, 1000),
  priceCredits,
});

export const newClassSchema = classFields.extend({
  priceCredits: priceCredits.default(0),
  weeks: wholeNumber(1, 26)
    .optional()
    .describe('Makes this many classes, a week apart'),
  timeZone: timeZoneSchema
    .optional()
    .describe(
      'On whose clocks they keep their time; needed for 2 weeks or more',
    ),
});

export const classChangesSchema = classFields.partial();

const asShown = field =>
  field
    .optional()
    .describe('As shown to the rider; 409 if the class’s is now another');

export const newRegistrationSchema = z.object({
  priceCredits: asShown(priceCredits),
  startAt: asShown(instantSchema),
  durationMin: asShown(classFields.shape.durationMin),
  location: asShown(z.string()),
});

export const attendanceSchema = z.object({
  attended: z.boolean({error: 'Give true or false.'}),
});
