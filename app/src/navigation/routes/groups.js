export const groupsRoutes = [];
