import {turnsForEach} from '../turns.js';

// The pool has ten connections, and a statement that waits for a lock keeps its own.
const afterOwnStatements = turnsForEach(1);
const afterOwnTransactions = turnsForEach(2);

/** `db` as one account uses it: however many its requests, it holds three connections at most. */
export function shareOf(db, holder) {
  const inTurn = method => statement =>
    afterOwnStatements(holder, () => db[method](statement));
  return {
    all: inTurn('all'),
    one: inTurn('one'),
    run: inTurn('run'),
    transaction: work =>
      afterOwnTransactions(holder, () => db.transaction(work)),
  };
}
