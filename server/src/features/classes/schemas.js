import {z} from 'zod';
import {CLASS_STATUSES} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';

const seatSchema = z.object({
  status: z.enum(['registered', 'cancelled', 'attended']),
  creditsPaid: z.int(),
  refunded: z.boolean(),
  refundUntil: z.iso
    .datetime()
    .nullable()
    .describe(
      'After a change of time or place, until when you can cancel with a refund',
    ),
});

export const registrationSchema = seatSchema
  .extend({
    id: z.string(),
    classId: z.string(),
    userId: z.string(),
    user: personSchema
      .nullable()
      .describe('Null once the account is deleted or blocked'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Registration'});

export const classSchema = z
  .object({
    id: z.string(),
    trainerId: z.string(),
    trainer: personSchema.describe(
      'With a blank name and handle once the account is deleted or hidden',
    ),
    title: z.string(),
    description: z.string(),
    startAt: z.iso.datetime(),
    durationMin: z.int(),
    location: z.string(),
    capacity: z.int(),
    seatsLeft: z.int(),
    priceCredits: z.int(),
    status: z.enum(CLASS_STATUSES),
    following: z.boolean().describe('Whether you follow the trainer'),
    balance: z.int().describe('Your credits with the trainer'),
    registration: seatSchema.nullable().describe('Your latest'),
    creditsReturned: z
      .int()
      .describe('What the class’s cancellation gave back to you'),
  })
  .meta({id: 'Class'});
