import {z} from 'zod';
import {personSchema} from '../accounts/schemas.js';

const formerOrPresent = personSchema
  .nullable()
  .describe('Null once the account is deleted or blocked');

const entrySchema = z.object({
  id: z.string(),
  walletId: z.string(),
  delta: z.int(),
  reason: z.enum(['purchase', 'registration', 'refund']),
  paymentRef: z.string().nullable().describe('Only for a pack bought by card'),
  createdAt: z.iso.datetime(),
});

export const saleSchema = entrySchema
  .extend({buyer: formerOrPresent})
  .meta({id: 'Sale'});

export const packsSchema = z.object({
  currency: z.string().nullable(),
  packs: z.array(z.object({credits: z.int(), priceMinor: z.int()})),
});

export const purchaseSchema = z
  .object({
    id: z.string(),
    trainerId: z.string(),
    credits: z.int(),
    priceMinor: z.int(),
    currency: z.string(),
    status: z.enum(['pending', 'paid', 'failed']),
    checkoutUrl: z.string().nullable().describe('Where to pay, while pending'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Purchase'});

const balanceSchema = z.object({
  userId: z.string(),
  trainerId: z.string(),
  trainer: formerOrPresent,
  balance: z.int(),
});

export const listedWalletSchema = balanceSchema.extend({id: z.string()});

export const walletSchema = balanceSchema
  .extend({
    history: z.array(entrySchema.extend({classTitle: z.string().nullable()})),
    nextCursor: z.string().nullable().describe('Of the history'),
    ...packsSchema.shape,
    cardPayment: z.enum(['processor', 'standIn', 'none']),
    pendingPurchase: purchaseSchema.nullable(),
  })
  .meta({id: 'Wallet'});

export const unspentSchema = z.object({
  held: z.int().describe('Your credits with trainers'),
  owed: z.int().describe('Riders’ credits with you'),
});
