export const feed = {routes: []};
