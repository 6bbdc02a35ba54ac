export const advisers = {routes: []};
