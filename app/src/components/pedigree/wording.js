import {i18n} from '../../i18n';
import {joinFacts} from '../horses/horseFacts';

/** "Sire", "Sire’s dam", "Damsire", "Dam’s dam’s sire". */
export function placeName(path) {
  if (path.length <= 2) {
    return i18n.t(`pedigree.place.${path.join('_')}`);
  }
  return i18n.t(`pedigree.place.${path.at(-1)}Of`, {
    foal: placeName(path.slice(0, -1)),
  });
}

/** "Irish Sport Horse · 2006 · IRL" */
export const entryFacts = ({breed, birthYear, country}) =>
  joinFacts([breed, birthYear, country]);

/** The key for "by A out of B", or for the half of it that is known. */
export const breedingKey = (sire, dam) =>
  (sire || dam) &&
  `pedigree.breeding.${sire && dam ? 'both' : sire ? 'sire' : 'dam'}`;

export function breedingLine(sire, dam) {
  const key = breedingKey(sire, dam);
  return key ? i18n.t(key, {sire, dam}) : null;
}

/** A name that stands alone, and so must say if its horse is made up. */
export const entryName = entry =>
  entry?.generated
    ? i18n.t('pedigree.generated.name', {name: entry.name})
    : entry?.name;

export const horseBreeding = ({sire, dam}) =>
  breedingLine(entryName(sire), entryName(dam));

export function sourceName({generated, source, horseId, editable}) {
  if (generated) {
    return i18n.t('pedigree.source.generated');
  }
  if (source === 'base') {
    return i18n.t('pedigree.source.base');
  }
  const kind = horseId ? 'Horse' : 'Entry';
  return i18n.t(`pedigree.source.${editable ? 'own' : 'other'}${kind}`);
}

/** All that a slot of the tree says, for a screen reader. */
export const slotLabel = ({path, entry, count, fillable}) =>
  [
    `${placeName(path)}: ${entryName(entry) ?? i18n.t('pedigree.unknown')}`,
    entry && entryFacts(entry),
    count && i18n.t('pedigree.repeats.times', {count}),
    fillable && i18n.t('common.add'),
  ]
    .filter(Boolean)
    .join(', ');
