import {formatDateWith} from '../../i18n';

// The first of January 2024 was a Monday, and no clocks changed that week.
const dateOf = (weekday, ...time) => new Date(2024, 0, weekday, ...time);

export const weekdayName = (weekday, length = 'short') =>
  formatDateWith(dateOf(weekday), {weekday: length});

/** A date at a time such as "17:30". */
export const dateAt = time => dateOf(1, ...time.split(':').map(Number));

export const clockTimeOf = date =>
  [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
