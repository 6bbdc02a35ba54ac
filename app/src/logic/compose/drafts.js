import {hasContent} from '@equestrian/rules';
import {v4 as uuid} from 'uuid';

/**
 * A draft is `{id, text, photos, horseIds, externalLink, groupId}`. A photo has
 * `alt`, and a `file` on the phone, a `url` on the server, or both.
 *
 * The id names the folder of its photos, and becomes the post's id in the
 * outbox and its idempotency key.
 */
const PREFIX = 'draft:';

export const blankDraft = groupId => ({
  id: uuid(),
  text: '',
  photos: [],
  horseIds: [],
  externalLink: '',
  groupId,
});

export const draftOfPost = post => ({
  ...blankDraft(),
  text: post.text ?? '',
  photos: post.photos.map(({url, alt}) => ({
    url,
    alt: alt ?? '',
    membersOnly: Boolean(post.groupId),
  })),
  horseIds: post.horseIds,
  externalLink: post.externalLink ?? '',
});

export const photoKey = photo => photo.file ?? photo.url;

export const isBlank = ({text, photos, externalLink}) =>
  !hasContent({
    text: text.trim(),
    mediaUrls: photos,
    externalLink: externalLink.trim(),
  });

const writtenPart = ({text, photos, horseIds, externalLink}) =>
  JSON.stringify([
    text,
    photos.map(photo => [photoKey(photo), photo.alt]),
    horseIds,
    externalLink,
  ]);

/** Whether leaving would lose anything. Tags alone do not make a draft. */
export const isWorthKeeping = (draft, original) =>
  !isBlank(draft) && writtenPart(draft) !== writtenPart(original);

export function moved(list, from, to) {
  const others = list.filter((_, index) => index !== from);
  return [...others.slice(0, to), list[from], ...others.slice(to)];
}

/** There is one draft for the feed, each group, and each post being edited. */
export function draftName({postId, queuedId, groupId}) {
  if (postId) {
    return `${PREFIX}post:${postId}`;
  }
  if (queuedId) {
    return `${PREFIX}queued:${queuedId}`;
  }
  return groupId ? `${PREFIX}group:${groupId}` : `${PREFIX}feed`;
}

/** Removes a draft and its photos, wherever it is stored. */
export async function removeDraft(storage, id) {
  for (const [name, draft] of await storage.kept.entries(PREFIX)) {
    if (draft.id === id) {
      await storage.kept.remove(name);
    }
  }
  await storage.files.remove(id);
}
