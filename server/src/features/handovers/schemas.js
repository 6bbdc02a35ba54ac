import {z} from 'zod';
import {handoverChoicesSchema} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';
import {handedOverCare} from '../calendar/schemas.js';
import {savedCardSchema} from '../careCards/schemas.js';
import {horseSchema} from '../horses/schemas.js';

export const contentsSchema = z
  .object({...handedOverCare, careCard: savedCardSchema.nullable()})
  .meta({id: 'HandoverContents'});

export const offerSchema = z
  .object({
    id: z.string(),
    horseId: z.string(),
    buyer: personSchema,
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
    ...handoverChoicesSchema.shape,
    contents: contentsSchema,
  })
  .meta({
    id: 'Offer',
    description: 'Its contents are what the buyer gets copies of',
  });

export const handoverSchema = z.object({
  offer: offerSchema.nullable(),
  available: contentsSchema
    .nullable()
    .describe('While no offer is open, all that could go with one'),
});

const onYourOwn = schema => schema.optional().describe('Only in your own list');

export const formerHorseSchema = z
  .object({
    id: z.string().describe('The horse’s'),
    name: z.string(),
    handedOverAt: z.iso.datetime(),
    horse: horseSchema
      .nullable()
      .describe('Null when only the records that you kept are left to show'),
    nameHidden: onYourOwn(z.boolean()),
    recordCount: onYourOwn(z.int()),
  })
  .meta({id: 'FormerHorse'});
