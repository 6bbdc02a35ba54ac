// A request that waits for a lock keeps its connection, so these wait before they take one.
import {setTimeout} from 'node:timers/promises';
import pLimit from 'p-limit';
import {turnsForEach} from '../../turns.js';
import {LINK_FACTS} from './entries.js';

// The embedded database holds Node up while it checks a long line, so others
// are given this share of that time before the next check.
const REST = 0.25;

const afterOwnReads = turnsForEach(1);
const afterOwnWrites = turnsForEach(1);
const oneAtATime = pLimit(1);

const inParentageTurn = work =>
  new Promise((resolve, reject) => {
    oneAtATime(async () => {
      const start = performance.now();
      await work().then(resolve, reject);
      await setTimeout((performance.now() - start) * REST);
    });
  });

/** The `inTurn` of a route that writes horses or entries, given when it may take `lockParentage`. */
const writing =
  mayChangeParentage =>
  ({viewer, body}, work) =>
    afterOwnWrites(viewer.id, () =>
      mayChangeParentage(body) ? inParentageTurn(work) : work(),
    );

export const inTurnToAdd = writing(
  ({sireId, damId, pedigreeId}) => sireId || damId || pedigreeId,
);

export const inTurnToEdit = writing(body =>
  [...LINK_FACTS, 'pedigreeId'].some(field => field in body),
);

export const inTurnToDelete = writing(() => true);

export const inTurnToHandOver = inTurnToDelete;

export const inTurnToRead = ({viewer}, work) => afterOwnReads(viewer.id, work);
