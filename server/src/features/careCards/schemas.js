import {z} from 'zod';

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
