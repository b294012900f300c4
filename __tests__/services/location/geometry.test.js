import {
  findNearest,
  getCompassIndex,
  getDistanceKm,
  isInMontenegroBbox,
} from '../../../src/services/location/geometry';
import {BUDVA, KOTOR, MOSCOW, ZABLJAK} from '../../support/app/points';

test.each([
  ['one degree of latitude', {lat: 42, lon: 19}, {lat: 43, lon: 19}, 111.195],
  ['one degree east at 60° N', {lat: 60, lon: 0}, {lat: 60, lon: 1}, 55.597],
  ['antipodes', {lat: 42, lon: 19}, {lat: -42, lon: -161}, 20015.087],
  ['one point', KOTOR, KOTOR, 0],
])('the haversine distance over %s', (_, from, to, expectedKm) => {
  expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 2);
});

test('the eight compass points run clockwise from north', () => {
  const indexes = [0, 1, 2, 3, 4, 5, 6, 7];
  const points = indexes.map(index => ({
    lat: Math.cos((index * Math.PI) / 4),
    lon: Math.sin((index * Math.PI) / 4),
  }));
  expect(points.map(point => getCompassIndex({lat: 0, lon: 0}, point))).toEqual(
    indexes,
  );
});

test('a bearing just west of north is north', () => {
  expect(getCompassIndex(KOTOR, {lat: 43, lon: KOTOR.lon - 0.01})).toBe(0);
});

test('the bbox holds the coast and the north, and not Moscow', () => {
  expect([BUDVA, ZABLJAK, MOSCOW].map(isInMontenegroBbox)).toEqual([
    true,
    true,
    false,
  ]);
});

test('findNearest returns the nearest point', () => {
  expect(findNearest([ZABLJAK, BUDVA, MOSCOW], KOTOR)).toBe(BUDVA);
});

test('findNearest returns null for no points', () => {
  expect(findNearest([], KOTOR)).toBeNull();
});
