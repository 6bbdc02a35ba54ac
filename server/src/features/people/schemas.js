import {z} from 'zod';
import {pageOf} from '../../http/paging.js';
import {DISCIPLINES} from '../../rules.js';
import {personSchema, regionAndDisciplines} from '../accounts/schemas.js';
import {horsePhotoSchema} from '../horses/schemas.js';

export const listedPerson = personSchema.extend({
  following: z.boolean().describe('Whether you follow this account'),
});

export const relatedPeople = pageOf(
  listedPerson.extend({since: z.iso.datetime()}),
);

export const foundPerson = listedPerson.extend({
  ...regionAndDisciplines,
  horses: z
    .array(
      z.object({
        id: z.string(),
        name: z.string(),
        photo: horsePhotoSchema.nullable(),
      }),
    )
    .describe('Up to three in their care, never a private one'),
});

const reason = (kind, details) => z.object({kind: z.literal(kind), ...details});

export const suggestedPerson = foundPerson.extend({
  reason: z.discriminatedUnion('kind', [
    reason('followed', {
      by: z
        .array(z.string())
        .describe('The names of one or two people whom you follow'),
    }),
    reason('region', {place: z.string()}),
    reason('discipline', {discipline: z.enum(DISCIPLINES)}),
    reason('active', {at: z.iso.datetime().describe('Their latest post')}),
    reason('joined', {at: z.iso.datetime()}),
  ]),
});
