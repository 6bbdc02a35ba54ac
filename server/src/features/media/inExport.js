import {sql} from '../../db/sql.js';
import {jsonFile, pictureFile} from '../export/parts.js';

// Other photos are listed by the post, horse or profile that holds them.
const uploadsOf = userId => sql`
  media where owner_id = ${userId} and (not attached or purpose <> 'photo')`;

export const inExport = [
  jsonFile({
    name: 'uploads.json',
    about: 'Your X-rays, photos of records, and uploads not used yet',
    rows: userId => sql`
      select ${pictureFile('key')} as file, purpose, created_at from ${uploadsOf(userId)}`,
    by: ['created_at', 'file'],
    pictures: userId => sql`select key from ${uploadsOf(userId)}`,
  }),
];
