import {newCommentSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {api} from '../../api';
import {isGone} from '../../api/errors';
import {changePost, commentKeys, findPost, postKeys} from '../../cache/posts';
import {refresh} from '../../cache/records';
import {withoutSent} from '../../logic/compose/withoutSent';
import {threadRows} from '../../logic/feed/threads';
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
 * A post's comments as `items`, from a page that holds the comment `at`. The
 * `form` adds one, as a reply after `replyTo(comment)`; `onAdded` gets its id.
 */
export function useComments(postId, {at, onAdded}) {
  const queryClient = useQueryClient();
  const queryKey = commentKeys.post(postId);
  const query = usePagedQuery({
    queryKey: commentKeys.at(postId, at),
    path: `/posts/${postId}/threads`,
    params: {at},
    staleTime: 0,
  });
  const [added, setAdded] = useState([]);
  const [removedIds, setRemovedIds] = useState([]);
  const [parent, replyTo] = useState(null);
  const replyingTo = removedIds.includes(parent?.id) ? null : parent;

  const {items: loaded, hasNextPage: hasLater} = query;
  const hasEarlier = query.firstPage?.hasEarlier;
  const unread = added.filter(({id}) => !loaded.some(other => other.id === id));
  if (unread.length < added.length) {
    setAdded(unread);
  }
  const items = useMemo(() => {
    const isKept = ({id}) => !removedIds.includes(id);
    return threadRows({
      loaded: loaded.filter(isKept),
      added: added.filter(isKept),
      hasEarlier,
      hasLater,
    });
  }, [loaded, added, removedIds, hasEarlier, hasLater]);

  const showWhatHasGone = error => {
    if (isGone(error)) {
      refresh(queryClient, queryKey);
    }
    throw error;
  };

  const form = useApiForm({
    schema: newCommentSchema,
    defaultValues: {text: ''},
    send: async ({text}, options) => ({
      typed: form.getValues('text'),
      comment: await api
        .post(
          `/posts/${postId}/comments`,
          {text, replyToId: replyingTo?.id},
          options,
        )
        .catch(showWhatHasGone),
    }),
    onSuccess: ({comment, typed}) => {
      form.reset({text: withoutSent(form.getValues('text'), typed)});
      replyTo(latest => (latest?.id === comment.replyToId ? null : latest));
      setAdded(comments => [...comments, comment]);
      countComment(queryClient, postId, 1);
      refresh(queryClient, queryKey);
      onAdded(comment.id);
    },
  });

  const remove = async id => {
    await deleteRecord(`/comments/${id}`);
    setRemovedIds(ids => [...ids, id]);
    countComment(queryClient, postId, -1);
    refresh(queryClient, queryKey);
  };

  return {query, items, hasEarlier, form, replyingTo, replyTo, remove};
}
