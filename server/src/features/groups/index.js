export const groups = {routes: []};
