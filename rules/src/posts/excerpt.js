import {graphemeSegments} from 'unicode-segmenter/grapheme';

const LINES = 6;
const LINE_LENGTH = 40;
const LONGEST_WORD = 30;

/**
 * The first six lines or so of a long text, cut between words, or null when
 * cutting would save less than a line. Lines are estimated, not measured, so a
 * card has its final height when it is first drawn.
 */
export function excerptOf(text) {
  let line = 1;
  let column = 0;
  let end = 0;
  for (const {segment, index} of graphemeSegments(text)) {
    column += 1;
    if (segment.endsWith('\n') || column > LINE_LENGTH) {
      line += 1;
      column = 0;
    }
    if (line > LINES + 1) {
      const head = text.slice(0, end);
      const wordStart = /\s/.test(text[end]) ? end : head.search(/\s\S*$/);
      const cutsNeatly = wordStart > 0 && end - wordStart <= LONGEST_WORD;
      return head.slice(0, cutsNeatly ? wordStart : end).trimEnd();
    }
    if (line <= LINES) {
      end = index + segment.length;
    }
  }
  return null;
}
