/**
 * A draft is `{id, text, photos, horseIds, externalLink, groupId}`. A photo has
 * `alt`, and a `file` on the phone, a `url` on the server, or both.
 *
 * The id names the folder of its photos, and becomes the post's id in the
 * outbox and its idempotency key.
 */
const PREFIX = 'draft:';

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
