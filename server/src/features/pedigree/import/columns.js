import {foldForSearch} from '../../../rules.js';
import {refusal} from './problems.js';

const parentHeadings = (role, words) => {
  const each = forms =>
    words
      .split(', ')
      .map(word => forms.replaceAll('*', word))
      .join();
  return {
    [`${role}Id`]: each('* id, id *, * no, * number, * ueln'),
    [`${role}Name`]: each('* name, *s name, name of *'),
    [role]: words,
  };
};

// Where a file has two headings for one field, the earlier one here wins.
const HEADINGS = {
  id: 'id, horse id, animal id, individual id, ueln, registration number, reg no, studbook number, number, no',
  name: 'name, horse name, registered name, horse, animal, individual, nom, naam',
  ...parentHeadings('sire', 'sire, father, vater, pere, vader'),
  ...parentHeadings('dam', 'dam, mother, mutter, mere, moeder'),
  birthYear: `birth year, year of birth, yob, foaling year, year foaled, year born, born, foaled,
    year, dob, date of birth, birth date, foaling date, geburtsjahr`,
  sex: 'sex, gender, geschlecht, sexe, geslacht',
  breed: 'breed, rasse, ras',
  country: 'country, country of birth, cob, birth country, origin, land, pays',
};

// What `--columns` may call a column that the base does not keep.
const IGNORED = /^(|-|_|skip|ignore|colou?r)$/i;

const squash = heading => foldForSearch(heading).replaceAll(' ', '');

const SPELLINGS = Object.entries(HEADINGS).map(([field, spellings]) => [
  field,
  spellings.split(',').map(squash),
]);

/** The position of each field that these headings name. */
export function findColumns(headings) {
  const squashed = headings.map(squash);
  return Object.fromEntries(
    SPELLINGS.map(([field, spellings]) => [
      field,
      squashed.indexOf(spellings.find(each => squashed.includes(each))),
    ]).filter(([, position]) => position >= 0),
  );
}

/** Which of the three things that every file needs these columns lack. */
export const missingColumns = columns =>
  Object.entries({
    'name or id': ['name', 'id'],
    sire: ['sire', 'sireId', 'sireName'],
    dam: ['dam', 'damId', 'damName'],
  })
    .filter(([, fields]) => !fields.some(field => field in columns))
    .map(([need]) => need);

/** Refuses headings that do not say what the file means. `where` names them in the message. */
export function requireColumns(headings, where) {
  const columns = findColumns(headings);
  const missing = missingColumns(columns);
  if (missing.length > 0) {
    const given = headings.join(', ').slice(0, 200);
    throw refusal(
      `Missing columns: ${missing.join(', ')}. In ${where} there are: ${given}.\n` +
        'Name the columns with --columns, such as --columns name,sire,dam,year,sex, and add --skip-header if the file has a header.',
    );
  }
  const repeated = Object.values(columns).find(
    position =>
      headings.map(squash).lastIndexOf(squash(headings[position])) > position,
  );
  if (repeated !== undefined) {
    throw refusal(
      `Two columns are called "${headings[repeated]}" in ${where}. Rename one.`,
    );
  }
  return columns;
}

/** The headings that `--columns` gives. A misspelt one would silently lose its column. */
export function headingsFromOption(option) {
  const headings = option.split(',').map(heading => heading.trim());
  const unknown = headings.find(
    heading =>
      !IGNORED.test(heading) &&
      Object.keys(findColumns([heading])).length === 0,
  );
  if (unknown) {
    throw refusal(
      `--columns has "${unknown}". Use id, name, sire, dam, year, sex, breed and country, and - for a column to leave out.`,
    );
  }
  return headings;
}
