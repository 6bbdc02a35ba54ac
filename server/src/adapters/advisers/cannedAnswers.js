// The stand-in's general guidance: the first answer whose pattern is in the question.

/** For a horse that may have the trouble now. */
export const AILMENT_ANSWERS = [
  [
    /mud fever|mud rash|greasy heel|pastern dermatitis/i,
    'Mud fever is a skin infection of wet, muddy legs. Get the horse onto dry ground, clean the legs gently, dry them well and do not pick at the scabs. Call your vet if a leg swells, the horse is lame or a week brings no change.',
  ],
  [
    /laminiti|founder/i,
    'Hot feet, a strong digital pulse or rocking back on the heels can mean laminitis, and need a vet the same day. Take the horse off grass, stand it on deep bedding and do not make it walk. To prevent it, keep the horse slim and ask about testing for insulin dysregulation and PPID.',
  ],
  [
    /\b(lame|limp)/i,
    'For lameness, stop work, pick out the feet, and compare each leg with its pair for heat, swelling and pulse. Call your vet today if it shows in walk or there is a wound near a joint, and in any case if it lasts beyond a day or two.',
  ],
];

/** For a horse that is well. */
export const CARE_ANSWERS = [
  [
    /colic/i,
    'To make colic less likely, feed mostly forage, change feed over two weeks, keep water in reach, and keep up with worm counts and teeth. Rolling, pawing or looking at the flanks needs a vet at once.',
  ],
  [
    /vaccin|booster|\bjabs?\b/i,
    'Every horse needs vaccinating against tetanus, and most against influenza: a primary course, then boosters. Others depend on where you live and on breeding, and competition bodies set their own intervals. Ask your vet to check the dates in the passport.',
  ],
  [
    /\b(de|tape|red|round)?worm|parasite/i,
    'For worms, test before you treat: an egg count every 8 to 12 weeks in the grazing season, and a tapeworm test once or twice a year. Clear droppings from the field twice a week, and agree any treatment with your vet.',
  ],
  [
    /\b(teeth|tooth|dental|dentist|quid)/i,
    'Have the teeth checked yearly, and twice a year in young and old horses. Dropped feed, bad breath, weight loss or fussing with the bit are reasons to book sooner.',
  ],
  [
    /\b(vital signs|(normal|resting|healthy)\b.{0,30}\b(temperature|pulse|heart|breath|respirat))/i,
    'At rest an adult horse has a temperature of about 37.5 to 38.5 °C, a pulse of 28 to 44 and 8 to 16 breaths a minute. Call your vet if any is out of range or you are worried.',
  ],
  [
    /\b((how much|what)\b.{0,30}\b(feed|fed|hay|haylage|forage|eat)\b|diet|nutrition|feeding|(gain|lose|put on) weight|(over|under)weight)/i,
    'Start a diet with forage: about 2% of body weight a day as dry matter, which is 10 kg for a 500 kg horse, and not under 1.5% without your vet’s advice. Add a balancer, salt and fresh water. Keep hard feeds small, make any change over two weeks, and score condition every fortnight. For a thin horse, have teeth, worms and bloods checked before adding feed.',
  ],
];

export const BREEDING_ANSWERS = [
  [
    /\b(due(?! for| to (?!foal))|gestation|give birth|foaling date|when (will|should|does) \w+( \w+)? foal\b|how long\b.{0,30}\b(pregnan|carr|in foal))/i,
    'A mare carries for about 340 days, and 320 to 365 is usual. For her due date, take the day of her last covering a year on, and go back 25 days.',
  ],
  [
    /\b(scan|twins|(tell|know|check|confirm)\b.{0,30}\b(pregnan|in foal))/i,
    'Have her scanned for pregnancy 14 to 16 days after ovulation, while twins can still be dealt with, and again at about 28 days.',
  ],
  [
    /\b((in|into) (season|heat)|o?estrus|cycle|ovulat|(when|best time)\b.{0,30}\b(cover|breed|inseminate)\b)/i,
    'From spring to early autumn a mare comes into season about every 21 days, for five to seven days, and ovulates near the end. Ask your vet for a breeding examination and the swabs that the stud requires.',
  ],
  [
    /inbre|coefficient|linebre/i,
    'The inbreeding coefficient is the chance that both copies of a gene came from the same ancestor. Two horses with one parent in common give a foal 12.5%, and first cousins 6.25%. Gaps in a pedigree make it read low.',
  ],
];

const cannotAnswer = abilities =>
  `I can’t answer that without an AI model. I can ${abilities}.`;

export const CANNOT_ANSWER = {
  coach: cannotAnswer(
    'plan four weeks of training for one of your horses, on the days and at the time you choose',
  ),
  vet: cannotAnswer(
    'give general guidance on feeding, vaccinations, worms, teeth, normal vital signs, lameness, laminitis, mud fever and preventing colic',
  ),
  breeding: cannotAnswer(
    'rank stallions for one of your mares, and explain seasons, pregnancy scans, due dates and inbreeding',
  ),
  pedigree: cannotAnswer(
    'tell you this horse’s parents, its repeated ancestors and its inbreeding',
  ),
};
