// "Not recorded" is no mare. Read as one, it makes sisters of all her foals.
import {foldForSearch} from '../../../rules.js';
import {PARENT_FIELDS, keyOf} from './cells.js';

const ROLE =
  '(mare|dam|sire|stallion|horse|parent|father|mother|stute|hengst|vater|mutter|jument|etalon|pere|mere|merrie|vader|moeder)';
const PHRASE =
  'unknown|unnamed|unrecorded|unregistered|untraced|no (name|record|data|information)|not (known|recorded|registered|named|given|stated|available)|n ?n|nicht (bekannt|erfasst|eingetragen)|keine angaben?|k ?a|non (connue?|renseignee?|enregistree?)|niet (bekend|geregistreerd)|nvt';
const WORD = 'unbekannte?r?|inconnue?|onbekende?';

const around = words => new RegExp(`^(${ROLE} )?(${words})( ${ROLE})?$`);
const PLAINLY = around(PHRASE);
// Horses are named so too, and then have a row that says more of them.
const PROBABLY = around(WORD);

/**
 * Takes placeholders out of `records`, as rows and as parents. `unknown` lists
 * the file's own. Gives the rows that it took.
 */
export function dropPlaceholders(records, {keyField, unknown = []}, problems) {
  const given = new Set(unknown.map(keyOf));
  const isPlain = name =>
    given.has(keyOf(name)) || PLAINLY.test(foldForSearch(name));
  const isPlaceholder = name =>
    isPlain(name) || PROBABLY.test(foldForSearch(name));
  const saysMore = record =>
    record.birthYear ||
    PARENT_FIELDS.some(field => record[field] && !isPlaceholder(record[field]));

  const rowsByName = new Map();
  for (const record of records.values()) {
    if (record.label && isPlaceholder(record.label)) {
      const name = keyOf(record.label);
      rowsByName.get(name)?.push(record) ?? rowsByName.set(name, [record]);
    }
  }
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
    for (const field of PARENT_FIELDS.filter(each => record[each])) {
      const parent = record[field];
      const hasRow = records.has(keyOf(parent));
      if (
        !hasRow &&
        (rowsByName.has(keyOf(parent)) ? isPlain : isPlaceholder)(parent)
      ) {
        record[field] = null;
      }
    }
  }
  return dropped;
}
