import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  getTilePath,
  TILE_SIZE,
  unprojectBox,
} from '../../src/tiles/mercator.js';
import {placeLabels} from '../../src/tiles/placeLabels.js';

const ZOOM = 14;
const WEST_TILE = {zoom: ZOOM, x: 9046, y: 6055};
const EAST_TILE = {...WEST_TILE, x: WEST_TILE.x + 1};

/** The position of a pixel, counted from the top left corner of `WEST_TILE`. */
function getPoint(tileX, tileY) {
  const x = WEST_TILE.x * TILE_SIZE + tileX;
  const y = WEST_TILE.y * TILE_SIZE + tileY;
  const [lon, lat] = unprojectBox([x, y, x, y], ZOOM);
  return {lat, lon};
}

function buildPeak(text, point, importance = 0) {
  return {kind: 'peak', text, points: [point], importance};
}

function buildStreet(...points) {
  const line = points.flatMap(({lon, lat}) => [lon, lat]);
  return {kind: 'mainStreet', text: 'Njegoševa', line};
}

function listWestLayouts(labels, {tiles = [WEST_TILE], finerTiles} = {}) {
  return placeLabels({labels, zoom: ZOOM, tiles, finerTiles}).get(
    getTilePath(WEST_TILE),
  );
}

test('a label across a tile edge has the same layout on both tiles', () => {
  const layoutsByTilePath = placeLabels({
    labels: [buildPeak('Štirovnik', getPoint(TILE_SIZE, 200))],
    zoom: ZOOM,
    tiles: [WEST_TILE, EAST_TILE],
  });

  const [westLayouts, eastLayouts] = layoutsByTilePath.values();
  assert.equal(westLayouts.length, 1);
  assert.deepEqual(eastLayouts, westLayouts);
});

test('a label that would reach an absent tile is left out', () => {
  const peak = buildPeak('Štirovnik', getPoint(TILE_SIZE - 10, 200));

  assert.deepEqual(listWestLayouts([peak]), []);
});

test('a label that a finer tile would cover in part is left out', () => {
  const peak = buildPeak('Štirovnik', getPoint(TILE_SIZE / 2, 100));
  const finerTiles = [{zoom: ZOOM + 1, x: WEST_TILE.x * 2, y: WEST_TILE.y * 2}];

  assert.equal(listWestLayouts([peak]).length, 1);
  assert.deepEqual(listWestLayouts([peak], {finerTiles}), []);
});

test('of two nearby peaks only the higher is named', () => {
  const layouts = listWestLayouts([
    buildPeak('Jezerski vrh', getPoint(150, 100), 1657),
    buildPeak('Štirovnik', getPoint(300, 300), 1749),
  ]);

  assert.deepEqual(
    layouts.map(layout => layout.text),
    ['Štirovnik'],
  );
});

test('the name of a town moves aside for that of another', () => {
  const [first, second] = listWestLayouts([
    {kind: 'town', text: 'Dobrota', points: [getPoint(250, 250)]},
    {kind: 'town', text: 'Prčanj', points: [getPoint(250, 270)]},
  ]);

  const firstBottom = first.boxes[0][3];
  const secondTop = second.boxes[0][1];
  assert.ok(secondTop >= firstBottom);
});

test('a street name has the direction of its street', () => {
  const [{runs}] = listWestLayouts([
    buildStreet(getPoint(100, 100), getPoint(400, 400)),
  ]);

  assert.deepEqual(
    new Set(runs.map(run => Math.round((run.angle * 180) / Math.PI))),
    new Set([45]),
  );
});

test('the name of a street that runs west reads from left to right', () => {
  const [{runs}] = listWestLayouts([
    buildStreet(getPoint(400, 250), getPoint(100, 250)),
  ]);

  const glyphs = runs.toSorted((a, b) => a.x - b.x).map(run => run.text);
  assert.equal(glyphs.join(''), 'Njegoševa');
});

test('a hairpin bend gets no street name', () => {
  const street = buildStreet(
    getPoint(200, 200),
    getPoint(280, 210),
    getPoint(200, 220),
  );

  assert.deepEqual(listWestLayouts([street]), []);
});
