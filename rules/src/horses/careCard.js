import {z} from 'zod';
import {TEXT_LIMITS, line, requiredLine, text} from '../common/text.js';

export const CARE_CARD_LIMITS = {text: 2000, contacts: 6, role: 40, phone: 30};

/** Its free texts, the most urgent first. */
export const CARE_TOPICS = ['warnings', 'medication', 'feed'];

/** What a phone dials for a number as it is written: "+44 (0)1632 960123" has no 0. */
export const diallable = phone =>
  phone.replace(/^(\(?\+[^(]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

const PHONE_RULE = 'Enter a phone number, such as +44 1632 960123.';

const phoneSchema = requiredLine(CARE_CARD_LIMITS.phone, PHONE_RULE).refine(
  phone =>
    /^[\d\s()+./\u2010-\u2015-]*$/.test(phone) &&
    /^\+?\d{3,17}$/.test(diallable(phone)),
  PHONE_RULE,
);

const orEmpty = schema => schema.nullish().transform(value => value ?? '');

export const careContactSchema = z.object(
  {
    role: orEmpty(line(CARE_CARD_LIMITS.role)),
    name: requiredLine(TEXT_LIMITS.name, 'Enter a name.'),
    phone: phoneSchema,
  },
  {error: 'Give a contact as its role, name and phone.'},
);

const topic = orEmpty(text(CARE_CARD_LIMITS.text));

export const careCardSchema = z.object({
  feed: topic,
  medication: topic,
  warnings: topic.describe('Allergies and warnings'),
  contacts: z
    .array(careContactSchema, {error: 'Give a list of contacts.'})
    .max(
      CARE_CARD_LIMITS.contacts,
      `A care card holds ${CARE_CARD_LIMITS.contacts} contacts.`,
    )
    .default([]),
});

export const BLANK_CARE_CARD = {
  feed: '',
  medication: '',
  warnings: '',
  contacts: [],
};

export const hasCareText = card => CARE_TOPICS.some(name => card[name]);

export const isBlankCareCard = card =>
  !hasCareText(card) && card.contacts.length === 0;

const contactKey = ({role, name, phone}) => JSON.stringify([role, name, phone]);

const isAmong = (contacts, contact) =>
  contacts.some(each => contactKey(each) === contactKey(contact));

// Nobody but the owner can say which of two doses holds, so both stay whole.
function mergeText(base, mine, theirs) {
  if (mine === base || mine === theirs) {
    return theirs;
  }
  return theirs === base ? mine : [theirs, mine].filter(Boolean).join('\n\n');
}

/** Two edits of the card `base` as one, with all that either wrote. It may be over the limits. */
export const mergeCareCards = (base, mine, theirs) => ({
  ...Object.fromEntries(
    CARE_TOPICS.map(name => [
      name,
      mergeText(base[name], mine[name], theirs[name]),
    ]),
  ),
  contacts: [
    ...theirs.contacts.filter(
      each => isAmong(mine.contacts, each) || !isAmong(base.contacts, each),
    ),
    ...mine.contacts.filter(
      each => !isAmong([...base.contacts, ...theirs.contacts], each),
    ),
  ],
});
