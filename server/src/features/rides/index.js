export const rides = {routes: []};
