import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../src/services/time/durations';
import {BUDVA, KOTOR, MOSCOW, moveNorth} from '../support/app/points';
import {
  getPlaceRow,
  listPlaceNames,
  pressLink,
  selectOption,
} from '../support/app/screenActions';
import {setUpApp} from '../support/app/setUpApp';
import {getCommitCount} from '../support/app/waitUntilIdle';

const app = setUpApp();

test('a current fix gives a distance and a compass point', async () => {
  await app.renderApp();
  expect(screen.getByText('Near you · Kotor')).toBeVisible();
  expect(getPlaceRow('Falcon Fortress')).toHaveTextContent(/0\.4 km.*SE/);
});

test('a 3-hour-old fix is labelled with its age until the first new fix re-sorts the list', async () => {
  await app.renderApp();
  await app.restartApp({afterMs: 3 * HOUR_MS, position: null});
  expect(screen.getByText('Last known position, 3 hours ago.')).toBeVisible();
  expect(listPlaceNames()[0]).toBe('Falcon Fortress');

  await app.setPosition(BUDVA);

  expect(screen.queryByText(/Last known/)).toBeNull();
  expect(listPlaceNames()[0]).toBe('Seagull Beach');
});

test('with no fix yet, it says that it is searching', async () => {
  await app.renderApp({position: null});
  expect(screen.getByText(/Finding your position/)).toBeVisible();
});

test('"Enable location" prompts the first time', async () => {
  await app.renderApp({permission: 'prompt'});
  await pressLink(/Enable location/);
  expect(screen.getByText('Near you · Kotor')).toBeVisible();
});

test('"Enable location" opens the system settings after a refusal', async () => {
  await app.renderApp({permission: 'denied'});
  await pressLink(/Enable location/);
  await pressLink(/Enable location/);
  expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a permission given in the system settings applies on return', async () => {
  await app.renderApp({permission: 'denied'});
  await app.setAppState('background');
  app.geolocation.setPermission('granted');
  await app.setAppState('active');
  expect(screen.getByText('Near you · Kotor')).toBeVisible();
});

test('a stored position is not used once the permission is withdrawn', async () => {
  await app.renderApp();
  await app.restartApp({permission: 'denied'});
  expect(screen.getAllByText('—')).toHaveLength(4);
});

test('abroad, distances are shown with a note', async () => {
  await app.renderApp({position: MOSCOW});
  expect(screen.getByText(/You are outside Montenegro/)).toBeVisible();
  expect(getPlaceRow('Falcon Fortress')).toHaveTextContent(/\d{4} km/);
});

test('a chosen town becomes the origin, also after a restart', async () => {
  await app.renderApp({position: MOSCOW});
  await pressLink(/Choose a town/);
  await selectOption('Budva');
  await app.restartApp();
  expect(screen.getByText('Near Budva')).toBeVisible();
  expect(getPlaceRow('Seagull Beach')).toHaveTextContent(/1\.2 km/);
});

test('the chosen town is cleared at the first launch in Montenegro', async () => {
  await app.renderApp({position: MOSCOW, settings: {originTownId: 'budva'}});
  await app.restartApp({afterMs: 6 * HOUR_MS, position: KOTOR});
  expect(screen.getByText('Near you · Kotor')).toBeVisible();
});

test('a town chosen inside Montenegro stays while the traveller moves', async () => {
  await app.renderApp({settings: {originTownId: 'zabljak'}});
  await app.setPosition(BUDVA);
  expect(screen.getByText('Near Žabljak')).toBeVisible();
});

test('GPS jitter causes no render, and a real move does', async () => {
  await app.renderApp();
  const previousCommitCount = getCommitCount();
  for (const distanceKm of [0.01, -0.02, 0.025]) {
    await app.setPosition(moveNorth(KOTOR, distanceKm));
  }
  expect(getCommitCount()).toBe(previousCommitCount);
  await app.setPosition(moveNorth(KOTOR, 0.1));
  expect(getCommitCount()).toBeGreaterThan(previousCommitCount);
});

test('tracking stops in the background and resumes in the foreground', async () => {
  await app.renderApp();
  await app.setAppState('background');
  expect(app.geolocation.getWatchCount()).toBe(0);
  await app.setAppState('active');
  expect(app.geolocation.getWatchCount()).toBe(1);
});
