import {z} from 'zod';
import {personSchema} from '../accounts/schemas.js';
import {photoSchema} from '../media/photos.js';
import {KINDS} from './kinds.js';

const excerpt = z.string().describe('Its start');
const photo = photoSchema.nullable();

const subject = (name, shown) => ({
  [`${name}Id`]: z.string().nullable(),
  [name]: z.object(shown).nullable(),
});

const details = z
  .object(Object.assign({}, ...Object.values(KINDS).map(kind => kind.details)))
  .partial();

export const noticeSchema = z
  .object({
    id: z
      .string()
      .describe('Of a grouped row, it changes with its newest actor'),
    kind: z
      .string()
      .describe(`${Object.keys(KINDS).join(', ')}. More will be added`),
    createdAt: z.iso.datetime(),
    read: z.boolean(),
    actors: z
      .array(personSchema.extend({following: z.boolean()}))
      .describe('The newest three at most'),
    actorCount: z.int(),
    ...subject('post', {
      text: excerpt,
      photo,
      isPublic: z.boolean().describe('If not, its photo needs your token'),
    }),
    ...subject('comment', {text: excerpt}),
    ...subject('horse', {name: z.string(), private: z.boolean(), photo}),
    ...subject('class', {title: z.string(), startAt: z.iso.datetime()}),
    ...subject('group', {name: z.string()}),
    ...details.shape,
  })
  .meta({id: 'Notice'});

export const countSchema = z.object({count: z.int()});

export const placesSchema = countSchema.extend({
  places: z
    .record(z.string(), z.string())
    .describe('The newest unread row’s id, by `class:{id}` or `group:{id}`'),
});
