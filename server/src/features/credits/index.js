export const credits = {routes: []};
