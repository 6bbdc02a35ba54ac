import {z} from 'zod';
import {instantSchema, wholeNumber} from '../common/fields.js';
import {requiredLine} from '../common/text.js';

const HOUR_MS = 3_600_000;

const REFUND_NOTICE_HOURS = 24;

export const CLASS_STATUSES = ['open', 'full', 'cancelled', 'past'];

export const canTeach = ({type}) => type === 'trainer' || type === 'centre';

/** The last instant at which cancelling still refunds. */
export const refundDeadline = ({startAt}) =>
  new Date(new Date(startAt) - REFUND_NOTICE_HOURS * HOUR_MS);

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

export const newClassSchema = z.object({
  title: requiredLine(100, 'Give the class a title.'),
  startAt: instantSchema.refine(
    value => new Date(value) > Date.now(),
    'Choose a time in the future.',
  ),
  durationMin: wholeNumber(1, 24 * 60),
  location: requiredLine(200, 'Say where the class is.'),
  capacity: wholeNumber(1, 1000),
  priceCredits: wholeNumber(0, 1000).default(0),
});

export const attendanceSchema = z.object({
  attended: z.boolean({error: 'Give true or false.'}),
});
