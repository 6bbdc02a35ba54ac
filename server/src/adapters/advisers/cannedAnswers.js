// The stand-in's general guidance: the first answer whose pattern is in the question.

export const VET_ANSWERS = [
  [
    /colic/i,
    'While you wait for the vet, take away food, move the horse somewhere it cannot hurt itself, and give no medicine unless told to. Note its heart rate, its last droppings and any change of feed.',
  ],
  [
    /laminitis|founder/i,
    'Hot feet, a strong digital pulse or rocking back on the heels need a vet the same day. Take the horse off grass, stand it on deep bedding and do not make it walk. Ask about testing for insulin dysregulation and PPID.',
  ],
  [
    /\b(lame|limp|swollen|swelling|abscess)/i,
    'Stop work, pick out the feet, and compare each leg with its pair for heat, swelling and pulse. Call your vet today if it shows in walk or there is a wound near a joint, and in any case if it lasts beyond a day or two.',
  ],
  [
    /\b(feed|fed\b|hay|diet|nutri|weight|forage|supplement|eat)/i,
    'Start with forage: about 2% of body weight a day as dry matter, which is 10 kg for a 500 kg horse, and not under 1.5% without your vet’s advice. Add a balancer, salt and fresh water. Keep hard feeds small, make any change over two weeks, and score condition every fortnight. For a thin horse, have teeth, worms and bloods checked before adding feed.',
  ],
  [
    /vaccin|booster|tetanus|\bflu\b|influenza/i,
    'Every horse needs cover for tetanus, and most for influenza: a primary course, then boosters. Others depend on where you live and on breeding, and competition bodies set their own intervals. Ask your vet to check the dates in the passport.',
  ],
  [
    /worm|parasite/i,
    'Test before you treat: a worm egg count every 8 to 12 weeks in the grazing season, and a tapeworm test once or twice a year. Clear droppings from the field twice a week, and agree any treatment with your vet.',
  ],
  [
    /\b(teeth|tooth|dent|quid)/i,
    'Have the teeth checked yearly, and twice a year in young and old horses. Dropped feed, bad breath, weight loss or fussing with the bit are reasons to book sooner.',
  ],
  [
    /^/,
    'At rest an adult horse has a temperature of about 37.5 to 38.5 °C, a pulse of 28 to 44 and 8 to 16 breaths a minute. Note these, with appetite, drinking and droppings, and when the change began. Call your vet if any is out of range or you are worried.',
  ],
];

export const BREEDING_ANSWERS = [
  [
    /pregnan|gestation|in foal|foaling/i,
    'A mare carries for about 340 days, and 320 to 365 is usual. Have her scanned 14 to 16 days after ovulation, while twins can still be dealt with, and again at about 28 days.',
  ],
  [
    /season|o?estrus|\bheat\b|cycle|\bwhen\b/i,
    'From spring to early autumn a mare comes into season about every 21 days, for five to seven days, and ovulates near the end. Ask your vet for a breeding examination and the swabs that the stud requires.',
  ],
  [
    /inbre|coefficient|linebre/i,
    'The inbreeding coefficient is the chance that both copies of a gene came from the same ancestor. Two horses with one parent in common give a foal 12.5%, and first cousins 6.25%. Gaps in a pedigree make it read low.',
  ],
];
