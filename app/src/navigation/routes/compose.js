export const composeRoutes = [];
