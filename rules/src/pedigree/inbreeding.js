// Wright's coefficient, by Colleau's indirect method (2002) taken one sire at a
// time (Sargolzaei et al., 2005). Counting paths doubles with each generation;
// this takes two passes over the ancestors for each sire among them.
import {generationCounter} from './ancestry.js';

const UNKNOWN = 0;

/** Numbers `id` and its ancestors from 1, parents before foals. */
function numberLine(byId, id) {
  const line = new Set([byId.get(id)]);
  for (const entry of line) {
    if (entry) {
      line.add(byId.get(entry.sireId)).add(byId.get(entry.damId));
    }
  }
  line.delete(undefined);

  const generations = generationCounter([...line]);
  const oldestFirst = [...line]
    .map(entry => [generations(entry.id), entry])
    .sort(([a], [b]) => a - b)
    .map(([, entry]) => entry);
  const horses = [{}, ...oldestFirst];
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
 * A deep pedigree takes seconds, so `pause()` is awaited after each sire.
 */
export async function foalInbreedingWith(ancestry, parentId, pause) {
  const byId = new Map();
  ancestry.forEach(entry => byId.set(entry.id, entry));
  await pause?.();
  const {numberOf, sires, dams} = numberLine(byId, parentId);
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
      await pause?.();
    }
  }

  relate(herd, parent, parent);

  // A horse outside the parent's line is related to it by its own parents' mean.
  const outside = new Map();
  function relationshipOf(id) {
    const number = numberOf(id);
    const entry = number === UNKNOWN && byId.get(id);
    if (!entry) {
      return column[number];
    }
    let share = outside.get(id);
    if (share === undefined) {
      share = (relationshipOf(entry.sireId) + relationshipOf(entry.damId)) / 2;
      outside.set(id, share);
    }
    return share;
  }
  return mateId => relationshipOf(mateId) / 2;
}

/** The inbreeding of a foal, born or planned, over every generation in `ancestry`. */
export const inbreedingOf = async (ancestry, {sireId, damId}, pause) =>
  (await foalInbreedingWith(ancestry, sireId, pause))(damId);

/** A zero says nothing while the sire or the dam has no known parent. */
export const isInbreedingKnown = ({inbreeding, sire, dam}) =>
  inbreeding > 0 ||
  [sire, dam].every(side => Boolean(side?.sireId ?? side?.damId));
