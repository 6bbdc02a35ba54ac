const CM_PER_INCH = 2.54;
const INCHES_PER_HAND = 4;

// From a newborn miniature to the tallest Shire on record, with room to spare.
export const HEIGHT_RANGE_CM = {min: 30, max: 230};

const UNITS = {
  hands: /^(hh?|hands?( high)?)$/,
  cm: /^(cms?|centimet(re|er)s?)$/,
  metres: /^(m|met(re|er)s?)$/,
  inches: /^(in|ins|inch|inches|"|”|″)$/,
};

const UNREADABLE = 'Enter a height such as 15.2 hh or 157 cm.';
const NOT_INCHES =
  'A hand is 4 inches, so the digit after the point is 0 to 3: 15.3 is followed by 16.0.';
const OUT_OF_RANGE = `Enter a height from ${HEIGHT_RANGE_CM.min} to ${HEIGHT_RANGE_CM.max} cm, or from 3 to 22.2 hands.`;

// No horse is 15 cm or 15 m tall, so the size of a number mostly gives its unit.
// Between these, a bare one may be a miniature's inches or its centimetres.
const MOST_HANDS = 22;
const MOST_INCHES = 76;

function unitOf(suffix, whole) {
  if (suffix) {
    return Object.keys(UNITS).find(unit => UNITS[unit].test(suffix));
  }
  return whole < 3 ? 'metres' : whole <= MOST_HANDS ? 'hands' : 'cm';
}

/** What else the number could mean, each written so that it reads one way only. */
function readingsOf(number, suffix, unit) {
  const whole = Math.floor(number);
  if (!suffix && whole > MOST_HANDS && whole <= MOST_INCHES) {
    return [`${number} in`, `${number} cm`];
  }
  return unit === 'inches' && whole <= MOST_HANDS
    ? [`${number} hh`, `${Math.round(number * CM_PER_INCH)} cm`]
    : [];
}

/**
 * Reads a height as people type it, and gives `{cm}` or `{error}`. When the
 * unit is in doubt, the error is a question and `choices` are its answers.
 */
export function parseHeight(typed) {
  const [, whole, fraction = '0', suffix] =
    /^(\d{1,4})(?:[.,](\d{1,3}))? ?([^\d]{0,12})$/.exec(
      typed
        .trim()
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(/\.$/, '')
        // "15h2" and the French "1m57" put the unit in place of the point.
        .replace(/^(\d{1,2}) ?(hh?|m) ?(\d{1,2})$/, '$1.$3$2'),
    ) ?? [];
  const unit = whole && unitOf(suffix, Number(whole));
  if (!unit) {
    return {error: UNREADABLE};
  }
  if (unit === 'hands' && !/^[0-3]$/.test(fraction)) {
    return {error: NOT_INCHES};
  }
  const number = Number(`${whole}.${fraction}`);
  const choices = readingsOf(number, suffix, unit).filter(
    reading => parseHeight(reading).cm,
  );
  if (choices.length > 0) {
    return {error: `Do you mean ${choices.join(' or ')}?`, choices};
  }
  const cm = Math.round(
    {
      hands: (whole * INCHES_PER_HAND + Number(fraction)) * CM_PER_INCH,
      cm: number,
      metres: number * 100,
      inches: number * CM_PER_INCH,
    }[unit],
  );
  return cm >= HEIGHT_RANGE_CM.min && cm <= HEIGHT_RANGE_CM.max
    ? {cm}
    : {error: OUT_OF_RANGE};
}

/** "15.2": hands, then inches, to the nearest inch. */
export function formatHands(cm) {
  const inches = Math.round(cm / CM_PER_INCH);
  return `${Math.floor(inches / INCHES_PER_HAND)}.${inches % INCHES_PER_HAND}`;
}

/** "15.2 hh · 157 cm" */
export const formatHeight = cm => `${formatHands(cm)} hh · ${cm} cm`;
