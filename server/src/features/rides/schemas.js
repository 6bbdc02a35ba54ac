import {z} from 'zod';
import {pageOf} from '../../http/paging.js';
import {idSchema, instantSchema, oneOf, ridePointSchema} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';

const polylines = z
  .array(z.string())
  .describe(
    'Encoded polylines, one for each stretch between pauses and jumps.',
  );

const rideSummarySchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    horseId: idSchema.nullable(),
    horseName: z.string().nullable(),
    startedAt: instantSchema,
    endedAt: instantSchema,
    durationSec: z.int(),
    movingSec: z.int(),
    distanceM: z.number(),
    outline: polylines,
    rider: personSchema
      .nullable()
      .optional()
      .describe('In a list, the sharer whose ride it is; null for your own'),
  })
  .meta({id: 'RideSummary'});

export const rideSchema = rideSummarySchema
  .extend({
    trace: polylines,
    points: z.array(ridePointSchema.meta({id: 'RidePoint'})).optional(),
  })
  .meta({id: 'Ride'});

export const rideQuery = z.object({
  points: oneOf(['all', 'none'])
    .default('all')
    .describe('`none` leaves the points out; `trace` is enough for a map.'),
});

export const ridePageSchema = pageOf(rideSummarySchema).extend({
  totals: z.object({
    count: z.int(),
    distanceM: z.number(),
    durationSec: z.int(),
  }),
});
