import {z} from 'zod';
import {handleSchema} from '../accounts/index.js';
import {parsePrice, priceToDecimal} from './money.js';

export const PACK_SIZES = [5, 10, 20];

export const UNDO_SALE_MINUTES = 15;

export const UNKNOWN_CURRENCY = 'Give a currency code such as GBP, EUR or USD.';

const packSize = z.literal(PACK_SIZES, {
  error: 'A pack holds 5, 10 or 20 credits.',
});

const currencySchema = z
  .string({error: UNKNOWN_CURRENCY})
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, UNKNOWN_CURRENCY);

const priceMinorSchema = z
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

/** From prices as typed, one for each of PACK_SIZES, to `packPricesSchema`. A blank is not on sale. */
export const typedPricesSchema = z
  .object({currency: currencySchema, prices: z.array(z.string().trim())})
  .transform(({currency, prices}, context) => ({
    currency,
    packs: PACK_SIZES.flatMap((credits, index) => {
      if (!prices[index]) {
        return [];
      }
      const priceMinor = parsePrice(prices[index], currency);
      const message = Number.isNaN(priceMinor)
        ? `Enter a price such as ${priceToDecimal(4500, currency)}.`
        : priceMinorSchema.safeParse(priceMinor).error?.issues[0].message;
      if (message) {
        context.addIssue({code: 'custom', path: ['prices', index], message});
      }
      return {credits, priceMinor};
    }),
  }));

const AS_SHOWN = 'As shown to the buyer; 409 if the pack’s is now another';

export const newPurchaseSchema = z.object({
  credits: packSize,
  priceMinor: priceMinorSchema.optional().describe(AS_SHOWN),
  currency: currencySchema.optional().describe(AS_SHOWN),
});

export const newSaleSchema = z.object({
  credits: packSize,
  handle: handleSchema,
});
