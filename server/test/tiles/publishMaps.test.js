import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {unzipSync} from 'fflate';
import sharp from 'sharp';
import {publishMaps} from '../../src/publishing/publishMaps.js';
import {listArtifacts} from '../../src/queries/artifacts.js';
import {listStreetLevelPlaces} from '../../src/queries/mapContent.js';
import {createTestDatabase} from '../support/createTestDatabase.js';
import {writeSyntheticExtract} from '../support/writeSyntheticExtract.js';

let database;
let artifactDirectory;
let packs;

function publishTestMaps(extractPath) {
  return publishMaps({pool: database.pool, artifactDirectory, extractPath});
}

async function readPack({id, fileName, metadata}) {
  const archive = await readFile(path.join(artifactDirectory, fileName));
  return [id, {metadata, tiles: unzipSync(archive)}];
}

before(async () => {
  database = await createTestDatabase();
  artifactDirectory = await mkdtemp(path.join(tmpdir(), 'putokaz-maps-'));
  await database.pool.query(`
    INSERT INTO towns (id, source, name, name_ru, name_en, lat, lon, municipality_code)
    VALUES ('kotor', 'editorial', 'Kotor', 'Котор', 'Kotor', 42.4247, 18.7712, 'ME-10')
  `);
  await publishTestMaps();
  const artifacts = await listArtifacts(database.pool);
  packs = Object.fromEntries(await Promise.all(artifacts.map(readPack)));
});

after(async () => {
  await database.dropSchema();
  await rm(artifactDirectory, {recursive: true});
});

test('without an extract the packs describe overview zooms', () => {
  const {name, minZoom, maxZoom, nativeZooms} = packs.coast.metadata;

  assert.deepEqual(
    {name, minZoom, maxZoom, nativeZooms},
    {name: 'Coast', minZoom: 7, maxZoom: 12, nativeZooms: [10, 12]},
  );
});

test('a tile is a palette PNG of 512 pixels', async () => {
  const {width, height, isPalette} = await sharp(
    packs.north.tiles['7/70/47.png'],
  ).metadata();

  assert.deepEqual(
    {width, height, isPalette},
    {width: 512, height: 512, isPalette: true},
  );
});

test('a tile on a region boundary is the same in both packs', () => {
  const tilePath = Object.keys(packs.coast.tiles).find(
    candidate =>
      candidate.startsWith('12/') && candidate in packs.central.tiles,
  );

  assert.ok(tilePath);
  assert.deepEqual(packs.coast.tiles[tilePath], packs.central.tiles[tilePath]);
});

test('unchanged input raises no version', async () => {
  const results = await publishTestMaps();

  assert.deepEqual(
    results.map(result => result.version),
    [1, 1, 1],
  );
});

test('an extract without the border is rejected and the packs stay', async () => {
  const extractPath = path.join(artifactDirectory, 'partial.osm.pbf');
  await writeSyntheticExtract(extractPath, {
    nodes: [
      {id: 1, lat: 42.42, lon: 18.77, tags: {place: 'town', name: 'Kotor'}},
    ],
  });
  const expectedArtifacts = await listArtifacts(database.pool);

  await assert.rejects(publishTestMaps(extractPath), {
    name: 'InputError',
    message: /ISO3166-1=ME/,
  });
  assert.deepEqual(await listArtifacts(database.pool), expectedArtifacts);
});

test('a hospital needs a street-level map and a car park does not', async () => {
  await database.pool.query(`
    INSERT INTO osm_places (id, category, subcategory, name_ru, name_en, name_local, lat, lon, town_id)
    VALUES ('osm-node-1', 'other', 'hospital', 'a', 'a', 'a', 42.41, 18.76, 'kotor'),
           ('osm-node-2', 'other', 'parking', 'b', 'b', 'b', 42.42, 18.77, 'kotor')
  `);

  assert.deepEqual(await listStreetLevelPlaces(database.pool), [
    {lat: 42.41, lon: 18.76},
  ]);
});
