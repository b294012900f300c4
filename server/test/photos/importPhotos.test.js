import assert from 'node:assert/strict';
import {mkdirSync, symlinkSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {afterEach, beforeEach, test} from 'node:test';
import sharp from 'sharp';
import {importPhotos} from '../../src/importers/photos/importPhotos.js';
import {importTestContent} from '../support/contentFixtures.js';
import {createTemporaryDirectory} from '../support/createTemporaryDirectory.js';
import {createTestDatabase} from '../support/createTestDatabase.js';

const VALID_ROW = 'wide.jpg,putokaz-fort,A. Author,CC0';
const ROTATED_90_DEGREES = 6;

let pool;
let dropSchema;
let photoDirectory;

function createImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

const resolvePhotoPath = fileName => path.join(photoDirectory, fileName);

function importRows(...rows) {
  const lines = ['file,place_id,author,licence', ...rows];
  writeFileSync(resolvePhotoPath('photos.csv'), lines.join('\n'));
  return importPhotos({pool, photoDirectory});
}

async function listPhotos() {
  return (await pool.query('SELECT * FROM photos ORDER BY sort_index')).rows;
}

async function readStoredMetadata(column) {
  const [photo] = await listPhotos();
  return sharp(photo[column]).metadata();
}

async function describeStoredImage(column) {
  const {format, width, height} = await readStoredMetadata(column);
  return `${format} ${width}x${height}`;
}

beforeEach(async t => {
  ({pool, dropSchema} = await createTestDatabase());
  await importTestContent(t, pool);
  photoDirectory = path.join(createTemporaryDirectory(t), 'photos');
  mkdirSync(photoDirectory);
  await createImage(2160, 1080).toFile(resolvePhotoPath('wide.jpg'));
  await createImage(10, 10).toFile(resolvePhotoPath('../outside.jpg'));
  symlinkSync(resolvePhotoPath('../outside.jpg'), resolvePhotoPath('link.jpg'));
  writeFileSync(resolvePhotoPath('text.jpg'), 'not an image');
});
afterEach(() => dropSchema());

test('a large photo is reduced to 1080 px', async () => {
  await importRows(VALID_ROW);

  assert.equal(await describeStoredImage('image'), 'jpeg 1080x540');
});

test('a thumbnail is cropped to 384 x 288 px', async () => {
  await importRows(VALID_ROW);

  assert.equal(await describeStoredImage('thumbnail'), 'jpeg 384x288');
});

test('a small PNG becomes a JPEG of the same size', async () => {
  await createImage(600, 400).toFile(resolvePhotoPath('small.png'));

  await importRows('small.png,putokaz-fort,A. Author,CC0');

  assert.equal(await describeStoredImage('image'), 'jpeg 600x400');
});

test('the EXIF orientation is applied', async () => {
  await createImage(600, 400)
    .withMetadata({orientation: ROTATED_90_DEGREES})
    .toFile(resolvePhotoPath('wide.jpg'));

  await importRows(VALID_ROW);

  assert.equal(await describeStoredImage('image'), 'jpeg 400x600');
});

test('EXIF metadata is stripped', async () => {
  await createImage(600, 400)
    .withExif({IFD0: {Model: 'Camera'}})
    .toFile(resolvePhotoPath('wide.jpg'));

  await importRows(VALID_ROW);

  assert.equal((await readStoredMetadata('image')).exif, undefined);
});

test("a place's photos keep the order of their rows", async () => {
  await importRows(
    'wide.jpg,putokaz-fort,First,CC0',
    'wide.jpg,putokaz-fort,Second,CC0',
  );

  assert.deepEqual(
    (await listPhotos()).map(photo => [photo.file_name, photo.author]),
    [
      ['putokaz-fort-1.jpg', 'First'],
      ['putokaz-fort-2.jpg', 'Second'],
    ],
  );
});

test('an import replaces the earlier photos', async () => {
  await importRows(VALID_ROW, VALID_ROW);

  await importRows(VALID_ROW);

  assert.equal((await listPhotos()).length, 1);
});

test('a failed import keeps the earlier photos', async () => {
  await importRows(VALID_ROW, VALID_ROW);

  await assert.rejects(importRows(VALID_ROW, 'text.jpg,putokaz-fort,A,CC0'));

  assert.equal((await listPhotos()).length, 2);
});

test('a place that the operator has hidden does not block the import', async () => {
  await pool.query(
    `INSERT INTO operator_places (id, is_hidden) VALUES ('putokaz-fort', true)`,
  );

  assert.equal((await importRows(VALID_ROW)).photoCount, 1);
});

// prettier-ignore
const ERROR_CASES = [
  ['a missing file', 'absent.jpg,putokaz-fort,A,CC0', /^Row 2, column file: "absent.jpg": the file does not exist/],
  ['a file that is no image', 'text.jpg,putokaz-fort,A,CC0', /^Row 2, column file: "text.jpg": not a readable image/],
  ['a path that leaves the directory', '../outside.jpg,putokaz-fort,A,CC0', /^Row 2, column file: .* the path leaves/],
  ['a link that leaves the directory', 'link.jpg,putokaz-fort,A,CC0', /^Row 2, column file: .* symbolic link leaves/],
  ['an unknown place', 'wide.jpg,osm-way-9,A,CC0', /^Row 2, column place_id: "osm-way-9": unknown place/],
  ['a missing author', 'wide.jpg,putokaz-fort,,CC0', /^Row 2, column author: a value is required/],
  ['a missing licence', 'wide.jpg,putokaz-fort,A,', /^Row 2, column licence: a value is required/],
  ['a list without rows', '', /no rows below its header/],
];

for (const [name, row, message] of ERROR_CASES) {
  test(`refuses ${name}`, async () => {
    await assert.rejects(importRows(row), {name: 'InputError', message});
  });
}
