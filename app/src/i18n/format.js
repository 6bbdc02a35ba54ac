import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {uses24HourClock} from 'react-native-localize';
import {i18n, locale} from './i18n';

const MINUTE_MS = 60_000;

// Building a formatter crosses into the platform, too slowly for a list row.
const formatters = new Map();

function formatter(kind, options) {
  const key = kind + JSON.stringify(options);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl[kind](locale, options));
  }
  return formatters.get(key);
}

/** Formats a Date, timestamp or ISO string with `Intl.DateTimeFormat` options. */
export const formatDateWith = (date, options) =>
  formatter('DateTimeFormat', options).format(new Date(date));

const yearUnlessCurrent = date =>
  new Date(date).getFullYear() === new Date().getFullYear()
    ? undefined
    : 'numeric';

/** "09:00" or "9:00 AM", as the phone's clock is set. */
export const formatTime = (date, timeZone) =>
  formatDateWith(date, {
    ...(uses24HourClock()
      ? {hour: '2-digit', hourCycle: 'h23'}
      : {hour: 'numeric', hourCycle: 'h12'}),
    minute: '2-digit',
    timeZone,
  });

/** "10 June 2027" */
export const formatDate = (date, timeZone) =>
  formatDateWith(date, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone,
  });

/** "Thu 10 June", with the year when it is not this one. */
export const formatDay = (date, timeZone) =>
  formatDateWith(date, {
    weekday: 'short',
    day: 'numeric',
    month: 'long',
    year: yearUnlessCurrent(date),
    timeZone,
  });

/** "Thu 10 June, 09:00" */
export const formatDayAndTime = (date, timeZone) =>
  i18n.t('common.time.dayAndTime', {
    day: formatDay(date, timeZone),
    time: formatTime(date, timeZone),
  });

/** "Thu, 10 Jun 2027, 09:00": one style for a list that runs over years. */
export const formatDateAndTime = date =>
  i18n.t('common.time.dayAndTime', {
    day: formatDateWith(date, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    time: formatTime(date),
  });

/** "09:00–10:00", or "22:00 until Fri 11 June, 06:00" when it ends on another day. */
export function formatHours({startAt, durationMin}) {
  const endAt = new Date(startAt).getTime() + durationMin * MINUTE_MS;
  const start = formatTime(startAt);
  return differenceInCalendarDays(endAt, startAt) === 0
    ? i18n.t('common.time.between', {start, end: formatTime(endAt)})
    : i18n.t('common.time.untilLaterDay', {
        start,
        end: formatDayAndTime(endAt),
      });
}

/** "June 2027" */
export const formatMonth = date =>
  formatDateWith(date, {month: 'long', year: 'numeric'});

/** "Just now", "5 min", "2 h", "Yesterday", "3 days", then "10 Jun". */
export function formatAgo(date, now = Date.now()) {
  const minutes = Math.floor((now - new Date(date)) / MINUTE_MS);
  if (minutes < 1) {
    return i18n.t('common.time.now');
  }
  if (minutes < 60) {
    return i18n.t('common.time.minutes', {count: minutes});
  }
  const days = differenceInCalendarDays(now, date);
  if (minutes < 24 * 60 || days === 0) {
    return i18n.t('common.time.hours', {count: Math.floor(minutes / 60)});
  }
  if (days === 1) {
    return i18n.t('common.time.yesterday');
  }
  if (days < 7) {
    return i18n.t('common.time.days', {count: days});
  }
  return formatDateWith(date, {
    day: 'numeric',
    month: 'short',
    year: yearUnlessCurrent(date),
  });
}

/** Formats a number with `Intl.NumberFormat` options. */
export const formatNumber = (number, options = {}) =>
  formatter('NumberFormat', options).format(number);

/** "1,204", then "12.4k" and "1.2m". iOS has no compact notation of its own. */
export function formatCount(count) {
  if (count < 10_000) {
    return formatNumber(count);
  }
  const [unit, size] = count < 1e6 ? ['thousands', 1e3] : ['millions', 1e6];
  const value = formatNumber(Math.floor(count / (size / 10)) / 10);
  return i18n.t(`common.count.${unit}`, {value});
}
