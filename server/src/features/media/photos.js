// What other features use to hold pictures. The database stores keys; only
// this file knows how they become addresses.
import {z} from 'zod';
import {raw, sql} from '../../db/sql.js';
import {AppError} from '../../errors.js';

const PREFIX = '/media/';
const KEY_IN_URL =
  /\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:\?|$)/;

export const photoSchema = z
  .object({
    url: z
      .string()
      .describe(
        'Relative to the server. Add ?size=card, ?size=tile or ?size=thumb for a smaller picture.',
      ),
    width: z.int(),
    height: z.int(),
    colour: z
      .string()
      .describe('The average colour, to show while the picture loads'),
  })
  .meta({id: 'Photo'});

export const mediaUrl = key => key && PREFIX + key;

export const keyIn = url => KEY_IN_URL.exec(url)?.[1];

/** SQL for the address of the key in `column`; null for null. */
export const mediaUrlOf = column => raw(`('${PREFIX}' || ${column})`);

/** SQL for the Photo of the key in `column`, with `extra` pairs such as `'alt', pp.alt`. */
export const photoJson = (column, extra) =>
  raw(`(
    select json_build_object(
      'url', '${PREFIX}' || m.key, 'width', m.width, 'height', m.height, 'colour', m.colour
      ${extra ? `, ${extra}` : ''})
    from media m where m.key = ${column})`);

/** SQL for the photo of the row `horse`, with its focus point; null for none. */
export const horsePhotoJson = horse =>
  photoJson(
    `${horse}.photo_key`,
    `'focusX', ${horse}.photo_focus_x, 'focusY', ${horse}.photo_focus_y, 'private', ${horse}.private`,
  );

export const findPhoto = async (db, key) =>
  (
    await db.one(
      sql`select ${photoJson('upload.key')} as photo from (select ${key}::uuid as key) upload`,
    )
  ).photo;

const WRONG_UPLOAD = {
  photo:
    'Attach a photo that you uploaded yourself. This one is not yours, is an X-ray or for a record, or has expired.',
  xray: 'Attach a picture that you uploaded as an X-ray.',
  record:
    'Attach a picture that you uploaded for a record. This one is not yours, has another purpose, or has expired.',
};

/**
 * The key of one of the owner's own uploads, now kept for as long as a row
 * refers to it. A null or undefined `url` is returned as it is.
 */
export async function attachPicture(
  db,
  ownerId,
  url,
  {field, purpose = 'photo'},
) {
  if (url === null || url === undefined) {
    return url;
  }
  const key = keyIn(url);
  const isOwn =
    key &&
    (await db.run(sql`
      update media set attached = true
      where key = ${key} and owner_id = ${ownerId} and purpose = ${purpose}`));
  if (!isOwn) {
    throw new AppError('invalid', WRONG_UPLOAD[purpose], {
      code: 'unknown_upload',
      field,
    });
  }
  return key;
}
