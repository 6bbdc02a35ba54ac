/** The kind that deletes whatever a discarded item made at `path`, and stops it arriving late. */
export const withdrawalKind = (path, onDeleted) => ({
  send: ({key}, {api}) => api.delete(path, {params: {key}}),
  onSent: ({id}, {queryClient}) => id && onDeleted(queryClient, id),
});
