// Wright's coefficient, by Colleau's indirect method (2002) taken one sire at a
// time (Sargolzaei et al., 2005). Counting paths doubles with each generation;
// this takes two passes over the ancestors for each sire among them.
import {generationCounter} from './ancestry.js';

const UNKNOWN = 0;

/** Numbers the horses from 1, parents before foals, starting with `id` and its ancestors. */
function numberHorses(ancestry, id) {
  const byId = new Map(ancestry.map(entry => [entry.id, entry]));
  const line = new Set([byId.get(id)]);
  for (const entry of line) {
    if (entry) {
      line.add(byId.get(entry.sireId)).add(byId.get(entry.damId));
    }
  }
  line.delete(undefined);

  const generations = generationCounter(ancestry);
  const oldestFirst = entries =>
    entries
      .map(entry => [generations(entry.id), entry])
      .sort(([a], [b]) => a - b)
      .map(([, entry]) => entry);
  const horses = [
    {},
    ...oldestFirst([...line]),
    ...oldestFirst(ancestry.filter(entry => !line.has(entry))),
  ];
  const numbers = new Map(horses.map((entry, number) => [entry.id, number]));
  const numberOf = horseId => numbers.get(horseId) ?? UNKNOWN;
  return {
    numberOf,
    sires: Int32Array.from(horses, entry => numberOf(entry.sireId)),
    dams: Int32Array.from(horses, entry => numberOf(entry.damId)),
  };
}

/** Fills `column`, up to `last`, with each horse's additive relationship to `subject`. */
function relate({sires, dams, variances, column}, subject, last) {
  column.fill(0, 0, Math.max(subject, last) + 1);
  column[subject] = 1;
  for (let horse = subject; horse > UNKNOWN; horse -= 1) {
    const share = column[horse];
    if (share > 0) {
      column[sires[horse]] += share / 2;
      column[dams[horse]] += share / 2;
      column[horse] = share * variances[horse];
    }
  }
  column[UNKNOWN] = 0;
  for (let horse = 1; horse <= last; horse += 1) {
    column[horse] += (column[sires[horse]] + column[dams[horse]]) / 2;
  }
}

/**
 * Gives `mateId => coefficient`: the inbreeding, from 0 to 1, of a foal that
 * `parentId` would have with that mate. `ancestry` holds the parent, the mates
 * and all their ancestors. Each further mate costs next to nothing.
 */
export function foalInbreedingWith(ancestry, parentId) {
  const {numberOf, sires, dams} = numberHorses(ancestry, parentId);
  const parent = numberOf(parentId);
  const variances = new Float64Array(sires.length);
  const column = new Float64Array(sires.length);
  const herd = {sires, dams, variances, column};

  const foalsBySire = Array.from({length: parent + 1}, () => []);
  for (let horse = 1; horse < parent; horse += 1) {
    foalsBySire[sires[horse]].push(horse);
  }

  // With -1 for an unknown parent, one formula gives every horse's variance.
  const coefficients = new Float64Array(parent + 1);
  coefficients[UNKNOWN] = -1;
  for (let horse = 1; horse <= parent; horse += 1) {
    variances[horse] =
      0.5 - (coefficients[sires[horse]] + coefficients[dams[horse]]) / 4;
    const foals = foalsBySire[horse];
    if (foals.length > 0) {
      const lastMate = foals.reduce(
        (last, foal) => Math.max(last, dams[foal]),
        0,
      );
      relate(herd, horse, lastMate);
      for (const foal of foals) {
        coefficients[foal] = column[dams[foal]] / 2;
      }
    }
  }

  relate(herd, parent, sires.length - 1);
  return mateId => column[numberOf(mateId)] / 2;
}

/** The inbreeding of a foal, born or planned, over every generation in `ancestry`. */
export const inbreedingOf = (ancestry, {sireId, damId}) =>
  foalInbreedingWith(ancestry, sireId)(damId);
