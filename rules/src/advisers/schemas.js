import {z} from 'zod';
import {newEventSchema} from '../calendar/schemas.js';
import {idSchema, mediaUrlSchema, oneOf} from '../common/fields.js';
import {TEXT_LIMITS, text} from '../common/text.js';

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

export const newQuestionSchema = questionTextSchema
  .extend({
    imageUrl: mediaUrlSchema.nullish().describe('An X-ray, for the vet'),
    timeZone: newEventSchema.shape.timeZone.describe(
      'The zone of a plan’s days and times; UTC by default',
    ),
  })
  .refine(question => question.text || question.imageUrl, {
    path: ['text'],
    error: 'Write a question.',
  });
