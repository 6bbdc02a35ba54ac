import {sql} from '../../db/sql.js';
import {jsonFile, pictureFile} from '../export/parts.js';
import {ownsHorse} from '../visibility/keepers.js';

export const inExport = [
  jsonFile({
    name: 'horses.json',
    about: 'Your horses, with their private details',
    rows: userId => sql`
      select h.*, ${pictureFile('h.photo_key')} as photo, to_char(h.birth_date, 'YYYY-MM-DD') as date_of_birth,
        (select entry_id from set_aside_entries where horse_id = h.id) as unlinked_pedigree_id
      from horses h where ${ownsHorse(userId, 'h')}`,
    omit: ['photoKey', 'birthDate', 'searchName', 'searchFacts', 'breedTerms'],
    pictures: userId =>
      sql`select photo_key from horses h where ${ownsHorse(userId, 'h')}`,
  }),
];
