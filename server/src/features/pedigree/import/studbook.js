// Lays a file's records over what its studbook already holds, and links them.
// A horse is `{key, name, sex, breed, birthYear, country, sire, dam}`, with the
// `row` that the file gives it and the entry that is `stored` for it, if any.
import {PARENT_ROLES, isBornBefore, suitsRole} from '../../../rules.js';
import {groupByKey, keyOf} from './cells.js';

const SEX_OF_ROLE = {sire: 'stallion', dam: 'mare'};

const horseFrom = (key, stored) => ({
  key,
  stored,
  row: null,
  id: stored?.id ?? null,
  name: stored?.name ?? null,
  sex: stored?.sex ?? null,
  breed: stored?.breed ?? null,
  birthYear: stored?.birthYear ?? null,
  country: stored?.country ?? null,
  sire: null,
  dam: null,
  generations: null,
});

function storedHorses(entries) {
  const byId = new Map(
    entries.map(entry => [entry.id, horseFrom(entry.key, entry)]),
  );
  for (const horse of byId.values()) {
    horse.sire = byId.get(horse.stored.sireId) ?? null;
    horse.dam = byId.get(horse.stored.damId) ?? null;
  }
  return new Map([...byId.values()].map(horse => [horse.key, horse]));
}

/** Sex comes from being a parent when the file gives none. */
function inferSexes(horses, records) {
  for (const horse of horses.values()) {
    for (const role of PARENT_ROLES) {
      const parent = horse[role];
      // What an earlier import inferred gives way to this file.
      const isOpen =
        parent &&
        (!parent.sex ||
          (parent.row &&
            !records.get(parent.key).sex &&
            !suitsRole(parent.sex, role)));
      if (isOpen) {
        parent.sex = SEX_OF_ROLE[role];
      }
    }
  }
}

/**
 * Gives every horse of the studbook once this file is applied, and the `absent`
 * parents: ids that have neither a row nor a name, which stay unknown.
 */
export function linkStudbook({records, columns, entries, breed}, problems) {
  const horses = storedHorses(entries);
  const absent = new Set();

  function horseFor(key, name) {
    if (!horses.has(key)) {
      horses.set(
        key,
        Object.assign(horseFrom(key), {name, breed: breed ?? null}),
      );
    }
    return horses.get(key);
  }

  for (const [key, record] of records) {
    const horse = horseFor(key, record.id);
    horse.row = record.row;
    horse.name = record.name ?? horse.name;
    horse.sex = record.sex ?? horse.sex;
    // A column that the file lacks leaves the stored value alone.
    for (const field of ['breed', 'birthYear', 'country']) {
      horse[field] = field in columns ? record[field] : horse[field];
    }
    horse.breed ??= breed ?? null;
  }

  let namesakes;
  const rowsCalled = name =>
    (namesakes ??= groupByKey(horses.values(), 'name')).get(keyOf(name));

  function parentNamed(name, role, foal) {
    if (!('id' in columns)) {
      return horseFor(keyOf(name), name);
    }
    const named = rowsCalled(name) ?? [horseFor(`name:${keyOf(name)}`, name)];
    const fitting = named.filter(
      parent =>
        parent !== foal &&
        suitsRole(parent.sex, role) &&
        isBornBefore(parent, foal),
    );
    if (fitting.length > 1) {
      problems.add(
        [foal.row, ...fitting.map(({row}) => row)],
        `the ${role} of ${foal.name} could be any of ${fitting.length} horses called ${name}. Give the ${role} by id.`,
      );
    }
    return fitting[0] ?? named[0];
  }

  function parentWithId(id, name) {
    if (horses.has(keyOf(id)) || name || !('name' in columns)) {
      return horseFor(keyOf(id), name ?? id);
    }
    absent.add(id);
    return null;
  }

  /** A column called just "sire" may hold ids, names or both. */
  function holdsIds(role) {
    let lead = 0;
    for (const {[role]: parent} of records.values()) {
      if (parent) {
        const isId =
          horses.has(keyOf(parent)) ||
          (/\d/.test(parent) && !rowsCalled(parent));
        lead += isId ? 1 : -1;
      }
    }
    return lead >= 0;
  }

  for (const role of PARENT_ROLES) {
    const mayBeId = 'id' in columns && !(`${role}Id` in columns);
    const mostAreIds = mayBeId && (!('name' in columns) || holdsIds(role));
    for (const [key, record] of records) {
      const foal = horses.get(key);
      const given = record[role];
      const isId =
        given &&
        mayBeId &&
        (horses.has(keyOf(given))
          ? mostAreIds || !rowsCalled(given)
          : mostAreIds && !rowsCalled(given));
      const id = record[`${role}Id`] ?? (isId ? given : null);
      const name = record[`${role}Name`] ?? (isId ? null : given);
      foal[role] = id
        ? parentWithId(id, name)
        : name
          ? parentNamed(name, role, foal)
          : null;
    }
  }

  inferSexes(horses, records);
  return {horses: [...horses.values()], absent: [...absent]};
}
