import {z} from 'zod';
import {personSchema} from '../accounts/schemas.js';

export const sharerSchema = personSchema
  .extend({
    status: z.enum(['invited', 'accepted']),
    since: z.iso.datetime().describe('When they were invited, or accepted'),
  })
  .meta({id: 'Sharer'});
