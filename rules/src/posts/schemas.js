import {z} from 'zod';
import {idSchema, mediaUrlSchema} from '../common/fields.js';
import {TEXT_LIMITS, optionalText, requiredText} from '../common/text.js';
import {NOT_A_LINK, readLink} from './links.js';

export const POST_LIMITS = {photos: 6, horses: 20, alt: 500};

export const EMPTY_POST = 'Write something, or add a photo or a link.';

export const hasContent = ({text, mediaUrls, externalLink}) =>
  Boolean(text || mediaUrls?.length || externalLink);

/** A link in the form in which it is stored; blank becomes null. */
export const linkSchema = z
  .string({error: NOT_A_LINK})
  .trim()
  .transform((input, context) => {
    const {url = null, problem} = input ? readLink(input) : {};
    if (problem) {
      context.addIssue(problem);
    }
    return url;
  });

const listOf = (item, max, error) => z.array(item, {error}).max(max, error);

/** What is left out stays as it is. `mediaAlts` describes the photos, in their order. */
export const postChangesSchema = z.object({
  text: optionalText(TEXT_LIMITS.post),
  mediaUrls: listOf(
    mediaUrlSchema,
    POST_LIMITS.photos,
    `Add at most ${POST_LIMITS.photos} photos, as a list.`,
  ).optional(),
  mediaAlts: listOf(
    optionalText(POST_LIMITS.alt),
    POST_LIMITS.photos,
    'Give a list with one description for each photo.',
  ).optional(),
  horseIds: listOf(
    idSchema,
    POST_LIMITS.horses,
    `Tag at most ${POST_LIMITS.horses} horses, as a list.`,
  )
    .overwrite(ids => [...new Set(ids)])
    .optional(),
  externalLink: linkSchema.nullish(),
  groupId: idSchema.nullish(),
});

export const newPostSchema = postChangesSchema.refine(hasContent, {
  path: ['text'],
  error: EMPTY_POST,
});

export const newCommentSchema = z.object({
  text: requiredText(TEXT_LIMITS.comment, 'Write a comment.'),
  replyToId: idSchema.nullish(),
});
