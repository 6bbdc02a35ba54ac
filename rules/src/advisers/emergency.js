// Signs are matched in English, as an owner types them.
import {anyOf, isDismissed, isLongAgo, mentionsOf} from './mentions.js';

const CANNOT =
  '(cant|cannot|can not|wont|will not|couldnt|doesnt|unable to|not (been )?able to|refus\\w+ to|struggling to|trouble|difficulty|isnt|not)';

const SIGNS = [
  'emergency|(severe|extreme|terrible|a lot of) pain|agony',
  'coll?ic(k?y|king|ked|s)?',
  'twisted gut',
  '(kick|bit|look|star)\\w* at (\\w+ )?(belly|stomach|tummy|flanks?|sides?)',
  '(keeps?|kept) (rolling|lying down|getting up and down)',
  '(rolling|pawing) and (sweating|pawing|rolling|groaning)',
  '(sweating|lying down) and (rolling|pawing|shaking|trembling|groaning)',
  'thrashing|(is|hes|shes|got) cast|hit by a (car|van|lorry|truck)',
  'not eating (and|or) (not )?drinking',
  '(no|(not|hasnt|havent) (passed|passing|done) (any )?) ?(droppings|manure|poo|urine)',
  `${CANNOT} (stand|get|getting) up`,
  '(cant|cannot|couldnt|unable to|not (been )?able to) (stand(?! (still|being|the|it))|walk|move)',
  `${CANNOT} (breathe|breathing|swallow|swallowing)`,
  `${CANNOT} (bear|bearing|put|putting) (any )?weight(?! on( (over|in|despite|this) |$))`,
  'non weight ?bearing|on three legs',
  '(laboured|labored) breathing|breathing (heavily|hard|fast) at rest|gasping',
  'chok(e|ed|ing)|stuck in (\\w+ )?(throat|gullet|o?esophagus)',
  '(food|feed) (coming )?(out of|from|down) (\\w+ )?(nose|nostrils?)',
  'collaps(e|ed|es|ing)',
  'seizures?|convuls\\w+|stagger(s|ing)|unconscious',
  '(heavy|severe|profuse) bleeding|bleeding (heavily|badly|a lot|profusely)',
  '(is|hes|shes) bleeding|(lot|lots|pool) of blood|blood (coming )?(from|out of)',
  '(wont|not) stop(ped)? bleeding|bleeding (wont|will not) stop|spurting',
  'deep (cut|wound|gash)|puncture\\w*|impaled',
  'nail (stuck )?in (\\w+ ){0,2}(foot|hoof|frog|sole)',
  'broken (\\w+ )?leg|broken? (his|her) leg|leg (is|looks) broken|fractured',
  'eye (injury|wound|ulcer)|(swollen|closed|cloudy|injured) eye',
  'eye is (swollen|closed|shut|cloudy)',
  '(purple|blue|white|pale) gums|gums (are|look) (purple|blue|white|pale)',
  'poison(ed|ing)|snake ?bite',
  '(ate|eaten|eating) (some )?(yew|ragwort|sycamore|acorns|oleander|foxglove)',
  '(broke|broken|got) into the (feed|grain)',
  '(acute|has|have|got|possible|suspected|suspect) laminitis|tying up|heat ?stroke|tetanus signs|lockjaw',
  '(high|raging) (fever|temperature)|(watery|bloody) diarrho?ea',
  // From 39.5 °C or 103 °F. Punctuation has become a space by now.
  '(temp|temperature|fever)( \\w+){0,2} (39 [5-9]|4[0-3]|10[3-9])[cf]?',
  'red bag|retained (placenta|afterbirth)|foal is stuck|only one (leg|foot) (is )?(showing|out)|dystocia',
  `foal (is )?${CANNOT} (suck|nurs|feed|stand)\\w*`,
];

export const EMERGENCY_SIGNS = SIGNS.join('|');

const ANY_SIGN = anyOf([EMERGENCY_SIGNS], 'g');

/** A needless call costs less than a missed one, so a sign in doubt counts. */
export const soundsUrgent = message =>
  mentionsOf(ANY_SIGN, message).some(
    mention => !isDismissed(mention) && !isLongAgo(mention),
  );
