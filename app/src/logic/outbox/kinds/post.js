import {removeDraft} from '../../compose/drafts';
import {sendPost} from '../../compose/sendPost';
// eslint-disable-next-line import/no-restricted-paths
import {postPublished} from '../../../hooks/feed/postCache';

export const postKind = {
  send: (draft, context) =>
    sendPost(
      draft,
      body => context.api.post('/posts', body, {idempotencyKey: context.id}),
      context,
    ),
  onSent: (post, {queryClient}) => postPublished(queryClient, post),
  cleanUp: (_draft, {id, storage}) => removeDraft(storage, id),
};
