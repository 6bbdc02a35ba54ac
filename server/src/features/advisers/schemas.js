import {z} from 'zod';
import {ADVISERS, INTENSITIES} from '../../rules.js';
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
      .describe('Shares an ancestor with the mare within three generations'),
    sharedAncestors: z.array(z.object({id: z.string(), name: z.string()})),
    foalInbreeding: z.number().describe('Wright’s coefficient, 0 to 1'),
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
});

const replySchema = commonFields.extend({
  role: z.literal('assistant'),
  questionId: z.string(),
  standIn: z.boolean().describe('Built-in words, not a model’s'),
  disclaimer: z.string().optional().describe('On every reply of the vet'),
  proposedEvents: z.array(proposedEventSchema).optional(),
  workLimit: z
    .object({intensity: z.enum(INTENSITIES), reason: z.string().nullable()})
    .optional()
    .describe('The hardest work that the plan could hold, and why'),
  saved: z.boolean().optional().describe('Whether the plan has been saved'),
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
