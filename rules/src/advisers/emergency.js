// Needless advice to call costs less than a missed emergency, so "no sign of
// colic" counts too. Signs are matched in English, as an owner types them.
const CANNOT =
  '(cant|cannot|can not|wont|will not|unable to|not able to|struggling to|trouble|difficulty|isnt|not)';

const SIGNS = [
  'coll?ic(k?y|king|ked|s)?',
  'twisted gut',
  '(kick|bit|look|star)\\w* at (\\w+ )?(belly|stomach|tummy|flanks?|sides?)',
  '(keeps?|kept) (rolling|lying down|getting up and down)',
  '(rolling|pawing) and (sweating|pawing|rolling|groaning)',
  'sweating and (rolling|pawing|shaking|trembling)',
  'thrashing',
  '(no|(not|hasnt|havent) (passed|passing|done) (any )?) ?(droppings|manure|poo|urine)',
  `${CANNOT} (stand|get|getting) up`,
  '(cant|cannot|unable to) (stand(?! (still|being|the|it))|walk|move)',
  `${CANNOT} (breathe|breathing|swallow|swallowing)`,
  `${CANNOT} (bear|bearing|put|putting) (any )?weight(?! on( (over|in|despite|this) |$))`,
  'non weight ?bearing',
  '(laboured|labored) breathing|gasping',
  'chok(e|ed|ing)',
  '(food|feed) (coming )?(out of|from|down) (\\w+ )?(nose|nostrils?)',
  'collaps(e|ed|es|ing)',
  'seizures?|convuls\\w+|stagger(s|ing)|unconscious',
  '(heavy|severe|profuse) bleeding|bleeding (heavily|badly|a lot)',
  '(wont|not) stop(ped)? bleeding|bleeding (wont|will not) stop|spurting',
  'deep (cut|wound|gash)|puncture\\w*|impaled',
  'nail (stuck )?in (\\w+ ){0,2}(foot|hoof|frog|sole)',
  'broken (\\w+ )?leg|broken? (his|her) leg|leg (is|looks) broken',
  'eye (injury|wound|ulcer)|(swollen|closed|cloudy|injured) eye',
  'eye is (swollen|closed|shut|cloudy)',
  '(purple|blue|white|pale) gums|gums (are|look) (purple|blue|white|pale)',
  'poison(ed|ing)|snake ?bite',
  '(ate|eaten|eating) (some )?(yew|ragwort|sycamore|acorns|oleander|foxglove)',
  '(broke|broken|got) into the (feed|grain)',
  '(acute|has|got) laminitis|tying up|heat ?stroke|tetanus signs|lockjaw',
  '(high|raging) (fever|temperature)|(watery|bloody) diarrho?ea',
  'red bag|retained (placenta|afterbirth)|foal is stuck|dystocia',
  `foal (is )?${CANNOT} (suck|nurs|feed|stand)\\w*`,
];

const ANY_SIGN = new RegExp(`\\b(${SIGNS.join('|')})\\b`);

export const soundsUrgent = message =>
  ANY_SIGN.test(
    message
      .toLowerCase()
      .replace(/['’‘`]/g, '')
      .replace(/[^a-z0-9]+/g, ' ')
      .trim(),
  );
