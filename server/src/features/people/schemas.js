import {z} from 'zod';
import {pageOf} from '../../http/paging.js';
import {personSchema} from '../accounts/schemas.js';

export const listedPerson = personSchema.extend({
  following: z.boolean().describe('Whether you follow this account'),
});

export const relatedPeople = pageOf(
  listedPerson.extend({since: z.iso.datetime()}),
);
