import {z} from 'zod';
import {ACCOUNT_TYPES, DISCIPLINES} from '../../rules.js';

export const personSchema = z
  .object({
    id: z.string(),
    handle: z.string(),
    displayName: z.string(),
    type: z.enum(ACCOUNT_TYPES),
    avatarUrl: z.string().nullable(),
    demo: z.boolean(),
  })
  .meta({id: 'Person'});

export const regionAndDisciplines = {
  region: z.string().nullable().describe('A county or town, as it was typed'),
  disciplines: z.array(z.enum(DISCIPLINES)),
};

export const userSchema = personSchema
  .extend({
    bio: z.string(),
    ...regionAndDisciplines,
    website: z.string().nullable(),
    createdAt: z.iso.datetime(),
    deleted: z.boolean(),
    postCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int().describe('Of accounts'),
    followedHorseCount: z.int(),
    horseCount: z.int(),
    following: z.boolean(),
    moderator: z.boolean().optional().describe('Only on your own account'),
    hidden: z
      .boolean()
      .optional()
      .describe('Only on your own account: a moderator has hidden it'),
  })
  .meta({id: 'User'});
