import {removeDraft} from '../../compose/drafts';
import {sendPost} from '../../compose/sendPost';
import {postPublished} from '../../../cache/posts';

export const postKind = {
  send: (draft, context) =>
    sendPost(
      draft,
      body => context.api.post('/posts', body, {idempotencyKey: context.id}),
      context,
    ),
  onSent: (post, {queryClient}) => postPublished(queryClient, post),
  withdrawnBy: 'postWithdrawal',
  cleanUp: (_draft, {id, storage}) => removeDraft(storage, id),
};
