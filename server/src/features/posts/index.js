export const posts = {routes: []};
