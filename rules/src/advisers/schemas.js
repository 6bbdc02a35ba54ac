import {z} from 'zod';
import {newEventSchema} from '../calendar/schemas.js';
import {
  idSchema,
  instantSchema,
  mediaUrlSchema,
  oneOf,
  wholeNumber,
} from '../common/fields.js';
import {TEXT_LIMITS, text} from '../common/text.js';
import {FITNESSES} from './fitness.js';
import {MAX_PLAN_SESSIONS, USUAL_SESSION_TIME, WEEKDAYS} from './plan.js';

export const ADVISERS = ['coach', 'vet', 'breeding', 'pedigree'];

export const newThreadSchema = z
  .object({
    adviser: oneOf(ADVISERS),
    horseId: idSchema
      .nullish()
      .describe('Your own horse, or for a pedigree chat anyone’s'),
    pedigreeId: idSchema
      .nullish()
      .describe('For a pedigree chat about an entry rather than a horse'),
  })
  .refine(
    ({adviser, horseId, pedigreeId}) =>
      adviser !== 'pedigree' || horseId || pedigreeId,
    {path: ['horseId'], error: 'Choose the horse to ask about.'},
  )
  .refine(({adviser, pedigreeId}) => adviser === 'pedigree' || !pedigreeId, {
    path: ['pedigreeId'],
    error: 'Only a pedigree chat can be about a pedigree entry.',
  });

export const questionTextSchema = z.object({
  text: text(TEXT_LIMITS.adviserMessage).default(''),
});

export const planWishesSchema = z.object({
  fitness: oneOf(FITNESSES)
    .nullish()
    .describe('For the coach: how the horse is today. Sound by default'),
  weekdays: z
    .array(wholeNumber(1, WEEKDAYS.length), {error: 'Give a list of weekdays.'})
    .min(1, 'Choose at least one day.')
    .max(WEEKDAYS.length, 'Give each weekday once.')
    .nullish()
    .describe('The days for a plan’s sessions, Monday being 1. Any by default'),
  time: z.iso
    .time({precision: -1, error: 'Give a time such as 17:30.'})
    .nullish()
    .describe(`When a plan’s sessions start; ${USUAL_SESSION_TIME} by default`),
});

export const newQuestionSchema = questionTextSchema
  .extend({
    imageUrl: mediaUrlSchema.nullish().describe('An X-ray, for the vet'),
    timeZone: newEventSchema.shape.timeZone.describe(
      'The zone of a plan’s days and times; UTC by default',
    ),
    ...planWishesSchema.shape,
  })
  .refine(question => question.text || question.imageUrl, {
    path: ['text'],
    error: 'Write a question.',
  });

const sessionStarts = z
  .array(instantSchema, {error: 'Give a list of the sessions’ start times.'})
  .max(MAX_PLAN_SESSIONS, `A plan has at most ${MAX_PLAN_SESSIONS} sessions.`);

export const planChoiceSchema = z.object({
  sessions: sessionStarts
    .min(1, 'Choose at least one session.')
    .optional()
    .describe('The `startAt` of each session to save. All by default'),
  despiteClash: sessionStarts
    .optional()
    .describe('Those to save although their day has another event'),
});
