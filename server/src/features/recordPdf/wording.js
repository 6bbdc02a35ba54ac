export const capitalised = word => word[0].toUpperCase() + word.slice(1);

export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** Gives a function that writes "4 Jan 2027", which reads the same in every country. */
export function dateIn(timeZone) {
  const {format} = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeZone,
  });
  return date => format(new Date(date));
}
