import {z} from 'zod';
import {handleSchema} from '../accounts/index.js';

export const OFFER_DAYS = 30;

/** How long a declined offer or invitation cannot be repeated. */
export const DECLINE_DAYS = 30;

export const canBeOffered = ({status}) => status !== 'deceased';

const withRecordsOnly = what =>
  z
    .boolean({error: 'Give true or false.'})
    .default(false)
    .describe(`Whether ${what} go too, if the records do`);

/** What the seller decides about the things that may go with the horse. */
export const handoverChoicesSchema = z.object({
  includeRecords: z.boolean({
    error: 'Choose whether the records and due care go with the horse.',
  }),
  includeContacts: withRecordsOnly('the care card’s contacts'),
  includeAttachments: withRecordsOnly('the records’ photos'),
});

export const newOfferSchema = z.object({
  handle: handleSchema,
  ...handoverChoicesSchema.shape,
});

export const pastOwnerChangesSchema = z.object({
  nameHidden: z.boolean({error: 'Give true or false.'}),
});
