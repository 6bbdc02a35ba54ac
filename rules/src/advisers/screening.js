// Plans and stallion cards are built by code. These catch a model's prose when
// it contradicts them. They read English, and err towards dropping a sentence.
import {foldForSearch} from '../common/text.js';

const withoutSentences = (prose, isUnwanted) =>
  prose
    .split(/(?<=[.!?]\s|\n)/)
    .filter(sentence => !isUnwanted(sentence))
    .join('')
    .trim();

const FAST_WORK = /\b(trot|canter|gallop|jump|sprint|lunge?)(s|t?ing|t?ed)?\b/i;
const WARNING = /\b(no|not|never|avoid|without|\w+n['’]t)\b/i;

/** For a horse in light work: "Do not canter" stays, "Canter daily" goes. */
export const withoutFastWork = prose =>
  withoutSentences(prose, sentence => {
    const start = sentence.search(FAST_WORK);
    return start >= 0 && !WARNING.test(sentence.slice(0, start));
  });

const RECOMMENDS =
  /\b(stallion|sire|recommend|suggest|choose|choice|consider|pick|try|use|match|best|cover|(breed|put|send) her)/i;
// Capitalised words after a sentence's first, unless they name a kind of horse.
const NAME =
  /(?<=\S\s+["“‘'*]*)\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*(?![\p{L}]| \p{Lu}\p{Ll}| (stallion|mare|sire|blood|cross|breed|studbook))/gu;

/** Drops a sentence that recommends a name which `knownText` does not hold. */
export function withoutUnknownStallions(prose, knownText) {
  const known = ` ${foldForSearch(knownText)} `;
  return withoutSentences(
    prose,
    sentence =>
      RECOMMENDS.test(sentence) &&
      (sentence.match(NAME) ?? []).some(
        name => !known.includes(` ${foldForSearch(name)} `),
      ),
  );
}
