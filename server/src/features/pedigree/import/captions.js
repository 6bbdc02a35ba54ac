// A spreadsheet pads a title or footer with separators, so it has the shape of
// a founder with only a name. Its words and its place tell them apart.
import {keyOf} from './cells.js';

const NEVER_A_NAME =
  /:(\s|$)|©|^(grand total|totals?|stud ?book|stallions|mares|geldings|foals)\P{L}*$|^[\d,. ]+ (horses|rows|records|entries)$/iu;
const TOTAL = /^(grand )?totals?:?$/i;
const NUMBER = /^[\d,. ]+$/;

// Some horses are named so, but most text like this is a remark.
const LIKE_A_REMARK =
  /[,;/@=*]|\.$|\b(19|20)\d\d\b|^(\S+ ){5}|\b(stud ?book|pedigrees?|export(ed)?|printed|generated|updated|source|copyright|confidential|page \d+|end of)\b/i;
const LIKE_AN_ID = /^(\S*\d\S*|.)$/;

const PARENT_FIELDS = ['sire', 'dam'].flatMap(role => [
  role,
  `${role}Id`,
  `${role}Name`,
]);

/** A row that cannot be a horse, such as `Total: 312;;;` or `Total;312;;`. */
export function isCaption({cells}) {
  const [label, ...values] = cells.filter(Boolean);
  if (values.length === 0) {
    return NEVER_A_NAME.test(label);
  }
  return (
    (values.length === 1 && label.endsWith(':')) ||
    (TOTAL.test(label) && values.every(value => NUMBER.test(value)))
  );
}

function isParent(key, records) {
  for (const record of records.values()) {
    if (PARENT_FIELDS.some(field => keyOf(record[field] ?? '') === key)) {
      return true;
    }
  }
  return false;
}

/**
 * `see` each row; `report` then names the first or last one if it is as likely
 * a title or footer as a horse.
 */
export function watchEnds({columns, hasHeader}, keyField) {
  let first;
  let last;
  return {
    see({row, cells}) {
      const isBare = cells.filter(Boolean).length === 1;
      last = {
        row,
        text: isBare ? cells[columns[keyField]] : '',
        isSetApart: isBare && (last?.isSetApart || row > last?.row + 1),
      };
      first ??= last;
    },
    report(records, problems) {
      for (const end of new Set(first && [first, last])) {
        const {row, text, isSetApart} = end;
        const isDoubtful =
          text &&
          !(keyField === 'id' && LIKE_AN_ID.test(text)) &&
          (isSetApart ||
            LIKE_A_REMARK.test(text) ||
            (end === first && !hasHeader));
        if (isDoubtful && !isParent(keyOf(text), records)) {
          problems.add(
            [row],
            `"${text.slice(0, 60)}" could be a title, a footer or a horse. Remove the row or start it with #; for a horse, write unknown as its sire.`,
          );
        }
      }
    },
  };
}
