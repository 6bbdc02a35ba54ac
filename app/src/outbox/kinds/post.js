export const postKind = {
  send: (post, {id, api}) => api.post('/posts', post, {idempotencyKey: id}),
};
