// Finds a sign in an owner's English, and reads the words around it.

export const anyOf = (patterns, flags) =>
  new RegExp(`\\b(?:${patterns.join('|')})\\b`, flags);

/** Matches words that end with one of the patterns, and then only `fillers`. */
export const endingWith = (patterns, fillers) =>
  new RegExp(`\\b(?:${patterns.join('|')})(?: (?:${fillers})){0,6} $`);

const CLAUSE_BREAK =
  /[.,;:!?()\n–—]| - |\b(?:but|though|although|however|because|so)\b|\band(?= (?:now|today|he|she|it|hes|shes|its|his|her|is|has|was|the|i)\b)/;

// Bounds the work on a long message without punctuation.
const REACH = 160;

const wordsOf = text => text.replace(/[^a-z0-9]+/g, ' ').trim();

const clausesOf = message =>
  message
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .split(CLAUSE_BREAK)
    .map(wordsOf)
    .filter(Boolean);

/**
 * Each match of a global pattern as its `sign`, the words `before` and `after`
 * it in its clause, and what is said `later`. A sign may run across clauses.
 */
export function mentionsOf(pattern, message) {
  const clauses = clausesOf(message);
  const plain = clauses.join(' ');
  const marked = clauses.join('|');
  return [...plain.matchAll(pattern)].map(({0: sign, index}) => {
    const end = index + sign.length;
    return {
      sign,
      before: marked
        .slice(Math.max(0, index - REACH), index)
        .split('|')
        .at(-1),
      after: marked.slice(end, end + REACH).split('|')[0],
      later: plain.slice(end, end + REACH),
    };
  });
}

// Only fillers may come between, so "not sure why he is lame" denies nothing.
const DENIED = endingWith(
  [
    'no|not|never|without|neither|nor|(?:is|was|has|had|does|did|do|are|have)nt|free (?:of|from)',
    'dont think (?:he is|she is|hes|shes)',
  ],
  'been|had|has|have|got|ever|at all|a|an|any|more|longer|signs? of|history of|show(?:s|n|ing)?|seem|look|feel|obvious|\\w+ n?or',
);

const SUPPOSED = endingWith(
  [
    'prevent(?:s|ing)?|avoid(?:s|ing)?|risk of|prone to|protect against|in case of',
    '(?:if|in case) (?:he|she|it|my horse) (?:ever )?(?:goes|gets|becomes)',
    '(?:want|stop|keep) (?:him|her|it) (?:from |to )?(?:go|get|becom)\\w*',
  ],
  'a|an|any|further|another|\\w+ (?:or|and)',
);

// "He wasn't lame yesterday, but he is today."
const IS_SO_NOW =
  /^ (?:\w+ ){0,3}(?:(?:is|has) (?:today|now)|(?:today|now) \w+ (?:is|has))$/;

/** "No sign of colic", or "How do I prevent colic?". */
export const isDismissed = ({before, after, later}) =>
  (DENIED.test(before) || SUPPOSED.test(before) || /^ free\b/.test(after)) &&
  !IS_SO_NOW.test(later);

const RECENT = anyOf([
  'today|tonight|yesterday|now|currently|at the moment|still|again|since|just',
  'this (?:morning|afternoon|evening|week|weekend)|last night|overnight',
  '(?:minutes?|hours?|days?) ago',
]);

const STILL_SO =
  /^ ?(?:\w+ ){0,5}(?:still (?:is|has|does)|is still(?! (?:on|in|a bit unfit|unfit|sound|fine)\b)|(?:its|it is|it has come|its come) back|(?:no|not|isnt)(?: any| much| getting)? (?:better|improving)|worse|same (?:again|signs|thing)|again)\b/;

export const isRecent = ({before, after, later}) =>
  RECENT.test(before + after) || STILL_SO.test(later);

const PRESENT = endingWith(
  ['is|are|hes|shes|its|seems?|looks?|feels?|appears?|has|have|theres|keeps'],
  'a|an|the|some|got|gone|come|in|up|to be|very|really|quite|slightly|bit|little|bad|badly|mild|still|also|now|showing|signs? of',
);

/** "He is lame", whatever else the clause says of when it began. */
export const isPresent = ({before, sign}) =>
  PRESENT.test(before) || /^(?:is|hes|shes|has|have|keeps) /.test(sign);

const LONG_AGO = anyOf([
  '(?:weeks?|months?|years?|while|ages) (?:ago|back)|in (?:19|20)\\d\\d|in the past',
  'last (?:month|year|spring|summer|autumn|fall|winter|season)',
  '(?:in|last) (?:january|february|march|april|may|june|july|august|september|october|november|december)',
  'as a (?:foal|yearling|youngster)|used to|history of|recovered from',
]);

const LEFT_BEHIND = endingWith(
  [
    '(?:back|return\\w*|recover\\w*|healed|rehab\\w*)(?: \\w+){0,4} (?:from|after|following)',
    '(?:off|rest|rested) (?:with|for|after)|got over|(?:again|sound|fine) after|since (?:his|her|the)|an old|previous|past',
  ],
  '\\w+',
);

export const isLongAgo = mention =>
  !isPresent(mention) &&
  !isRecent({...mention, before: mention.before.replace(LEFT_BEHIND, '')}) &&
  (LONG_AGO.test(mention.before + mention.after) ||
    LEFT_BEHIND.test(mention.before));
