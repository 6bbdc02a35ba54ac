import {z} from 'zod';
import {personSchema} from '../accounts/schemas.js';

const membership = {
  role: z.enum(['admin', 'member']),
  joinedAt: z.iso.datetime(),
};

export const groupSchema = z
  .object({
    id: z.string(),
    centreId: z.string(),
    centre: personSchema,
    name: z.string(),
    description: z.string(),
    memberCount: z.int(),
    ...membership,
  })
  .meta({id: 'Group', description: 'With your own role in it'});

export const memberSchema = personSchema
  .extend({groupId: z.string(), userId: z.string(), ...membership})
  .meta({id: 'Member'});

export const candidateSchema = personSchema.extend({
  standing: z
    .enum(['left', 'asked'])
    .nullable()
    .describe('Of one who left: whether they have been asked back'),
});

export const invitedSchema = z.object({
  items: z.array(
    z.object({
      userId: z.string(),
      status: z.enum(['member', 'asked', 'unavailable']),
    }),
  ),
});

export const askingGroupSchema = z.object({
  id: z.string().describe('The group’s'),
  name: z.string(),
  centre: personSchema,
  askedAt: z.iso.datetime(),
});
