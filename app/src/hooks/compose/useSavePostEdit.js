import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {api} from '../../api';
import {sendPost} from '../../logic/compose/sendPost';
import {useSession} from '../../contexts/SessionContext';
import {postEdited} from '../../cache/posts';

/** `save(draft, onUploaded)` uploads any new photos, then changes the post. */
export function useSavePostEdit(postId) {
  const {storage} = useSession();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);

  async function save(draft, onUploaded) {
    setProgress(0);
    const post = await sendPost(
      draft,
      body => api.patch(`/posts/${postId}`, body),
      {api, storage, saveProgress: onUploaded, showProgress: setProgress},
    );
    postEdited(queryClient, post);
  }

  return {save, progress};
}
