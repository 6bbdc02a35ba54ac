import {z} from 'zod';
import {handleSchema} from '../accounts/index.js';

export const PACK_SIZES = [5, 10, 20];

export const UNKNOWN_CURRENCY = 'Give a currency code such as GBP, EUR or USD.';

const packSize = z.literal(PACK_SIZES, {
  error: 'A pack holds 5, 10 or 20 credits.',
});

export const currencySchema = z
  .string({error: UNKNOWN_CURRENCY})
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, UNKNOWN_CURRENCY);

export const priceMinorSchema = z
  .int({error: 'Give a price in whole minor units, such as 4550 for 45.50.'})
  .min(1, 'A price must be more than zero.')
  .max(2_000_000_000, 'This price is too high.');

export const packPricesSchema = z.object({
  currency: currencySchema,
  packs: z
    .array(
      z.object(
        {credits: packSize, priceMinor: priceMinorSchema},
        {error: 'A pack has credits and priceMinor.'},
      ),
      {error: 'Give a list of packs.'},
    )
    .refine(
      packs => new Set(packs.map(pack => pack.credits)).size === packs.length,
      'Give each pack one price.',
    )
    .describe('A pack that is left out is not on sale'),
});

export const newPurchaseSchema = z.object({credits: packSize});

export const newSaleSchema = newPurchaseSchema.extend({handle: handleSchema});
