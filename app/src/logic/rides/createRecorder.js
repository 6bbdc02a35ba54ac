import pLimit from 'p-limit';
import {
  MAX_RIDE_POINTS,
  NO_PROGRESS,
  OUTLINE_POINTS,
  TRACE_POINTS,
  addStep,
  encodeTrace,
  isAccurate,
  isHaltJitter,
  measureRide,
  sampleTrace,
} from '@equestrian/rules';
import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {readPoints, removePoints, storePoints} from './storedPoints.js';

const RIDE_KEY = 'ride-in-progress';
const TICK_MS = 1000;
// The most time on the clock that a killed app loses; it loses no points.
const CLOCK_STORED_EVERY_MS = 5000;
// After this long a fix no longer says where the phone is, or how fast it goes.
const FIX_LIFE_MS = 10000;
// A refusal this soon is the answer to the system's question, not a lost ride.
const PROMPT_MS = 60000;

// Less growth than this moves the end of the drawn route by about a pixel.
const REDRAW_GROWTH = 1 / 300;

const NOT_DRAWN = {count: 0, lines: []};
const IDLE = {
  status: 'idle',
  elapsedMs: 0,
  totals: NO_PROGRESS,
  pointCount: 0,
  speed: 0,
  hasFix: false,
  problem: null,
  horseId: undefined,
};

/**
 * Records one account's ride, and keeps it on the phone as it goes. In `state`,
 * `status` is 'loading', 'idle', 'recording' or 'paused', and `problem` is
 * 'denied', 'switchedOff', 'foregroundOnly', 'storage' or 'full'. `horseId` is
 * undefined until a horse, or none, is chosen.
 */
export function createRecorder({storage, location}) {
  const state = createStore(() => ({...IDLE, status: 'loading'}));
  const {getState, setState} = state;
  const inTurn = pLimit(1);
  let ride = null;
  let points = [];
  let storedCount = 0;
  let storedRide = null;
  let drawn = NOT_DRAWN;
  // While recording: when it began, its latest fix, and how to end it.
  let run = null;

  const store = () =>
    inTurn(async () => {
      if (!ride) {
        return;
      }
      const [current, count] = [ride, points.length];
      if (count > storedCount) {
        await storePoints(storage, current.id, points, storedCount);
        storedCount = count;
      }
      const isRecent =
        run &&
        storedRide?.segment === current.segment &&
        current.elapsedMs - storedRide.elapsedMs < CLOCK_STORED_EVERY_MS;
      if (!isRecent) {
        await storage.kept.set(RIDE_KEY, {
          ...current,
          horseId: getState().horseId,
        });
        storedRide = current;
      }
    });

  const solve = problem =>
    getState().problem === problem && setState({problem: null});

  // What fails to be stored stays in memory, and goes with the next write.
  const checkpoint = () =>
    store().then(
      () => solve('storage'),
      () => setState({problem: 'storage'}),
    );

  // Time comes from the clock, since timers may stop in the background.
  function tick() {
    const now = Date.now();
    const elapsedMs = ride.elapsedMs + Math.max(0, now - run.tickedAt);
    run.tickedAt = now;
    ride = {
      ...ride,
      elapsedMs,
      endedAt: Math.max(now, ride.startedAt + elapsedMs),
    };
    const hasFix = now - run.fixedAt < FIX_LIFE_MS;
    setState({elapsedMs, hasFix, ...(!hasFix && {speed: 0})});
    return checkpoint();
  }

  function keep(point) {
    const last = points.at(-1);
    if (isHaltJitter(last, point)) {
      if (point.t - last.t > FIX_LIFE_MS) {
        setState({speed: 0});
      }
      return;
    }
    const step = addStep(NO_PROGRESS, last, point);
    points.push(point);
    setState(({totals}) => ({
      totals: addStep(totals, last, point),
      pointCount: points.length,
      speed: point.speed || (step.movingSec && step.distanceM / step.movingSec),
    }));
  }

  function onFix(fix) {
    // A watch may open with positions from before it. Later, an old time only
    // means that the phone's clock is ahead of the satellites'.
    const isOpening = run.isNew || Date.now() - run.startedAt < FIX_LIFE_MS;
    const isLeftOver = isOpening && fix.t < run.startedAt;
    run.isNew = false;
    if (isLeftOver || !isAccurate(fix) || fix.t < points.at(-1)?.t) {
      return;
    }
    if (points.length === MAX_RIDE_POINTS) {
      pause();
      setState({problem: 'full'});
      return;
    }
    run.fixedAt = Date.now();
    keep({...fix, segment: ride.segment});
    return tick();
  }

  async function onDenied() {
    await pause();
    if (ride?.segment === 0 && !points.length && ride.elapsedMs < PROMPT_MS) {
      await discard();
    }
    setState({problem: 'denied'});
  }

  /** Starts a ride, or resumes the paused one in a new segment. */
  async function start() {
    const allowed = await location.requestLocation();
    if (!allowed) {
      setState({problem: 'denied'});
    }
    if (!allowed || !['idle', 'paused'].includes(getState().status)) {
      return;
    }
    const now = Date.now();
    ride = ride
      ? {...ride, segment: ride.segment + 1}
      : {id: uuid(), startedAt: now, elapsedMs: 0, segment: 0};
    run = {startedAt: now, tickedAt: now, fixedAt: -Infinity, isNew: true};
    setState({status: 'recording', problem: null});
    tick();
    run.timer = setInterval(tick, TICK_MS);
    run.unwatch = location.watchLocation({
      onFix,
      onDenied,
      onSwitched: on =>
        on ? solve('switchedOff') : setState({problem: 'switchedOff'}),
      onForegroundOnly: () => setState({problem: 'foregroundOnly'}),
    });
  }

  async function pause() {
    if (run) {
      const stored = tick();
      clearInterval(run.timer);
      run.unwatch();
      run = null;
      setState({status: 'paused', speed: 0});
      await stored;
    }
  }

  const forget = () =>
    inTurn(async () => {
      await storage.kept.remove(RIDE_KEY);
      ride = null;
      points = [];
      storedCount = 0;
      storedRide = null;
      drawn = NOT_DRAWN;
      setState(IDLE);
    });

  async function discard() {
    const {id} = ride;
    await pause();
    await forget();
    await removePoints(storage, id);
  }

  /** Hands the ride to the outbox, which then owns its stored points. */
  async function save(outbox, horse) {
    await pause();
    await store();
    const summary = {
      horseId: horse?.id ?? null,
      horseName: horse?.name ?? null,
      startedAt: new Date(ride.startedAt).toISOString(),
      endedAt: new Date(ride.endedAt).toISOString(),
      durationSec: Math.floor(ride.elapsedMs / 1000),
      ...getState().totals,
      outline: encodeTrace(sampleTrace(points, OUTLINE_POINTS)),
    };
    await outbox.add('ride', summary, ride.id);
    await forget();
  }

  async function restore(outbox) {
    const stored = await storage.kept.get(RIDE_KEY);
    const queued = outbox.state.getState().items;
    if (!stored || queued.some(item => item.id === stored.id)) {
      return forget();
    }
    points = await readPoints(storage, stored.id);
    storedCount = points.length;
    ride = stored;
    setState({
      status: 'paused',
      elapsedMs: ride.elapsedMs,
      totals: measureRide(points),
      pointCount: points.length,
      horseId: ride.horseId,
    });
  }

  /** The route's lines: the same ones until it has visibly grown. */
  function trace() {
    const unseen = run ? drawn.count * REDRAW_GROWTH : 0;
    if (points.length - drawn.count > unseen) {
      drawn = {count: points.length, lines: sampleTrace(points, TRACE_POINTS)};
    }
    return drawn.lines;
  }

  return {
    state,
    /** Reads back a ride that the app was closed on, as paused. */
    restore: outbox =>
      restore(outbox).catch(() => setState({...IDLE, problem: 'storage'})),
    start,
    pause,
    save,
    discard,
    trace,
    chooseHorse(horseId) {
      setState({horseId});
      checkpoint();
    },
  };
}
