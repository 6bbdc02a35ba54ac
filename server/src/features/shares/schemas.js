import {z} from 'zod';

export const targetSchema = z.object({
  postId: z.string().nullable(),
  horseId: z.string().nullable(),
  userId: z.string().nullable(),
});

export const shareSchema = targetSchema
  .extend({
    id: z.string(),
    url: z.url(),
    createdAt: z.iso.datetime(),
    title: z.string().describe('A name, or a post’s first words'),
    active: z.boolean().describe('False while its target is private or hidden'),
    showsContent: z
      .boolean()
      .describe('The target is your own, so the web page shows it'),
  })
  .meta({id: 'Share'});
