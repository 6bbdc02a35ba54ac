import {useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {haptics, useToast} from '../../components/base';
import {useOptimisticToggle} from '../useOptimisticToggle';
import {changePost, postRemoved} from '../../cache/posts';

const withLike = liked => post =>
  post.liked === liked
    ? post
    : {...post, liked, likeCount: post.likeCount + (liked ? 1 : -1)};

/** Returns the function that likes a post or takes the like back, everywhere at once. */
export function useLike({id, liked}) {
  const queryClient = useQueryClient();
  const toast = useToast();

  const toggle = useOptimisticToggle({
    key: `like:${id}`,
    value: liked,
    show: on => changePost(queryClient, id, withLike(on)),
    send: on => api[on ? 'put' : 'delete'](`/posts/${id}/like`),
    onError: error => {
      toast.error(error);
      if (error.status === 404) {
        postRemoved(queryClient, id);
      }
    },
  });

  return () => {
    haptics.tap();
    toggle();
  };
}
