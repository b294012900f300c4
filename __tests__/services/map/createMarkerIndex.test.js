import {
  createMarkerIndex,
  MAX_MARKER_COUNT,
} from '../../../src/services/map/createMarkerIndex';
import {createRegion} from '../../../src/services/map/viewport';
import {BUDVA, KOTOR, moveNorth} from '../../support/app/points';

const PHONE_SIZE = {width: 390, height: 844};
const TABLET_SIZE = {width: 1024, height: 1366};

const findMarkers = (places, zoom, size = PHONE_SIZE) =>
  createMarkerIndex(places).findMarkers(createRegion(KOTOR, zoom, size), zoom);

const places = [
  {id: 'a', ...KOTOR},
  {id: 'b', ...moveNorth(KOTOR, 0.3)},
  {id: 'c', ...BUDVA},
];

test('at street zoom, each visible place is a pin', () => {
  expect(findMarkers(places, 16).map(marker => marker.place.id)).toEqual([
    'a',
    'b',
  ]);
});

test('at a wider zoom, close places form a cluster that lists them', () => {
  const [cluster] = findMarkers(places, 12);
  expect(cluster.placeCount).toBe(2);
  expect(cluster.listPlaces()).toEqual(places.slice(0, 2));
});

test('no places give no markers', () => {
  expect(findMarkers([], 12)).toEqual([]);
});

test('a dense country on a tablet never exceeds the marker limit', () => {
  const gridPlaces = Array.from({length: 6400}, (_, index) => ({
    id: `place-${index}`,
    lat: KOTOR.lat + (Math.floor(index / 80) - 40) * 0.01,
    lon: KOTOR.lon + ((index % 80) - 40) * 0.01,
  }));
  const markerCounts = [7, 9, 11, 12, 13, 14, 16].map(
    zoom => findMarkers(gridPlaces, zoom, TABLET_SIZE).length,
  );
  expect(Math.min(...markerCounts)).toBeGreaterThan(0);
  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});
