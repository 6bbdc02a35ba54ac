import {sql} from '../../db/sql.js';
import {jsonFile, pictureFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'profile.json',
    about: 'Your profile, and how you sign in',
    rows: userId => sql`
      select u.*, ${pictureFile('u.avatar_key')} as avatar,
        array(select json_build_object('issuer', issuer, 'subject', subject)
          from identities where user_id = u.id) as sign_ins
      from users u where id = ${userId}`,
    omit: [
      'avatarKey',
      'deleted',
      'searchName',
      'searchWords',
      'searchFacts',
      'searchProfile',
      'regionTerms',
      'bioTerms',
    ],
    pictures: userId => sql`select avatar_key from users where id = ${userId}`,
  }),
];
