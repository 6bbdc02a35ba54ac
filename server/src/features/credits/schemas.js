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
  undoesId: z
    .string()
    .nullable()
    .describe(
      'On a purchase with a negative delta, the sale that it takes back',
    ),
  priceMinor: z.int().nullable().describe('What was paid by card'),
  currency: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export const saleSchema = entrySchema
  .extend({
    buyer: formerOrPresent,
    undoableUntil: z.iso
      .datetime()
      .nullable()
      .describe('Null if it cannot be undone'),
  })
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
    mispaid: z
      .boolean()
      .describe('Failed, as the card paid another sum than was asked'),
    paymentRef: z.string().describe('Its id at the processor'),
    checkoutUrl: z.string().nullable().describe('Where to pay, while pending'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Purchase'});

const amounts = {
  balance: z.int(),
  owed: z
    .int()
    .describe(
      'The balance, once a block, deletion or hiding parts the two; else 0',
    ),
};

const balanceSchema = z.object({
  userId: z.string(),
  trainerId: z.string(),
  trainer: formerOrPresent,
  ...amounts,
});

const listing = {
  id: z.string().describe('The wallet’s'),
  lastClass: z
    .object({title: z.string(), startAt: z.iso.datetime()})
    .nullable()
    .describe('The one booked last'),
  changedAt: z.iso.datetime().describe('The time of its latest entry'),
};

export const listedWalletSchema = balanceSchema.extend(listing);

export const pupilSchema = z
  .object({
    ...listing,
    userId: z.string(),
    user: formerOrPresent,
    ...amounts,
    booked: z.int().describe('Further credits, paid for classes to come'),
  })
  .meta({id: 'Pupil'});

export const walletSchema = balanceSchema
  .extend({
    history: z.array(
      entrySchema.extend({
        classTitle: z.string().nullable(),
        classStartAt: z.iso.datetime().nullable(),
      }),
    ),
    nextCursor: z.string().nullable().describe('Of the history'),
    ...packsSchema.shape,
    cardPayment: z.enum(['processor', 'standIn', 'none']),
    pendingPurchase: purchaseSchema.nullable(),
    mispaidPurchase: purchaseSchema
      .nullable()
      .describe('The latest of the past 30 days'),
  })
  .meta({id: 'Wallet'});

export const unspentSchema = z.object({
  held: z.int().describe('Your credits, in wallets and future bookings'),
  owed: z
    .int()
    .describe('Riders’ credits with you, in wallets and future bookings'),
});

export const commitmentsSchema = unspentSchema.extend({
  forfeited: z
    .int()
    .describe('The part of `held` in classes too near to be refunded'),
  classes: z.int().describe('All the classes that you have yet to teach'),
});
