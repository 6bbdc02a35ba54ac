import {z} from 'zod';
import {raw, sql} from '../db/sql.js';
import {idSchema} from '../rules.js';

export const PAGE_SIZE = 20;

/** A page and one row more. A literal, so that a prepared plan knows how few rows it needs. */
export const PAGE_ROWS = raw(String(PAGE_SIZE + 1));

const START = ['infinity', '0'];

/** The rows past a `(createdAt, id)` cursor, in a list that runs newest first. */
export const olderThan = ([createdAt, id] = START, columns) =>
  sql`(${raw(columns)}) < (${createdAt}::text::timestamptz, ${id}::bigint)`;

const BROKEN_CURSOR = 'This cursor is not one that the server gave out.';

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return undefined;
  }
}

/**
 * A `?cursor=` holding one value for each schema, or undefined on the first
 * page. It holds values, not a row, so it outlives the deletion of that row.
 */
export function cursorOf(...schemas) {
  const values = z.tuple(schemas);
  return z
    .string({error: BROKEN_CURSOR})
    .optional()
    .transform((cursor, context) => {
      const {success, data} = cursor
        ? values.safeParse(decode(cursor))
        : {success: true};
      if (!success) {
        context.addIssue(BROKEN_CURSOR);
      }
      return data;
    });
}

// Wider than the years that a caller may give, which an offset can carry a stored time past.
const storedInstant = z.iso.datetime().regex(/^[12]/);

/** The query of a list ordered by `(createdAt, id)`. */
export const timePageQuery = z.object({
  cursor: cursorOf(storedInstant, idSchema),
});

/** The query of a list ordered by id alone. */
export const idPageQuery = z.object({cursor: cursorOf(idSchema)});

const LARGEST_ID = '9223372036854775807';

/** SQL: the rows past an id cursor, in a list that runs newest first. */
export const idBelow = ([id = LARGEST_ID] = [], column) =>
  sql`${raw(column)} < ${id}`;

export const encodeCursor = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

/** Takes up to `size + 1` rows: the extra one only shows that a next page exists. */
export function toPage(
  rows,
  cursorValues = row => [row.createdAt, row.id],
  size = PAGE_SIZE,
) {
  const items = rows.slice(0, size);
  return {
    items,
    nextCursor:
      rows.length > size ? encodeCursor(cursorValues(items.at(-1))) : null,
  };
}

export const pageOf = item =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});
