import {z} from 'zod';
import {ADVISERS, FITNESSES, INTENSITIES} from '../../rules.js';
import {entrySchema} from '../pedigree/schemas.js';

const proposedEventSchema = z.object({
  title: z.string(),
  startAt: z.iso.datetime(),
  durationMin: z.int(),
  notes: z.string(),
  intensity: z.enum(INTENSITIES),
});

const stallionSchema = entrySchema
  .extend({
    flagged: z
      .boolean()
      .describe(
        'Shares an ancestor with the mare within three generations, or has a namesake of one that was typed',
      ),
    sharedAncestors: z.array(z.object({id: z.string(), name: z.string()})),
    foalInbreeding: z.number().describe('Wright’s coefficient, 0 to 1'),
    inbreedingKnown: z
      .boolean()
      .optional()
      .describe(
        'False when too little of the pedigrees is linked to rely on it',
      ),
    reasons: z.array(z.string()),
  })
  .meta({id: 'Stallion'});

const commonFields = z.object({
  id: z.string(),
  threadId: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable().describe('Needs the bearer token'),
  createdAt: z.iso.datetime(),
});

const questionSchema = commonFields.extend({
  role: z.literal('user'),
  status: z.enum(['pending', 'answered', 'failed']),
  askedAt: z.iso.datetime().describe('When it was last asked'),
  fitness: z.enum(FITNESSES).nullish(),
  weekdays: z.array(z.int()).nullish(),
  time: z.string().nullish(),
});

const replySchema = commonFields.extend({
  role: z.literal('assistant'),
  questionId: z.string(),
  standIn: z.boolean().describe('Built-in words, not a model’s'),
  disclaimer: z.string().optional().describe('On every reply of the vet'),
  fitness: z
    .enum(FITNESSES)
    .optional()
    .describe('What the coach took from the question and its words'),
  proposedEvents: z.array(proposedEventSchema).optional(),
  workLimit: z
    .object({intensity: z.enum(INTENSITIES), reason: z.string().nullable()})
    .optional()
    .describe('The hardest work that the plan could hold, and why'),
  saved: z.boolean().optional().describe('Whether the plan has been saved'),
  savedSessions: z
    .array(z.iso.datetime())
    .optional()
    .describe('The `startAt` of each that is in the calendar'),
  stallions: z.array(stallionSchema).optional().describe('The best first'),
});

export const messageSchema = z
  .discriminatedUnion('role', [questionSchema, replySchema])
  .meta({id: 'AiMessage'});

export const threadSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    adviser: z.enum(ADVISERS),
    horseId: z.string().nullable(),
    pedigreeId: z.string().nullable(),
    subject: z.string().nullable().describe('The name of its horse or entry'),
    title: z.string().nullable().describe('The start of its first question'),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({id: 'AiThread'});

export const fullThreadSchema = threadSchema.extend({
  messages: z.array(messageSchema),
  pending: z.boolean().describe('Whether a reply is on its way'),
});

export const planPreviewSchema = z.object({
  replaces: z.int().describe('How many sessions of earlier plans would go'),
  sessions: z
    .array(
      z.object({
        startAt: z.iso.datetime(),
        clashes: z
          .array(
            z.object({
              kind: z.string(),
              title: z.string(),
              startAt: z.iso.datetime(),
            }),
          )
          .describe('The other events of its day'),
      }),
    )
    .describe('Those that can still be saved'),
});
