import {formatDay, i18n} from '../../i18n';

/** "Bracken", "Bracken and Conker" or "Bracken and 3 others". */
export const namesText = ([first, ...rest]) =>
  rest.length === 0
    ? first
    : i18n.t('calendar.names', {first, second: rest[0], count: rest.length});

export const companionsText = companions =>
  namesText(companions.map(({name}) => name));

/** A message, followed by the other horses that it is about. */
export const alsoFor = (message, companions) =>
  companions.length === 0
    ? message
    : `${message} ${i18n.t('calendar.visit.also', {names: companionsText(companions)})}`;

/** A message, followed by the moved dates that the change would replace. */
export function replacing(message, times) {
  const days = [...new Set([...times].sort().map(time => formatDay(time)))];
  return days.length === 0
    ? message
    : `${message} ${i18n.t('calendar.shift.replaces', {count: days.length, days: days.join('; ')})}`;
}
