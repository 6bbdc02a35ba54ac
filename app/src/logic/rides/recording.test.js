import Geolocation from '@react-native-community/geolocation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, waitFor} from '@testing-library/react-native';
import {AppState, PermissionsAndroid, Platform} from 'react-native';
import notifee from 'react-native-notify-kit';
import {latitudeAt} from '../../../../server/testing/rides';
import {
  createAccount,
  network,
  renderHookSignedIn,
  restartApp,
  storedValues,
  switchAccount,
} from '../../../testing';
import {useRecorder} from '../../hooks/rides/useRecorder';
import {useOutbox} from '../../hooks/useOutbox';

const METRES_EAST_A_DEGREE = 69_978;

let rider;
let app;
let clock;

const useBoth = () => ({ride: useRecorder(), outbox: useOutbox('ride')});
const ride = () => app.current.ride;
const queued = () => app.current.outbox.items;
const reaches = status => waitFor(() => expect(ride().status).toBe(status));
const storedChunks = () =>
  [...storedValues.keys()].filter(key => key.includes('|ride:'));

/** One fix a second, each `{north, east}` in metres plus what the phone reports. */
const receive = fixes =>
  act(async () => {
    const [deliver] = Geolocation.watchPosition.mock.lastCall;
    let stored;
    for (const {north, east = 0, ageMs = 0, ...reported} of fixes) {
      clock += 1000;
      stored = deliver({
        timestamp: clock - ageMs,
        coords: {
          latitude: latitudeAt(north),
          longitude: east / METRES_EAST_A_DEGREE,
          accuracy: 5,
          speed: 4,
          ...reported,
        },
      });
    }
    await stored;
  });

const trot = (seconds, from = 0) =>
  Array.from({length: seconds + 1}, (_, second) => ({
    north: from + 4 * second,
  }));

const syncedRide = async () => {
  await waitFor(() => expect(queued()).toEqual([]));
  const rides = await rider.all('/rides');
  expect(rides).toHaveLength(1);
  return rider.get(`/rides/${rides[0].id}`);
};

/** Unlike a closed app, a killed one writes nothing on its way out. */
async function killAndReopen() {
  const writes = jest.spyOn(AsyncStorage, 'setMany').mockResolvedValue();
  await restartApp();
  writes.mockRestore();
}

const realNow = Date.now;

beforeEach(async () => {
  clock = realNow();
  Date.now = () => clock;
  rider = await createAccount();
  app = await renderHookSignedIn(rider, useBoth);
  await reaches('idle');
});

afterEach(() => {
  Date.now = realNow;
});

describe('while recording', () => {
  beforeEach(() => act(() => ride().start()));

  test('ten minutes at a halt add under 20 m', async () => {
    const wander = second => ({
      north: 3 * Math.sin(second * 12.9),
      east: 3 * Math.cos(second * 78.2),
      speed: (second % 5) / 10,
    });
    await receive(Array.from({length: 600}, (_, second) => wander(second)));

    expect(ride().totals.distanceM).toBeLessThan(20);
    expect(ride()).toMatchObject({elapsedMs: 600_000, hasFix: true, speed: 0});
  });

  test('fixes from before Start are not counted', async () => {
    await receive([
      {north: -32, ageMs: 9000},
      {north: -16, ageMs: 6000},
      ...trot(5),
    ]);

    expect(ride().totals.movingSec).toBe(5);
  });

  test('a phone whose clock is an hour ahead still records', async () => {
    await receive(trot(59).map(fix => ({...fix, ageMs: 3_600_000})));

    expect(ride().totals.distanceM).toBeCloseTo(200, 0);
  });

  test('the chosen horse outlasts a restart, but not the ride', async () => {
    await act(async () => ride().chooseHorse('maple'));
    await receive(trot(10));
    await killAndReopen();
    await reaches('paused');
    expect(ride().horseId).toBe('maple');

    await act(() => ride().discard());

    expect(ride().horseId).toBeUndefined();
  });

  test('a long route is redrawn only once it has visibly grown, or on a pause', async () => {
    await receive(trot(3000));
    const lines = ride().trace();

    await receive(trot(5, 12_004));
    expect(ride().trace()).toBe(lines);

    await act(() => ride().pause());
    expect(ride().trace()[0].at(-1)[0]).toBeCloseTo(latitudeAt(12_024), 6);
  });

  test('a locked phone renders nothing, and catches up when opened', async () => {
    const become = state =>
      act(async () => {
        AppState.currentState = state;
        AppState.addEventListener.mock.calls
          .filter(([event]) => event === 'change')
          .forEach(([, listener]) => listener(state));
      });
    await become('background');
    await receive(trot(10));
    expect(ride().pointCount).toBe(0);

    await become('active');

    expect(ride().pointCount).toBe(11);
  });

  test('a kilometre moved during a pause adds nothing', async () => {
    await receive(trot(25));
    await act(() => ride().pause());
    clock += 600_000;
    await act(() => ride().start());
    // iOS opens a watch with the position that it last knew.
    await receive([{north: 100, ageMs: 600_000}, ...trot(25, 1100)]);
    expect(ride().totals.distanceM).toBeCloseTo(200, 0);

    await act(() => ride().save());

    const saved = await syncedRide();
    expect(saved.distanceM).toBeCloseTo(200, 0);
    expect(saved).toMatchObject({durationSec: 53, movingSec: 50});
  });

  test('an indoor ride has no fix, and saves its time', async () => {
    await receive(trot(59).map(fix => ({...fix, accuracy: 65})));
    expect(ride()).toMatchObject({hasFix: false, pointCount: 0});

    await act(() => ride().save());

    expect(await syncedRide()).toMatchObject({distanceM: 0, durationSec: 60});
  });

  test('eight hours survive a restart, and sync whole', async () => {
    await receive(trot(8 * 3600 - 1));
    const {totals} = ride();

    await killAndReopen();
    await reaches('paused');
    expect(ride().totals).toEqual(totals);
    expect(8 * 3600 * 1000 - ride().elapsedMs).toBeLessThan(5000);
    await act(() => ride().save());

    const saved = await syncedRide();
    expect(saved.points).toHaveLength(8 * 3600);
    expect(saved.distanceM).toBe(totals.distanceM);
    await waitFor(() => expect(storedChunks()).toEqual([]));
  });

  test('points are stored as they arrive, and again after a failed write', async () => {
    jest
      .spyOn(AsyncStorage, 'setMany')
      .mockRejectedValueOnce(new Error('Full'));
    await receive([{north: 0}]);
    expect(ride().problem).toBe('storage');

    await receive([{north: 4}]);

    expect(ride().problem).toBe(null);
    const [chunk] = storedChunks();
    expect(JSON.parse(storedValues.get(chunk)).points).toHaveLength(2);
  });

  test('discarding leaves nothing on the phone', async () => {
    await receive(trot(150));
    await act(() => ride().discard());
    await restartApp();

    await reaches('idle');
    expect(storedChunks()).toEqual([]);
    expect(Geolocation.clearWatch).toHaveBeenCalled();
  });

  test('losing permission pauses the ride and keeps it', async () => {
    await receive(trot(10));
    const [, fail] = Geolocation.watchPosition.mock.lastCall;
    await act(async () => fail({code: 1}));

    await waitFor(() => expect(ride().problem).toBe('denied'));
    expect(ride()).toMatchObject({status: 'paused', pointCount: 11});
  });

  test('a waiting ride goes only when its own account returns', async () => {
    const other = await createAccount();
    await receive(trot(10));
    network.failWith('POST /rides', 400);
    await act(() => ride().save());
    await waitFor(() => expect(queued()[0].status).toBe('refused'));

    await switchAccount(other);
    await waitFor(() => expect(queued()).toEqual([]));
    await switchAccount(rider);
    await waitFor(() => expect(queued()).toHaveLength(1));
    network.loseAnswer('POST /rides');
    await act(() => app.current.outbox.retry(queued()[0].id));

    expect((await syncedRide()).points).toHaveLength(11);
    expect(await other.all('/rides')).toEqual([]);
  });
});

describe('on Android', () => {
  const {ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE} =
    PermissionsAndroid.PERMISSIONS;
  const LOCATION_SERVICE = 8;
  const [UNAVAILABLE, TIMED_OUT] = [2, 3];
  const startAnswering = answers => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue(answers);
    return act(() => ride().start());
  };
  let platform;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(async () => {
    await act(() => ride().pause());
    platform.restore();
  });

  test('approximate location is a refusal', async () => {
    await startAnswering({[FINE]: 'denied', [COARSE]: 'granted'});

    expect(ride()).toMatchObject({status: 'idle', problem: 'denied'});
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('location that is switched off is named until a fix arrives', async () => {
    await startAnswering({[FINE]: 'granted'});
    const [, fail] = Geolocation.watchPosition.mock.lastCall;

    act(() => fail({code: UNAVAILABLE}));
    expect(ride()).toMatchObject({status: 'recording', problem: 'switchedOff'});

    await receive(trot(1));
    expect(ride().problem).toBeNull();
  });

  test('a location service runs for as long as the recording', async () => {
    await startAnswering({[FINE]: 'granted'});
    await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [LOCATION_SERVICE],
    });
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();

    await act(() => ride().pause());

    const [task] = notifee.registerForegroundService.mock.lastCall;
    await task();
    expect(notifee.stopForegroundService).toHaveBeenCalled();
  });

  test('location switched off mid-ride is named, though the watch says nothing', async () => {
    const intervals = jest.spyOn(global, 'setInterval');
    await startAnswering({[FINE]: 'granted'});
    const [everyFiveSeconds] = intervals.mock.calls.find(
      ([, ms]) => ms === 5000,
    );
    intervals.mockRestore();
    const staySilent = code =>
      act(async () => {
        Geolocation.getCurrentPosition.mockImplementationOnce((_, fail) =>
          fail({code}),
        );
        everyFiveSeconds();
      });
    await receive(trot(3));
    everyFiveSeconds();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();

    await staySilent(UNAVAILABLE);
    expect(ride().problem).toBe('switchedOff');

    await staySilent(TIMED_OUT);
    expect(ride()).toMatchObject({status: 'recording', problem: null});
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });
});
