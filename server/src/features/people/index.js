export const people = {routes: []};
