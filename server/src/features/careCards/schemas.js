import {z} from 'zod';
import {careCardSchema} from '../../rules.js';

export const savedCardSchema = z
  .object({
    feed: z.string(),
    medication: z.string(),
    warnings: z.string().describe('Allergies and warnings'),
    contacts: z.array(
      z.object({role: z.string(), name: z.string(), phone: z.string()}),
    ),
  })
  .meta({id: 'CareCard'});

export const cardChangeSchema = careCardSchema.extend({
  basedOn: z
    .object(savedCardSchema.shape, {error: 'Give the card as you read it.'})
    .optional()
    .describe(
      'The card as you read it. If it has changed since, the answer is 409 `care_card_changed`',
    ),
});
