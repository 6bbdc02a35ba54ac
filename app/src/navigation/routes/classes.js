export const classesRoutes = [];
