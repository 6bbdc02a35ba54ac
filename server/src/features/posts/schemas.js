import {z} from 'zod';
import {personSchema} from '../accounts/schemas.js';
import {horsePhotoSchema} from '../horses/schemas.js';
import {photoSchema} from '../media/photos.js';

export const likeSchema = z.object({liked: z.boolean(), likeCount: z.int()});

const mentions = z
  .array(z.object({userId: z.string(), handle: z.string()}))
  .describe(
    'Up to ten people whom the text names and you can see. `handle` is as written, in lower case',
  );

export const postSchema = z
  .object({
    id: z.string(),
    authorId: z.string(),
    author: personSchema,
    text: z.string(),
    mentions,
    photos: z.array(photoSchema.extend({alt: z.string().nullable()})),
    mediaUrls: z.array(z.string()),
    horses: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        photo: horsePhotoSchema.nullable(),
      }),
    ),
    horseIds: z.array(z.string()),
    followsAuthor: z.boolean().describe('Whether you do'),
    followed: z
      .object({horseIds: z.array(z.string()), author: z.boolean()})
      .nullable()
      .describe(
        'On another’s post that tags horses that you follow: which, and whether you follow its author too',
      ),
    externalLink: z.string().nullable(),
    linkDomain: z.string().nullable().describe('In punycode'),
    groupId: z.string().nullable(),
    createdAt: z.iso.datetime(),
    editedAt: z.iso.datetime().nullable(),
    ...likeSchema.shape,
    commentCount: z.int().describe('Of the comments that you can see'),
    hidden: z
      .boolean()
      .describe('By a moderator. Only its author then sees it'),
  })
  .meta({id: 'Post'});

export const commentSchema = z
  .object({
    id: z.string(),
    postId: z.string(),
    authorId: z.string(),
    author: personSchema,
    text: z.string(),
    mentions,
    replyToId: z.string().nullable().describe('That comment may have gone'),
    rootId: z
      .string()
      .nullable()
      .describe('Of a reply: the first comment of its chain'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'Comment'});
