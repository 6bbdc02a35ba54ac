import {useOutbox} from '../useOutbox';

/**
 * The posts `queued` for the feed or one group, and the last one `posted`. The
 * feed also gets refused group news, since its group may be out of reach.
 */
export function useQueuedPosts(groupId = null) {
  const {items, lastSent, ...actions} = useOutbox('post');
  const belongsHere = post => (post.groupId ?? null) === groupId;

  return {
    queued: items.filter(
      item => belongsHere(item.payload) || (!groupId && item.error),
    ),
    posted: lastSent && belongsHere(lastSent.result) ? lastSent.result : null,
    ...actions,
  };
}
