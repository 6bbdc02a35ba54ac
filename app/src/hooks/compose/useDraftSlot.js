import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {api} from '../../api';
import {
  blankDraft,
  draftName,
  draftOfPost,
  removeDraft,
} from '../../logic/compose/drafts';
import {useSession} from '../../contexts/SessionContext';

/**
 * Where Compose starts, given its route's params. The query's data is the
 * `original` (blank, a published post or a refused one), the `saved` draft of
 * it if there is one, and how to `save`, `forget` and `discard` that draft.
 */
export function useDraftSlot(params) {
  const {storage, outbox} = useSession();
  const {postId, queuedId, groupId} = params;
  const name = draftName(params);

  async function load() {
    const {items} = outbox.state.getState();
    const queued = items.find(item => item.id === queuedId);
    const original = postId
      ? draftOfPost(await api.get(`/posts/${postId}`))
      : (queued?.payload ?? blankDraft(groupId));
    const stored = await storage.kept.get(name);
    // The app can die between queueing a post and forgetting its draft.
    const wasPublished = !queued && items.some(({id}) => id === stored?.id);
    const forget = () => storage.kept.remove(name);

    return {
      original,
      saved: wasPublished ? null : stored,
      refusal: queued?.error,
      save: draft => storage.kept.set(name, draft),
      forget,
      // A queued post still needs the photos that it shares with this draft.
      discard: ({id}) => (queued ? forget() : removeDraft(storage, id)),
    };
  }

  // Read once for each visit, and never refreshed under the writer's hands.
  return useQuery({
    queryKey: ['draft', useId()],
    queryFn: load,
    networkMode: postId ? 'online' : 'always',
    staleTime: 'static',
    gcTime: 0,
  });
}
