const keep = (object, test) =>
  Object.fromEntries(Object.entries(object).filter(test));

export const defined = object =>
  keep(object, ([, value]) => value !== undefined);

export const pick = (object, fields) =>
  keep(object, ([key]) => fields.includes(key));

export const omit = (object, fields) =>
  keep(object, ([key]) => !fields.includes(key));
