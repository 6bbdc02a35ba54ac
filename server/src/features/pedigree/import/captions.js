// A spreadsheet pads a title or footer with separators, so it has the shape of
// a founder with only a name. Its words and its place tell them apart.
import {keyOf, parentKeys} from './cells.js';
import {quoted} from './problems.js';

const NEVER_A_NAME =
  /:(\s|$)|©|^(grand total|totals?|stud ?book|stallions|mares|geldings|foals)\P{L}*$|^[\d,. ]+ (horses|rows|records|entries)$/iu;
const TOTAL_AND_NUMBERS = /^(grand )?totals?:?(\t[\d,. ]+)+$/i;

// Some horses are named so, but most text like this is a remark.
const LIKE_A_REMARK =
  /[,;/@=*]|\.$|\b(19|20)\d\d\b|^(\S+ ){5}|\b(stud ?book|pedigrees?|export(ed)?|printed|generated|updated|source|copyright|confidential|page \d+|end of)\b/i;
const LIKE_AN_ID = /^(\S*\d\S*|.)$/;

/** Whether a row with these `filled` cells cannot be a horse, as `Total: 312;;;` or `Total;312;;`. */
export const isCaption = filled =>
  filled.length === 1
    ? NEVER_A_NAME.test(filled[0])
    : TOTAL_AND_NUMBERS.test(filled.join('\t')) ||
      (filled.length === 2 && filled[0].endsWith(':'));

/** Names the first or last horse, if its row is one `text` and as likely a title or footer. */
export function reportDoubtfulEnds(ends, table, records, problems) {
  for (const {row, text, isSetApart} of new Set(
    ends.filter(end => end?.text),
  )) {
    const isOnTop = row === ends[0].row && !table.hasHeader;
    if (
      (isSetApart || isOnTop || LIKE_A_REMARK.test(text)) &&
      !(table.keyField === 'id' && LIKE_AN_ID.test(text)) &&
      !parentKeys([...records.values()]).has(keyOf(text))
    ) {
      problems.add(
        [row],
        `${quoted(text)} could be a title, a footer or a horse. Remove the row or start it with #; for a horse, write unknown as its sire.`,
      );
    }
  }
}
