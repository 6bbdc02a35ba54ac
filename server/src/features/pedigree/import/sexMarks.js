import {PARENT_FIELDS, keyOf, parentKeys} from './cells.js';

/** M is male in some studbooks and mare in others. The rest of the file tells which. */
export function settleM(records, problems) {
  const all = [...records.values()];
  const marked = all.filter(({isMarkedM}) => isMarkedM);
  const others = new Set(all.map(({sex, isMarkedM}) => !isMarkedM && sex));
  // Beside both "colt" and "filly", M is still open.
  if (marked.length === 0 || (others.has('mare') && !others.has('stallion'))) {
    return;
  }
  const someAre = role => {
    const fields = PARENT_FIELDS.filter(field => field.startsWith(role));
    const parents = parentKeys(all, fields);
    return marked.some(({id, name}) =>
      [id, name].some(key => key && parents.has(keyOf(key))),
    );
  };
  if (someAre('sire')) {
    return;
  }
  if (someAre('dam')) {
    marked.forEach(record => (record.sex = 'mare'));
  } else if (others.has('stallion') || others.has('gelding')) {
    problems.add(
      marked.map(({row}) => row),
      'the sex M is ambiguous: it could mean mare or male. Write mare or stallion.',
    );
  }
}
