export const horses = {routes: []};
