import assert from 'node:assert/strict';
import {readFile, rm, truncate, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {
  getRepresentativePoint,
  isPointInRings,
} from '../../src/osm/geometry.js';
import {MAX_EXTRACT_BYTES} from '../../src/osm/readOsmElements.js';
import {readOsmFeatures} from '../../src/osm/readOsmFeatures.js';
import {createTemporaryDirectory} from '../support/createTemporaryDirectory.js';
import {writeSyntheticMontenegro} from '../support/syntheticMontenegro.js';
import {
  buildRectangle,
  writeSyntheticExtract,
} from '../support/writeSyntheticExtract.js';

const directory = createTemporaryDirectory();
const filePath = path.join(directory, 'extract.osm.pbf');

async function readExtract(extract, isRelevant = () => true) {
  await writeSyntheticExtract(filePath, extract);
  return readOsmFeatures(filePath, isRelevant);
}

function assertRefused(message) {
  return assert.rejects(
    readOsmFeatures(filePath, () => true),
    {name: 'InputError', message},
  );
}

function buildMultipolygon(ways) {
  const members = ways.map(way => ({type: 'way', ref: way.id, role: 'outer'}));
  return {ways, relations: [{id: 1, members, tags: {type: 'multipolygon'}}]};
}

test('returns only the relevant nodes', async () => {
  const nodes = [
    {id: 1, lat: 42.5, lon: 18.5, tags: {amenity: 'atm'}},
    {id: 2, lat: 42.6, lon: 18.6, tags: {amenity: 'bench'}},
  ];
  assert.deepEqual(await readExtract({nodes}, tags => tags.amenity === 'atm'), [
    {
      id: 'osm-node-1',
      tags: {amenity: 'atm'},
      geometry: {type: 'point', lat: 42.5, lon: 18.5},
    },
  ]);
});

test('reads an open way as a line', async () => {
  const points = [
    [18, 42],
    [19, 43],
  ];
  const [{geometry}] = await readExtract({
    ways: [{id: 1, points, tags: {highway: 'path'}}],
  });
  assert.deepEqual(geometry, {
    type: 'line',
    coordinates: Float64Array.of(18, 42, 19, 43),
  });
});

test('joins ways of either direction into a ring', async () => {
  const [{geometry}] = await readExtract(
    buildMultipolygon([
      {
        id: 1,
        points: [
          [18, 42],
          [19, 42],
          [19, 43],
        ],
      },
      {
        id: 2,
        points: [
          [18, 42],
          [18, 43],
          [19, 43],
        ],
      },
    ]),
  );
  assert.equal(isPointInRings({lat: 42.5, lon: 18.5}, geometry.rings), true);
});

test('puts the representative point of an area outside its hole', async () => {
  const [{geometry}] = await readExtract(
    buildMultipolygon([
      {id: 1, points: buildRectangle([18, 42, 19, 43])},
      {id: 2, points: buildRectangle([18.25, 42.2, 18.9, 42.8])},
    ]),
  );
  assert.deepEqual(getRepresentativePoint(geometry), {lat: 42.5, lon: 18.125});
});

test('drops a relation whose ways close no ring', async () => {
  const ways = [
    {
      id: 1,
      points: [
        [18, 42],
        [19, 42],
        [19, 43],
      ],
    },
  ];
  assert.deepEqual(await readExtract(buildMultipolygon(ways)), []);
});

test('refuses a file that ends inside a block', async () => {
  await writeSyntheticMontenegro(filePath);
  await truncate(filePath, (await readFile(filePath)).length - 20);
  await assertRefused(/truncated or corrupt/);
});

test('refuses a file with a corrupt block', async () => {
  await writeSyntheticMontenegro(filePath);
  await writeFile(filePath, (await readFile(filePath)).fill(0xff, 200, 300));
  await assertRefused(/truncated or corrupt/);
});

test('refuses a web page saved under the name of an extract', async () => {
  await writeFile(filePath, '<!doctype html><title>404 Not Found</title>');
  await assertRefused(/is not an OpenStreetMap PBF file/);
});

test('refuses a file above the size limit', async () => {
  await writeSyntheticMontenegro(filePath);
  await truncate(filePath, MAX_EXTRACT_BYTES + 1);
  await assertRefused(/the limit for an extract is 100 MB/);
});

test('names a file that does not exist', async () => {
  await rm(filePath, {force: true});
  await assertRefused(/Cannot read .*extract\.osm\.pbf/);
});
