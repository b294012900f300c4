import {createFakeGeolocation} from '../../../dev/standIns/createFakeGeolocation';
import {createLocationService} from '../../../src/services/location/createLocationService';
import {logger} from '../../../src/services/logger';
import {BUDVA, KOTOR, moveNorth} from '../../support/app/points';
import {createTestPersistence} from '../../support/createTestPersistence';

/** `platformPermission`, when given, is the answer of both permission calls. */
async function launchService({entries, platformPermission, ...options} = {}) {
  const {clock, storage, persistence} = createTestPersistence(entries);
  const geolocation = createFakeGeolocation({
    clock,
    position: KOTOR,
    ...options,
  });
  jest.spyOn(geolocation, 'requestLocationPermission');
  const wrapPermissionCall = permissionCall => async () => {
    const fakePermission = await permissionCall();
    return platformPermission ?? fakePermission;
  };
  const location = createLocationService({
    geolocation,
    persistence,
    clock,
    checkLocationPermission:
      options.checkLocationPermission ??
      wrapPermissionCall(geolocation.checkLocationPermission),
    requestLocationPermission: wrapPermissionCall(
      geolocation.requestLocationPermission,
    ),
  });
  jest.spyOn(geolocation, 'getCurrentPosition');
  jest.spyOn(geolocation, 'watchPosition');

  async function advanceSeconds(secondCount) {
    clock.advanceTime(secondCount * 1000);
    await jest.advanceTimersByTimeAsync(secondCount * 1000);
  }

  await location.initialize();
  await advanceSeconds(0);
  return {location, geolocation, storage, clock, advanceSeconds};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a fix becomes last known after 2 minutes, not before', async () => {
  const {location, geolocation, clock, advanceSeconds} = await launchService();
  const fixTime = clock.now();
  geolocation.setPosition(null);
  await advanceSeconds(110);
  expect(location.getState().lastKnownAt).toBeNull();
  await advanceSeconds(10);
  expect(location.getState().lastKnownAt).toBe(fixTime);
});

test('a move of 10 m changes `position` and keeps `stablePosition`', async () => {
  const {location, geolocation} = await launchService();
  const {stablePosition} = location.getState();
  geolocation.setPosition(moveNorth(KOTOR, 0.01));
  expect(location.getState().position).toEqual(moveNorth(KOTOR, 0.01));
  expect(location.getState().stablePosition).toBe(stablePosition);
});

test('small steps that add up to 30 m move `stablePosition`', async () => {
  const {location, geolocation} = await launchService();
  geolocation.setPosition(moveNorth(KOTOR, 0.02));
  geolocation.setPosition(moveNorth(KOTOR, 0.04));
  expect(location.getState().stablePosition).toEqual(moveNorth(KOTOR, 0.04));
});

test('jitter is not written to storage', async () => {
  const {geolocation, storage, advanceSeconds} = await launchService();
  jest.spyOn(storage, 'setItem');
  geolocation.setPosition(moveNorth(KOTOR, 0.01));
  await advanceSeconds(0);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a watch that is silent for 90 s is replaced by one new watch', async () => {
  const {geolocation, advanceSeconds} = await launchService();
  await advanceSeconds(80);
  expect(geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  await advanceSeconds(10);
  expect(geolocation.getCurrentPosition).toHaveBeenCalledTimes(2);
  expect(geolocation.getWatchCount()).toBe(1);
});

test('paused tracking does not restart by itself', async () => {
  const {location, geolocation, advanceSeconds} = await launchService();
  location.pauseTracking();
  await advanceSeconds(600);
  expect(geolocation.getWatchCount()).toBe(0);
});

test('a pause during the permission check of a resume is not undone', async () => {
  const {location, geolocation, advanceSeconds} = await launchService();
  const resumePromise = location.resumeTracking();
  location.pauseTracking();
  await resumePromise;
  await advanceSeconds(0);
  expect(geolocation.getWatchCount()).toBe(0);
});

test('a failed permission check does not fail the start-up', async () => {
  jest.spyOn(logger, 'warn').mockImplementation();
  const {location} = await launchService({
    checkLocationPermission: () => Promise.reject(new Error('no activity')),
  });
  expect(location.getState().permission).toBe('undetermined');
});

test('the last position is stored for the next launch', async () => {
  const {geolocation, storage, advanceSeconds} = await launchService();
  geolocation.setPosition(BUDVA);
  await advanceSeconds(0);
  const {location} = await launchService({
    entries: storage.entries,
    position: null,
  });
  expect(location.getState().position).toEqual(BUDVA);
});

test('the first fix does not wait for GPS, which fails indoors', async () => {
  const {geolocation} = await launchService();
  const [, , options] = geolocation.getCurrentPosition.mock.calls[0];
  expect(options.enableHighAccuracy).toBe(false);
});

test.each([
  ['fine', true],
  ['coarse', false],
])(
  'with the %s permission, the watch has enableHighAccuracy=%s',
  async (platformPermission, enableHighAccuracy) => {
    const {geolocation} = await launchService({platformPermission});
    const [, , options] = geolocation.watchPosition.mock.calls[0];
    expect(options).toMatchObject({enableHighAccuracy});
  },
);

describe('where only a position request reveals the permission', () => {
  const launchOnIos = options =>
    launchService({platformPermission: 'unknown', ...options});

  test('nothing is requested before the traveller asks', async () => {
    const {geolocation} = await launchOnIos();
    expect(geolocation.requestLocationPermission).not.toHaveBeenCalled();
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('after "Allow Once" has lapsed, the next launch prompts again', async () => {
    const {location, storage} = await launchOnIos({permission: 'prompt'});
    await location.requestPermission();
    const nextLaunch = await launchOnIos({
      entries: storage.entries,
      permission: 'prompt',
      position: BUDVA,
    });
    expect(nextLaunch.location.getState().position).toEqual(BUDVA);
  });

  test('a refused request ends as denied, with no watch', async () => {
    const {location, geolocation, advanceSeconds} = await launchOnIos({
      permission: 'denied',
    });
    await location.requestPermission();
    await advanceSeconds(0);
    expect(location.getState().permission).toBe('denied');
    expect(geolocation.getWatchCount()).toBe(0);
  });

  test('a permission given later in the system settings applies on resume', async () => {
    const {location, geolocation, advanceSeconds} = await launchOnIos({
      permission: 'denied',
    });
    await location.requestPermission();
    await advanceSeconds(0);
    geolocation.setPermission('granted');
    await location.resumeTracking();
    await advanceSeconds(0);
    expect(location.getState().permission).toBe('granted');
  });
});
