/** Closest first. Only a shared dam makes half-siblings: a stallion has too many foals. */
export const RELATIONS = [
  'sire',
  'dam',
  'offspring',
  'fullSibling',
  'halfSibling',
  'sameSire',
];

const TERMS_BY_SEX = {
  offspring: {female: 'daughter', male: 'son'},
  fullSibling: {female: 'fullSister', male: 'fullBrother'},
  halfSibling: {female: 'halfSister', male: 'halfBrother'},
};

/** The key of the word for a relative: a half-sibling mare is a `halfSister`. */
export const relationTerm = ({relation, sex}) =>
  TERMS_BY_SEX[relation]?.[sex === 'mare' ? 'female' : 'male'] ?? relation;
