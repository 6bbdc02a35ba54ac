import {createHash} from 'node:crypto';
import {invalid} from '../errors.js';

// For a problem that its schema has no words for: zod's own are for programmers.
const plainMessage = ({path}) =>
  path?.length
    ? 'This value is missing or not valid.'
    : 'Send the body as a JSON object.';

/** What `schema` makes of a caller's input, or a 400 for its first problem. */
export function parse(schema, input) {
  const {data, error} = schema.safeParse(input, {error: plainMessage});
  if (error) {
    const [{path, message}] = error.issues;
    throw invalid(path[0], message, {
      path: path.length > 1 ? path.join('.') : undefined,
    });
  }
  return data;
}

export const notJson = () =>
  invalid(undefined, 'The request body is not valid JSON.');

/** What tells one parsed body from another. */
export const hashOfBody = body =>
  createHash('sha256').update(JSON.stringify(body)).digest('base64');
