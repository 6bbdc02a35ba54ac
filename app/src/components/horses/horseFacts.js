import {
  ageInMonths,
  formatHeight,
  horseAge,
  relationTerm,
  sexTerm,
} from '@equestrian/rules';
import {i18n} from '../../i18n';

export const joinFacts = facts => facts.filter(Boolean).join(' · ');

function ageFact(horse) {
  const {birthYear, status} = horse;
  if (!birthYear) {
    return null;
  }
  // The year of death is not recorded, and a dead horse grows no older.
  if (status === 'deceased') {
    return i18n.t('horses.facts.born', {year: birthYear});
  }
  const months = ageInMonths(horse);
  const count = months ?? horseAge(birthYear);
  const unit = months === null ? 'age' : 'months';
  return i18n.t(`horses.facts.${count ? unit : 'foal'}`, {count});
}

/** "Arabian · Gelding · 17 yrs", with `height` added or `breed` left out on request. */
export const horseFacts = (horse, {breed = true, height = false} = {}) =>
  joinFacts([
    breed && horse.breed,
    i18n.t(`horses.sex.${sexTerm(horse)}`),
    ageFact(horse),
    height && horse.heightCm && formatHeight(horse.heightCm),
  ]);

/** "Sold", "Private · Retired"; null for a public horse in work. */
export const statusWord = ({status, private: isPrivate}) =>
  joinFacts([
    isPrivate && i18n.t('horses.privacy.private'),
    status !== 'active' && i18n.t(`horses.status.${status}`),
  ]) || null;

/** "Dun Connemara cross mare" */
export function horseDescription(horse) {
  const term = sexTerm(horse);
  const kind = [horse.colour, horse.breed].filter(Boolean).join(' ');
  return kind
    ? i18n.t(`horses.described.${term}`, {kind})
    : i18n.t(`horses.sex.${term}`);
}

/** "Half-brother", "By the same sire". */
export const relationWord = relative =>
  i18n.t(`horses.family.terms.${relationTerm(relative)}`);
