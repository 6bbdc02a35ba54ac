export const classes = {routes: []};
