import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {createTileRenderer} from '../../src/tiles/createTileRenderer.js';
import {encodePng} from '../../src/tiles/encodePng.js';
import {loadExtractSource} from '../../src/tiles/extractSource.js';
import {
  listTilesInBox,
  projectPoint,
  TILE_SIZE,
} from '../../src/tiles/mercator.js';
import {COLORS} from '../../src/tiles/palette.js';
import {quantizePixels} from '../../src/tiles/quantizePixels.js';
import {writeSyntheticMontenegro} from '../support/syntheticMontenegro.js';

let directory;
let renderer;

before(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'putokaz-tiles-'));
  const extractPath = path.join(directory, 'montenegro.osm.pbf');
  await writeSyntheticMontenegro(extractPath);
  renderer = createTileRenderer(await loadExtractSource(extractPath, []));
});

after(() => rm(directory, {recursive: true}));

/** The colour at `point` of the decoded PNG tile. */
async function renderColor(point, zoom) {
  const [x, y] = projectPoint(point, zoom).map(Math.floor);
  const tiles = listTilesInBox([x, y, x, y], zoom);
  const renderTile = renderer.prepareZoom({zoom, tiles});
  const png = await encodePng(quantizePixels(renderTile(tiles[0])));
  const pixel = await sharp(png)
    .extract({left: x % TILE_SIZE, top: y % TILE_SIZE, width: 1, height: 1})
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

// prettier-ignore
const CASES = [
  ['the sea beside the coastline', {lat: 42.425, lon: 18.7675}, 16, 'water'],
  ['the land beside the coastline', {lat: 42.425, lon: 18.7685}, 16, 'land'],
  ['a building', {lat: 42.42445, lon: 18.77185}, 17, 'building'],
  ['a main road', {lat: 42.41, lon: 18.772}, 13, 'primary'],
  ['the sea beyond the extract', {lat: 42.3, lon: 17}, 8, 'water'],
  ['Albania beyond the extract', {lat: 41.2, lon: 20.1}, 8, 'abroad'],
  ['Italy', {lat: 41.2, lon: 15.5}, 7, 'abroad'],
];

for (const [name, point, zoom, colorName] of CASES) {
  test(`${name} has the colour "${colorName}" at zoom ${zoom}`, async () => {
    assert.equal(await renderColor(point, zoom), COLORS[colorName]);
  });
}
