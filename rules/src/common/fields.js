import {z} from 'zod';

/** Records are numbered; the number travels as a string. */
export const idSchema = z
  .string({error: 'Give an id, as a string.'})
  .regex(/^[1-9]\d{0,17}$/, 'This id does not exist.');

/** An instant from 1900 to 2200, with `Z` or an offset, returned in UTC. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give a date and time such as 2027-03-02T09:00:00Z.',
  })
  .refine(value => value >= '1900' && value < '2200', {
    abort: true,
    error: 'Give a year from 1900 to 2199.',
  })
  .overwrite(value => new Date(value).toISOString());

export const wholeNumber = (min, max) => {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.int({error}).min(min, error).max(max, error);
};

/** One of a fixed set of words, whatever its letter case. */
export const oneOf = (values, error = `Choose one of: ${values.join(', ')}.`) =>
  z.preprocess(
    value => (typeof value === 'string' ? value.trim().toLowerCase() : value),
    z.enum(values, {error}),
  );

/** A picture's address, as `POST /media` returned it. */
export const mediaUrlSchema = z
  .string({error: 'Give the address of an uploaded picture.'})
  .max(500, 'Give the address of an uploaded picture.');
