export const calendar = {routes: []};
