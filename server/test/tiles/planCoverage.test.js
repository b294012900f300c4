import assert from 'node:assert/strict';
import {test} from 'node:test';
import {OUTLINE} from '../../src/outline.js';
import {
  getTilePath,
  listTilesInBox,
  projectPoint,
} from '../../src/tiles/mercator.js';
import {
  planCoverage,
  STREET_NATIVE_ZOOMS,
} from '../../src/tiles/planCoverage.js';

const KOTOR = {lat: 42.4247, lon: 18.7712};
const ZABLJAK = {lat: 43.1555, lon: 19.1226};
const OFFSHORE_ISLET = {lat: 42.19, lon: 18.915};
const DUBROVNIK = {lat: 42.6407, lon: 18.1083};

function planTiles(places) {
  return planCoverage({
    nativeZooms: STREET_NATIVE_ZOOMS,
    ringsByRegionId: OUTLINE.regions,
    places,
  }).flatMap(({tiles}) => tiles);
}

function findTile(tiles, point, zoom) {
  const [x, y] = projectPoint(point, zoom);
  const tilePath = getTilePath(listTilesInBox([x, y, x, y], zoom)[0]);
  return tiles.find(tile => getTilePath(tile) === tilePath);
}

test('every pack holds the overview of the country and its surroundings', () => {
  assert.deepEqual(findTile(planTiles([]), DUBROVNIK, 10).regionIds, [
    'coast',
    'central',
    'north',
  ]);
});

test('without a place nearby the map ends at zoom 13', () => {
  const tiles = planTiles([]);

  assert.deepEqual(findTile(tiles, ZABLJAK, 13).regionIds, ['north']);
  assert.equal(findTile(tiles, ZABLJAK, 14), undefined);
});

test('a place is covered at zoom 14 to 16', () => {
  const tiles = planTiles([ZABLJAK]);

  const coveredZooms = [14, 15, 16, 17].filter(zoom =>
    findTile(tiles, ZABLJAK, zoom),
  );
  assert.deepEqual(coveredZooms, [14, 15, 16]);
});

test('a place outside every municipality goes with the nearest region', () => {
  const tiles = planTiles([OFFSHORE_ISLET]);

  assert.deepEqual(findTile(tiles, OFFSHORE_ISLET, 16).regionIds, ['coast']);
});

test('the gap between two covered tiles is closed', () => {
  const tileWidthDegrees = 360 / 2 ** 16;
  const tiles = planTiles(
    [-1, 1].map(side => ({
      ...ZABLJAK,
      lon: ZABLJAK.lon + side * tileWidthDegrees,
    })),
  );

  assert.ok(findTile(tiles, ZABLJAK, 16));
});

test('an old town is covered at zoom 17', () => {
  assert.deepEqual(findTile(planTiles([]), KOTOR, 17).regionIds, ['coast']);
});
