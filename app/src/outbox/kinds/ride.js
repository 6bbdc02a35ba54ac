export const rideKind = {
  send: (ride, {id, api}) => api.post('/rides', ride, {idempotencyKey: id}),
};
