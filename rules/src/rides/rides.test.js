import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {
  isAccurate,
  isHaltJitter,
  MAX_RIDE_POINTS,
  measureRide,
  metresBetween,
  newRideSchema,
  sampleTrace,
  writePoint,
} from './index.js';

const START = Date.parse('2027-03-02T09:00:00Z');
const DEGREES_A_METRE = 180 / (Math.PI * 6_371_000);
const SEEDED = {seed: 6, numRuns: 200};

const north = (metres, seconds, rest) => ({
  lat: 51 + metres * DEGREES_A_METRE,
  lng: -1,
  t: START + seconds * 1000,
  segment: 0,
  ...rest,
});

const measured = points => {
  const {distanceM, movingSec} = measureRide(points);
  return [Math.round(distanceM), movingSec];
};

describe('distance', () => {
  test('sums the steps', () => {
    const points = [north(0, 0), north(30, 10), north(100, 30)];
    assert.deepEqual(measured(points), [100, 30]);
    assert.deepEqual(measured([]), [0, 0]);
  });

  test('ignores steps over 70 km/h, and a jump in no time', () => {
    assert.deepEqual(measured([north(0, 0), north(699, 36)]), [699, 36]);
    assert.deepEqual(measured([north(0, 0), north(701, 36)]), [0, 0]);
    assert.deepEqual(measured([north(0, 0), north(5, 0)]), [0, 0]);
  });

  test('never measures across a pause', () => {
    const resumed = {segment: 1};
    const points = [
      north(0, 0),
      north(50, 10),
      north(1050, 600, resumed),
      north(1100, 610, resumed),
    ];
    assert.deepEqual(measured(points), [100, 20]);
  });

  test('a halt is not moving time', () => {
    const points = [north(0, 0), north(50, 10), north(52, 610)];
    assert.deepEqual(measured(points), [52, 10]);
  });

  test('crosses the date line the short way', () => {
    const metres = metresBetween(
      {lat: 0, lng: 179.9995},
      {lat: 0, lng: -179.9995},
    );
    assert.equal(Math.round(metres), 111);
  });

  test('any ride is finite and averages at most 70 km/h', () => {
    const step = fc.record({
      lat: fc.double({min: -90, max: 90, noNaN: true}),
      lng: fc.double({min: -180, max: 180, noNaN: true}),
      gap: fc.nat(2e9),
    });
    const holds = steps => {
      let t = 0;
      const points = steps.map(({gap, ...at}) => ({...at, t: (t += gap)}));
      const {distanceM, movingSec} = measureRide(points);
      return distanceM <= t / 1000 / (3.6 / 70) && movingSec <= t / 1000 + 1;
    };
    fc.assert(fc.property(fc.array(step), holds), SEEDED);
  });
});

describe('fixes', () => {
  test('count up to an accuracy of 30 m', () => {
    const kept = [undefined, 30, 30.1, -1].map(accuracy =>
      isAccurate({accuracy}),
    );
    assert.deepEqual(kept, [true, true, false, false]);
  });

  test('are jitter only when both slow and near', () => {
    const last = north(0, 0);
    assert(isHaltJitter(last, north(9, 1, {speed: 0.4})));
    assert(isHaltJitter(last, north(9, 1)));
    assert(!isHaltJitter(last, north(11, 1, {speed: 0})));
    assert(!isHaltJitter(last, north(1, 1, {speed: 0.5})));
    assert(!isHaltJitter(last, north(0, 1, {segment: 1})));
    assert(!isHaltJitter(undefined, north(0, 0)));
  });
});

test('a trace keeps both ends, its limit and its segments apart', () => {
  const holds = (segments, limit, pauseEvery) => {
    const length = segments * pauseEvery;
    const points = Array.from({length}, (_, index) => ({
      lat: index / 10,
      lng: Math.floor(index / pauseEvery) / 10,
      t: index * 1e6,
      segment: Math.floor(index / pauseEvery),
    }));
    const lines = sampleTrace(points, limit);
    const drawn = lines.flat();
    assert.equal(drawn.length, Math.min(length, limit));
    assert.deepEqual([drawn[0][0], drawn.at(-1)[0]], [0, (length - 1) / 10]);
    assert(lines.every(line => line.every(([, lng]) => lng === line[0][1])));
  };
  const upTo = (min, max) => fc.integer({min, max});
  fc.assert(fc.property(upTo(1, 8), upTo(2, 50), upTo(2, 99), holds), SEEDED);
  assert.deepEqual(sampleTrace([], 10), []);
});

describe('a stray fix', () => {
  const drawn = (...latitudes) =>
    sampleTrace(
      latitudes.map((lat, index) => north(0, index * 10, {lat})),
      80,
    ).map(line => line.map(([lat]) => lat));

  test('is not drawn, wherever it comes', () => {
    assert.deepEqual(drawn(52, 52.0001, 52.45, 52.0002, 52.0003), [
      [52, 52.0001],
      [52.0002, 52.0003],
    ]);
    assert.deepEqual(drawn(52.45, 52, 52.0001, 51.5), [[52, 52.0001]]);
    assert.deepEqual(drawn(52, 52.45), []);
    assert.deepEqual(drawn(52), [[52]]);
  });

  test('in every ten leaves a long ride’s thumbnail whole', () => {
    const latitudes = Array.from({length: 3000}, (_, index) =>
      index % 10 === 5 ? 53 : 52 + index / 1e4,
    );
    const [line, ...others] = drawn(...latitudes);
    assert.deepEqual([line.length, others, line.includes(53)], [80, [], false]);
  });
});

describe('half an hour of fixes at speed 0, accurate to 20 m,', () => {
  // Two fixes in three lie within the stated accuracy.
  const SPREAD_M = 20 / 1.5;
  const recorded = (seed, metresASecond) => {
    const share = fc.noBias(fc.integer({min: 1, max: 1e6})).map(n => n / 1e6);
    const stored = [];
    fc.sample(fc.tuple(share, share), {seed, numRuns: 1800}).forEach(
      ([far, turn], second) => {
        const off = SPREAD_M * Math.sqrt(-2 * Math.log(far));
        const angle = 2 * Math.PI * turn;
        const fix = north(
          metresASecond * second + off * Math.cos(angle),
          second,
          {
            lng: (off * Math.sin(angle) * DEGREES_A_METRE) / 0.63,
            speed: 0,
            accuracy: 20,
          },
        );
        if (!isHaltJitter(stored.at(-1), fix)) {
          stored.push(fix);
        }
      },
    );
    return measureRide(stored).distanceM;
  };

  test('is under 50 m when standing', () => {
    for (let seed = 1; seed <= 10; seed += 1) {
      assert(recorded(seed, 0) < 50, `Seed ${seed}: ${recorded(seed, 0)} m`);
    }
  });

  test('is still measured when walking', () => {
    assert(Math.abs(recorded(1, 1.5) / 2700 - 1) < 0.1);
  });
});

describe('a ride as sent', () => {
  const ride = changes => ({
    startedAt: '2027-03-02T09:00:00Z',
    endedAt: '2027-03-02T10:00:00Z',
    points: [],
    ...changes,
  });
  const sent = (...points) => ({points: points.map(writePoint)});

  test('needs no points, and lasts from start to end by default', () => {
    assert.equal(newRideSchema.parse(ride()).durationSec, 3600);
  });

  const refusals = [
    ['endedAt', {endedAt: '2027-03-02T08:59:59Z'}],
    ['durationSec', {durationSec: 3601}],
    ['points', {points: undefined}],
    ['points', {points: Array(MAX_RIDE_POINTS + 1).fill({})}],
    ['points.0', {points: [null]}],
    ['points.0.lat', {points: Array(MAX_RIDE_POINTS).fill({})}],
    ['points.0.lng', sent(north(0, 0, {lng: 181}))],
    ['points.0.t', sent(north(0, 9e6))],
    ['points.1.t', sent(north(0, 5), north(9, 4))],
    ['points.1.segment', sent(north(0, 0, {segment: 1}), north(9, 4))],
  ];
  for (const [field, changes] of refusals) {
    test(`is refused once, at ${field}`, () => {
      const {issues} = newRideSchema.safeParse(ride(changes)).error;
      assert.deepEqual(
        issues.map(issue => issue.path.join('.')),
        [field],
      );
    });
  }
});

const tracks = new URL('../../../../shared/data/tracks/', import.meta.url);
const readTrack = file => readFileSync(new URL(file, tracks), 'utf8');

const gpxPoints = gpx =>
  gpx
    .split('<trkseg>')
    .slice(1)
    .flatMap((text, segment) =>
      [...text.matchAll(/<trkpt.*?<\/trkpt>/gs)].map(([point]) => ({
        lat: Number(point.match(/lat="(.*?)"/)[1]),
        lng: Number(point.match(/lon="(.*?)"/)[1]),
        t: point.match(/<time>(.*?)</)[1],
        segment,
      })),
    );

test('real tracks give their lengths', {skip: !existsSync(tracks)}, () => {
  for (const track of parse(readTrack('expected.csv'), {columns: true})) {
    const sent = gpxPoints(readTrack(track.file));
    const {points} = newRideSchema.parse({
      startedAt: sent[0].t,
      endedAt: sent.at(-1).t,
      points: sent,
    });
    const ratio =
      measureRide(points).distanceM / track.length_without_steps_over_70kmh_m;
    assert.equal(points.length, Number(track.points));
    assert(Math.abs(ratio - 1) < 0.001, `${track.file}: ${ratio}`);
  }
});
