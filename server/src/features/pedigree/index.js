export const pedigree = {routes: []};
