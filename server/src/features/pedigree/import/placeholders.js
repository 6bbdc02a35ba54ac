// "Not recorded" is no mare. Read as one, it makes sisters of all her foals.
import {foldForSearch} from '../../../rules.js';
import {PARENT_FIELDS, groupByKey, keyOf} from './cells.js';

const ROLE =
  '(mare|dam|sire|stallion|horse|parent|father|mother|stute|hengst|vater|mutter|jument|etalon|pere|mere|merrie|vader|moeder)';
const PHRASE = `unknown( \\w+ ${ROLE})?|unnamed|unrecorded|unregistered|untraced|unspecified|unidentified|no (name|record|data|information|dam|sire)|not (known|recorded|registered|named|given|stated|available|listed)|n ?n|n ?a|unbek|ohne (abstammung|angaben?)|nicht (bekannt|erfasst|eingetragen)|keine angaben?|k ?a|non (connue?|renseignee?|enregistree?)|niet (bekend|geregistreerd)|nvt`;
const WORD = 'unbekannte?r?|inconnue?|onbekende?';

const around = words => new RegExp(`^(${ROLE} )?(${words})( ${ROLE})?$`);
const PLAINLY = around(PHRASE);
// Horses are named so too, and then have a row that says more of them.
const PROBABLY = around(`${PHRASE}|${WORD}`);

/**
 * Takes placeholders out of `records`, as rows and as parents. `unknown` lists
 * the file's own. Gives the rows that it took.
 */
export function dropPlaceholders(records, {keyField, unknown = []}, problems) {
  const given = new Set(unknown.map(keyOf));
  const fits = pattern => name =>
    given.has(keyOf(name)) || pattern.test(foldForSearch(name));
  const [isPlain, isPlaceholder] = [PLAINLY, PROBABLY].map(fits);
  const saysMore = record =>
    record.birthYear ||
    PARENT_FIELDS.some(field => record[field] && !isPlaceholder(record[field]));

  const rowsByName = groupByKey(
    [...records.values()].filter(({label}) => label && isPlaceholder(label)),
    'label',
  );
  const dropped = [];
  for (const [name, [record, namesake]] of rowsByName) {
    // Several ids tell unnamed horses apart; a single one stands for them all.
    if (!namesake && !saysMore(record)) {
      records.delete(keyOf(record[keyField]));
      given.add(keyOf(record[keyField]));
      rowsByName.delete(name);
      dropped.push({row: record.row, text: record.label});
    } else if (keyField === 'name' && isPlain(name)) {
      problems.add(
        [record.row],
        `"${record.label}" cannot be a horse’s name, since it stands for an unknown parent.`,
      );
    }
  }
  for (const record of records.values()) {
    for (const field of PARENT_FIELDS) {
      const key = record[field] && keyOf(record[field]);
      if (
        key &&
        !records.has(key) &&
        (rowsByName.has(key) ? isPlain : isPlaceholder)(record[field])
      ) {
        record[field] = null;
      }
    }
  }
  return dropped;
}
