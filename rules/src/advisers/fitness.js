// How fit for work a horse is, from the owner's answer and the owner's words.
import {EMERGENCY_SIGNS, soundsUrgent} from './emergency.js';
import {
  anyOf,
  endingWith,
  isDismissed,
  isLongAgo,
  isPresent,
  isRecent,
  mentionsOf,
} from './mentions.js';

/** From best to worst. */
export const FITNESSES = ['sound', 'returning', 'unwell'];

const NOT = '(?:not|isnt|wasnt|doesnt|wont|hasnt|no longer)';
const LIMB =
  '(?:legs?|(?:left|right|near|off) front|fore(?:leg)?s?|hinds?|hind ?legs?|foot|feet|hoof|hooves|tendons?|fetlocks?|hocks?|knees?|pasterns?|joints?)';

// What an owner sees. Unless the words say otherwise, it is so today.
const STATES = [
  'lame|unsound|limp(?:s|ed|ing)?|hobbl\\w+|hopping|(?:barely|hardly) (?:walk|stand)|nodding|tender|footy|footsore|pottery|stumbling',
  'wobbly|ataxic|uncoordinated|staggering|tucked up|out of sorts|on three legs|lying down a lot',
  'sore|swollen|swelling|puffy|in (?:pain|discomfort)|ouchy|blown up|stitches|painful|hurt(?:s|ing)?|injured|bleeding|wounded',
  // "I'll" has lost its apostrophe by now.
  '(?<=(?:is|was|been|s|seems|looks|very|quite|fell|fallen|got|gets|not|or|and) )ill(?! (?:be|have|do|ride|try|start|need|go|take|use|get)\\b)',
  'unwell|sick(?! of)|poorly(?! \\w+(?:ed|ing)\\b)|off colou?r|under the weather|lethargic|listless|feverish',
  'cough(?:s|ed|ing)?|wheez\\w+|scouring|(?:snotty|runny) nose|discharge|(?:a|running a) temperature',
  `off (?:his|her|its|their) (?:food|feed|hay)|(?:${NOT}|stopped) (?:eat|drink)(?:s|ing|en)?(?! up the)`,
  `${NOT} (?:been |seem |look |feel |feeling |quite |fully |yet |completely |100 ){0,2}(?:sound|weight ?bearing|himself|herself|recovered|healed|(?:well|right)(?! (?:\\w+ed|for)\\b))`,
  `(?:hot|warm(?! up)|filled|fat|bad|heat in|favou?r(?:s|ing)|dragging|holding up|pointing) (?:\\w+ ){0,2}${LIMB}`,
  `${LIMB} (?:is|are|feels?|was) (?:\\w+ )?(?:hot|warm|filled)`,
  `(?:off|short|uneven|unlevel) (?:behind|in front|(?:in|at) (?:the )?trot|on (?:\\w+ ){1,2}${LIMB})`,
  'head (?:bob|nod)\\w*|(?:nod|bob)\\w* (?:his|her) head|short strid\\w+|digital pulses?',
  `(?:pulled|tore|torn|strained|sprained|bowed|cut|did|done) (?:a|his|her) (?:\\w+ )?(?:${LIMB}|muscle|ligament|suspensory)`,
  '(?:is|still|hes|shes) on (?:box|stall) rest|on (?:bute|danilon|equioxx|antibiotics|painkillers|steroids)',
  `(?:${NOT}|cant|reluctant to|unwilling to) (?:(?:put|bear) weight on (?:a|one|his|her|the|that|it)|interested in (?:his |her )?(?:food|feed|hay)|move(?! (?:up|off|on|over))|walk out|put\\w* (?:\\w+ ){1,2}down|touch\\w* (?:his|her) (?:food|feed|hay|dinner|breakfast))`,
  '(?:very|really|so) stiff|tied up after|depressed|dull(?! coat)|(?:loose|runny) (?:droppings|manure|poo)|losing weight',
  `(?:cut|lump|kick|heat) (?:on|to|in) (?:\\w+ ){1,3}${LIMB}|(?:bad|nasty|open) cut|(?:got|been) kicked`,
];

// What a vet names. It is as often the reason for time off as today's trouble.
const CONDITIONS = [
  'lameness|injur(?:y|ies)|illness|infection|virus|fever|diarrho?ea|wound|gash|abscess|fracture',
  'laminiti[sc]|founder(?:ed)?|strangles|(?:equine )?(?:flu|influenza)(?! (?:jab|vacc|boost|shot))|pneumonia|cellulitis|ulcers',
  'navicular|colitis|sepsis|asthma|pleurisy|sinusitis|lymphangitis|splints?(?! boots)|tendonitis|tendinitis|(?:bowed|torn|strained|pulled) (?:tendon|ligament|muscle|suspensory)|sprain|stone bruise|bruised sole',
];

const ANY_AILMENT = anyOf([EMERGENCY_SIGNS, ...STATES, ...CONDITIONS], 'g');
const CONDITION = anyOf(CONDITIONS);

const TIME_OFF = anyOf(
  [
    'return(?:s|ing)? to (?:\\w+ )?(?:work|riding|exercise|training)',
    'back (?:in|into|to) (?:\\w+ )?(?:work|exercise|training)',
    '(?:box|stall|field|paddock) rest|rehab\\w*|convalesc\\w+|surgery|operation|lay ?off',
    '(?:time|weeks|months|year|winter) off|out of work',
  ],
  'g',
);

const RECOVERED = anyOf([
  '(?<!not |no |isnt |any )(?:sound|fine|better|well|ok|okay|recovered|healed) (?:now|again|since)',
  'now (?:\\w+ ){0,2}(?:sound|fine|recovered|healed)|(?:is|hes|shes) (?:fully |completely )?sound',
  '(?:has|is|fully|hes|shes) (?:recovered|healed|resolved)|(?:has|is) gone|(?<!not |nt |not been |nt been )(?:cleared|signed (?:him |her )?off)|vet says (?:to |we can |i can )?start',
]);

const PAST = endingWith(
  ['was|were|had|after|following|(?:is|hes|shes) over'],
  '(?!is |has )\\w+',
);
// These tell of a start, and of no end.
const BEGUN = anyOf([
  'went|came (?:in|up|back)|pulled up|started|(?:has|hes|shes|have) (?:had|been)',
]);
const LAST_WEEK = anyOf(['last week']);
// "He was limping when I brought him in" is most likely about today.
const ONE_MOMENT = anyOf(['when (?:i|we)|earlier']);
const NO_LONGER = /\bno (?:longer|more) $|\bany ?more\b/;

function fitnessFrom(mention, answer) {
  const {sign, before, after, later} = mention;
  if (isDismissed(mention)) {
    return [before, after].some(words => NO_LONGER.test(words))
      ? 'returning'
      : 'sound';
  }
  if (isPresent(mention)) {
    return 'unwell';
  }
  if (RECOVERED.test(later) || isLongAgo(mention)) {
    return 'returning';
  }
  if (isRecent(mention) || ONE_MOMENT.test(after)) {
    return 'unwell';
  }
  if (
    !BEGUN.test(before) &&
    (PAST.test(before) || /\bwas(?:nt)?\b/.test(sign))
  ) {
    return 'returning';
  }
  const mayBeOver = CONDITION.test(sign) || LAST_WEEK.test(before + after);
  return mayBeOver && answer === 'returning' ? 'returning' : 'unwell';
}

/** The owner's `answer`, or worse if the message says so. */
export function fitnessOf(message, answer = 'sound') {
  const found = [
    answer,
    soundsUrgent(message) && 'unwell',
    mentionsOf(TIME_OFF, message).some(each => !isDismissed(each)) &&
      'returning',
    ...mentionsOf(ANY_AILMENT, message).map(each => fitnessFrom(each, answer)),
  ];
  return FITNESSES.findLast(fitness => found.includes(fitness));
}
