import {newCommentSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {api} from '../../api';
import {changePost, commentKeys, findPost, postKeys} from '../../cache/posts';
import {refresh} from '../../cache/records';
import {withoutSent} from '../../logic/compose/withoutSent';
import {useApiForm} from '../useApiForm';
import {usePagedQuery} from '../usePagedQuery';
import {deleteRecord} from './deleteRecord';

function countComment(queryClient, postId, step) {
  const before = findPost(queryClient, postId)?.commentCount;
  changePost(queryClient, postId, post => ({
    ...post,
    commentCount: Math.max(0, before + step),
  }));
  refresh(queryClient, postKeys.one(postId));
}

/**
 * A post's comments as `items`, with a `form` to add one and `remove(id)`.
 * `onAdded(isLast)` follows a new comment: in a thread with pages still unread
 * it stands first, until paging reaches its real place.
 */
export function useComments(postId, {onAdded}) {
  const queryClient = useQueryClient();
  const queryKey = commentKeys.post(postId);
  const path = `/posts/${postId}/comments`;
  const query = usePagedQuery({queryKey, path, staleTime: 0});
  const [added, setAdded] = useState([]);
  const [removedIds, setRemovedIds] = useState([]);

  const {items: loaded, hasNextPage} = query;
  const unread = added.filter(({id}) => !loaded.some(other => other.id === id));
  if (unread.length < added.length) {
    setAdded(unread);
  }
  const items = useMemo(
    () =>
      [
        ...added.filter(comment => !comment.isLast),
        ...loaded,
        ...added.filter(comment => comment.isLast),
      ].filter(({id}) => !removedIds.includes(id)),
    [loaded, added, removedIds],
  );

  const form = useApiForm({
    schema: newCommentSchema,
    defaultValues: {text: ''},
    send: async (body, options) => ({
      typed: form.getValues('text'),
      comment: await api.post(path, body, options),
    }),
    onSuccess: ({comment, typed}) => {
      form.reset({text: withoutSent(form.getValues('text'), typed)});
      setAdded(comments => [...comments, {...comment, isLast: !hasNextPage}]);
      countComment(queryClient, postId, 1);
      refresh(queryClient, queryKey);
      onAdded(!hasNextPage);
    },
  });

  const remove = async id => {
    await deleteRecord(`/comments/${id}`);
    setRemovedIds(ids => [...ids, id]);
    countComment(queryClient, postId, -1);
    refresh(queryClient, queryKey);
  };

  return {query, items, form, remove};
}
