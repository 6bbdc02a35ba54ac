import {
  MAX_GENERATIONS,
  PARENT_ROLES,
  parentProblem,
  tooManyGenerations,
} from '../../../rules.js';

const ON_PATH = -2;
const MAX_NAMES_IN_CYCLE = 12;

function reportCycle(cycle, problems) {
  const names = cycle.slice(0, MAX_NAMES_IN_CYCLE).map(({name}) => name);
  const line = [
    ...names,
    ...(cycle.length > names.length ? ['…'] : []),
    names[0],
  ];
  problems.add(
    cycle.map(({row}) => row),
    `a cycle makes ${names[0]} its own ancestor: ${line.join(' → ')}.`,
  );
}

// With its own stack, since a faulty file can chain all its rows.
function countGenerations(start, problems) {
  const path = [start];
  start.generations = ON_PATH;
  while (path.length > 0) {
    const horse = path.at(-1);
    const parents = [horse.sire, horse.dam].filter(Boolean);
    const next = parents.find(({generations}) => generations === null);
    if (next) {
      next.generations = ON_PATH;
      path.push(next);
      continue;
    }
    const ancestor = parents.find(({generations}) => generations === ON_PATH);
    if (ancestor) {
      reportCycle(path.slice(path.lastIndexOf(ancestor)), problems);
    }
    horse.generations =
      1 + Math.max(-1, ...parents.map(({generations}) => generations));
    if (horse.generations === MAX_GENERATIONS + 1) {
      problems.add([horse.row], tooManyGenerations(horse.name));
    }
    path.pop();
  }
}

/** Reports cycles and impossible parents, and notes the `generations` behind each horse. */
export function checkStudbook(horses, problems) {
  for (const horse of horses) {
    if (horse.generations === null) {
      countGenerations(horse, problems);
    }
  }
  for (const horse of horses) {
    for (const role of PARENT_ROLES) {
      const problem = horse[role] && parentProblem(role, horse[role], horse);
      if (problem) {
        problems.add([horse.row, horse[role].row], problem.message);
      }
    }
  }
}
