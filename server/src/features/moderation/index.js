export const moderation = {routes: []};
