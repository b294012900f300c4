const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {strToU8, zipSync} = require('fflate');
const regions = require('./fixtures/regions.json');

const readFixture = fileName =>
  new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));

const PHOTO_BYTES = readFixture('photo.jpg');
const TILE_BYTES = readFixture('tile.png');
// At zoom 6 this one tile covers the whole country.
const TILE_PATH = '6/35/23.png';

/** Bytes that differ at every offset and between seeds, so that a misplaced range changes the checksum. */
function createPadding(byteCount, seed) {
  return new Uint8Array(
    createHash('shake128', {outputLength: byteCount}).update(seed).digest(),
  );
}

/**
 * The published files and their manifest. Every publication raises the
 * version; the files of earlier versions stay in `archivesByUrl`.
 */
function createArtifacts() {
  const entriesById = new Map();
  const archivesByUrl = new Map();

  /** `paddingBytes` enlarges the archive; other options override manifest fields. */
  function publishArtifact(id, files, {paddingBytes = 16, ...overrides} = {}) {
    const version = (entriesById.get(id)?.version ?? 0) + 1;
    const archiveFiles = {
      ...files,
      'padding.bin': createPadding(paddingBytes, `${id}-${version}`),
    };
    const archive = zipSync(archiveFiles, {level: 0, mtime: '2027-01-01'});
    const sha256 = createHash('sha256').update(archive).digest('hex');
    const entry = {
      version,
      formatVersion: 1,
      sizeBytes: archive.length,
      unpackedSizeBytes: Object.values(archiveFiles).reduce(
        (byteCount, bytes) => byteCount + bytes.length,
        0,
      ),
      sha256,
      url: `/files/${id}-${sha256}.zip`,
      ...overrides,
    };
    entriesById.set(id, entry);
    archivesByUrl.set(entry.url, archive);
    return entry;
  }

  return {
    archivesByUrl,

    removeArtifacts() {
      entriesById.clear();
      archivesByUrl.clear();
    },

    getManifest: () => ({
      bundle: entriesById.get('guide') ?? null,
      regions: regions.flatMap(({id}) => entriesById.get(id) ?? []),
    }),

    publishGuide(guide, options) {
      const photoFiles = guide.photos
        .flatMap(photo => [photo.path, photo.thumbnailPath])
        .map(photoPath => [photoPath, PHOTO_BYTES]);
      return publishArtifact(
        'guide',
        {
          'guide.json': strToU8(JSON.stringify(guide)),
          ...Object.fromEntries(photoFiles),
        },
        {formatVersion: guide.formatVersion, ...options},
      );
    },

    publishRegion(id, options) {
      return publishArtifact(
        id,
        {[TILE_PATH]: TILE_BYTES},
        {...regions.find(region => region.id === id), ...options},
      );
    },
  };
}

module.exports = {createArtifacts};
