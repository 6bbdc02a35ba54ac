// Plans and stallion cards are built by code. These catch a model's prose when
// it contradicts them. They read English, and err towards dropping a sentence.
import {foldForSearch} from '../common/search.js';
import {suggestBreeds} from '../horses/breeds.js';

// A list's "1." ends no sentence.
const withoutSentences = (prose, isUnwanted) =>
  prose
    .split(/(?<=(?<!^\d)[.!?]\s|\n)/m)
    .filter(sentence => !isUnwanted(sentence))
    .join('')
    .trim();

const FAST_WORK = /\b(trot|canter|gallop|jump|sprint|lunge?)(s|t?ing|t?ed)?\b/i;
const WARNING = /\b(no|not|never|avoid|without|\w+n['’]t)\b/i;

/** For a horse in light work: "Do not canter" stays, "Canter daily" goes. */
export const withoutFastWork = prose =>
  withoutSentences(prose, sentence => {
    const start = sentence.search(FAST_WORK);
    const clause = sentence
      .slice(0, start)
      .split(/[,;]| but /)
      .at(-1);
    return start >= 0 && !WARNING.test(clause);
  });

const RECOMMENDS =
  /\b(stallion|sire|recommend|suggest|choose|choice|consider|pick|try|use|look at|match|suit|option|candidate|best|cover|(breed|put|send) (her|to))/i;

// Capitalised words after a sentence's first. Short capitals are tests and studbooks.
const NAME = /(?<=\S\s+["“‘'*]*)(\p{Lu}\p{Ll}+( \p{Lu}\p{Ll}+)*|\p{Lu}{6,})/gu;

// Any first word has a capital, so only what follows shows it to be a name.
const OPENING_NAME =
  /(?<=^\P{L}*)\p{Lu}\p{L}+(?=["”’'*]*( [-–—(]|( would| will| could)? suits?\b| (is|looks|seems|makes|(would|will|could) (be|make)) (an?|the|my|your|her|another) (\S+ ){0,2}(stallion|sire|match|choice|option|pick|candidate)))/gu;

const NOT_NAMES =
  /^(He|She|It|This|That|There|Here|Either|Each|Which|What|January|February|March|April|May|June|July|August|September|October|November|December)$/;

/** Drops a sentence that recommends a name which `knownText` does not hold. */
export function withoutUnknownStallions(prose, knownText) {
  const known = ` ${foldForSearch(knownText)} `;
  const isUnknown = name =>
    !known.includes(` ${foldForSearch(name)} `) &&
    !NOT_NAMES.test(name) &&
    suggestBreeds(name).length === 0;
  return withoutSentences(
    prose,
    sentence =>
      RECOMMENDS.test(sentence) &&
      [NAME, OPENING_NAME].some(names =>
        sentence.match(names)?.some(isUnknown),
      ),
  );
}
