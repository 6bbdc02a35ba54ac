// A spreadsheet pads a title or footer with separators, so it has the shape of
// a founder with only a name. Its words and its place tell them apart.
import {PARENT_FIELDS, keyOf} from './cells.js';

const NEVER_A_NAME =
  /:(\s|$)|©|^(grand total|totals?|stud ?book|stallions|mares|geldings|foals)\P{L}*$|^[\d,. ]+ (horses|rows|records|entries)$/iu;
const TOTAL = /^(grand )?totals?:?$/i;
const NUMBER = /^[\d,. ]+$/;

// Some horses are named so, but most text like this is a remark.
const LIKE_A_REMARK =
  /[,;/@=*]|\.$|\b(19|20)\d\d\b|^(\S+ ){5}|\b(stud ?book|pedigrees?|export(ed)?|printed|generated|updated|source|copyright|confidential|page \d+|end of)\b/i;
const LIKE_AN_ID = /^(\S*\d\S*|.)$/;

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

/** Names the first or last horse, if its row is as likely a title or footer. */
export function reportDoubtfulEnds(
  records,
  {hasHeader, keyField, last},
  problems,
) {
  const all = [...records.values()];
  const isParent = key =>
    all.some(foal =>
      PARENT_FIELDS.some(field => keyOf(foal[field] ?? '') === key),
    );
  for (const end of new Set([all[0], last])) {
    const text = end?.isBare && end[keyField];
    if (
      text &&
      !(keyField === 'id' && LIKE_AN_ID.test(text)) &&
      (end.isSetApart ||
        LIKE_A_REMARK.test(text) ||
        (end === all[0] && !hasHeader)) &&
      !isParent(keyOf(text))
    ) {
      problems.add(
        [end.row],
        `"${text.slice(0, 60)}" could be a title, a footer or a horse. Remove the row or start it with #; for a horse, write unknown as its sire.`,
      );
    }
  }
}
