import {readLink} from './links.js';

export const MAX_MENTIONS = 10;

// An address of any scheme is passed over whole, so an @ inside it is no mention.
const ADDRESS_OR_HANDLE =
  /(?:[hH][tT]{2}[pP][sS])?:\/\/[^\s<>"“”«»—…，。、！？（）\p{Cf}\p{Extended_Pictographic}]+|@\w+/gu;
const HANDLE = /^@\w{3,20}$/;
// What stands beside the @ of an e-mail address, or of another network's name.
const BEFORE_NO_MENTION = /[\p{L}\p{M}\p{N}_@]$|\.\w+\/$/u;
const AFTER_NO_MENTION = /^(?:[\p{L}\p{M}\p{N}@]|(?:-\w+)*\.[a-z])/u;
const NEIGHBOURHOOD = 24;

const CLOSING_PUNCTUATION = ".,;:!?*'’";
const OPENERS = {')': '(', ']': '[', '}': '{'};

/** A bracket stays only if the address opened it, as in /wiki/Bay_(horse). */
function withoutPunctuation(address) {
  const count = character => address.split(character).length - 1;
  const unopened = Object.fromEntries(
    Object.entries(OPENERS).map(([closer, opener]) => [
      closer,
      count(closer) - count(opener),
    ]),
  );
  let end = address.length;
  for (; ; end -= 1) {
    const last = address[end - 1];
    if (unopened[last] > 0) {
      unopened[last] -= 1;
    } else if (!CLOSING_PUNCTUATION.includes(last)) {
      return address.slice(0, end);
    }
  }
}

const before = (text, index) =>
  text.slice(Math.max(0, index - NEIGHBOURHOOD), index);

function readMatch(text, found, start) {
  if (!found.startsWith('@')) {
    const address = withoutPunctuation(found);
    const {url, domain} = readLink(address);
    return url ? {start, end: start + address.length, url, domain} : [];
  }
  const end = start + found.length;
  return HANDLE.test(found) &&
    !BEFORE_NO_MENTION.test(before(text, start)) &&
    !AFTER_NO_MENTION.test(text.slice(end, end + NEIGHBOURHOOD))
    ? {start, end, handle: found.slice(1).toLowerCase()}
    : [];
}

/** The https addresses and handles in a text, in order: `{start, end}` with `{url, domain}` or `{handle}`. */
export const findLinks = text =>
  [...text.matchAll(ADDRESS_OR_HANDLE)].flatMap(match =>
    readMatch(text, match[0], match.index),
  );

export const handlesIn = text => [
  ...new Set(findLinks(text).flatMap(({handle}) => handle ?? [])),
];

/** The mention that is being typed at `caret`, as `{start, end, typed}`, or null. */
export function mentionAt(text, caret) {
  const [found] = /@[\p{L}\p{M}\w]{0,20}$/u.exec(before(text, caret)) ?? [];
  const start = caret - found?.length;
  if (!found || BEFORE_NO_MENTION.test(before(text, start))) {
    return null;
  }
  const [rest] = /^\w*/.exec(text.slice(caret));
  return {start, end: caret + rest.length, typed: found.slice(1)};
}

/** The text with that mention completed, and the place after it. */
export function withMention(text, {start, end}, handle) {
  const head = `${text.slice(0, start)}@${handle} `;
  return {text: head + text.slice(end).replace(/^ /, ''), caret: head.length};
}
