import {z} from 'zod';
import {handleSchema} from '../accounts/index.js';

/** For one horse, open invitations included. */
export const MAX_SHARERS = 20;

/** That one account can accept. */
export const MAX_SHARED_HORSES = 500;

export const newSharerSchema = z.object({handle: handleSchema});
