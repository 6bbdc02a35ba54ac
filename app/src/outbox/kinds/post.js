import {removeDraft} from '../../compose/drafts';
import {sendPost} from '../../compose/sendPost';

export const postKind = {
  send: (draft, context) =>
    sendPost(
      draft,
      body => context.api.post('/posts', body, {idempotencyKey: context.id}),
      context,
    ),
  cleanUp: (_draft, {id, storage}) => removeDraft(storage, id),
};
