import {z} from 'zod';
import {idSchema} from '../common/fields.js';
import {TEXT_LIMITS, optionalText, requiredText} from '../common/text.js';

/** What the app offers. The server takes any text as a reason. */
export const REPORT_REASONS = [
  'welfare',
  'abuse',
  'scam',
  'spam',
  'unsafe',
  'other',
];

export const REPORT_STATUSES = ['open', 'resolved'];

/** The field that names each kind of thing that can be reported. */
export const REPORT_TARGETS = {
  post: 'postId',
  comment: 'commentId',
  profile: 'userId',
  reply: 'aiMessageId',
};

export const reportedKinds = report =>
  Object.keys(REPORT_TARGETS).filter(kind => report[REPORT_TARGETS[kind]]);

const targetFields = Object.values(REPORT_TARGETS);

export const newReportSchema = z
  .object({
    reason: requiredText(TEXT_LIMITS.comment, 'Choose a reason.'),
    details: optionalText(TEXT_LIMITS.comment),
    ...Object.fromEntries(
      targetFields.map(field => [field, idSchema.nullish()]),
    ),
  })
  .refine(report => reportedKinds(report).length === 1, {
    path: ['postId'],
    error: `Give exactly one of ${targetFields.join(', ')}.`,
  });

export const resolutionSchema = z.object({
  hide: z
    .boolean({error: 'Give true or false.'})
    .optional()
    .describe(
      'True hides the content and false restores it; left out, it stays as it is',
    ),
});
