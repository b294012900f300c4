import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import {unzipSync} from 'fflate';
import {createArchive} from '../../src/publishing/createArchive.js';

const ENTRIES = [
  {path: 'guide.json', bytes: Buffer.alloc(1000, 'a'), isCompressed: true},
  {path: '7/70/47.png', bytes: Buffer.alloc(500, 'b'), isCompressed: false},
];

function createArchiveInTimeZone(timeZone) {
  const moduleUrl = import.meta
    .resolve('../../src/publishing/createArchive.js');
  const script = `
    import {createArchive} from ${JSON.stringify(moduleUrl)};
    process.stdout.write(createArchive([{path: 'a', bytes: Buffer.from('a')}]).archive);`;
  return execFileSync(process.execPath, ['--input-type=module', '-e', script], {
    env: {TZ: timeZone},
  });
}

test('an archive unpacks to its entries', () => {
  const files = unzipSync(createArchive(ENTRIES).archive);
  for (const {path, bytes} of ENTRIES) {
    assert.deepEqual(Buffer.from(files[path]), bytes);
  }
});

test('unpackedSizeBytes is the sum of the entry sizes', () => {
  assert.equal(createArchive(ENTRIES).unpackedSizeBytes, 1500);
});

test('only an entry with isCompressed is deflated', () => {
  const {archive} = createArchive(ENTRIES);
  assert.deepEqual(
    ENTRIES.map(({bytes}) => archive.includes(bytes)),
    [false, true],
  );
});

test('the bytes do not depend on the order of the entries', () => {
  assert.deepEqual(createArchive(ENTRIES.toReversed()), createArchive(ENTRIES));
});

test('the bytes do not depend on the time zone', () => {
  assert.deepEqual(
    createArchiveInTimeZone('Pacific/Auckland'),
    createArchiveInTimeZone('America/Los_Angeles'),
  );
});

test('more entries than a zip can count are refused', () => {
  assert.throws(
    () => createArchive(Array(65_536).fill(ENTRIES[0])),
    RangeError,
  );
});
