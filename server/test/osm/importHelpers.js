import path from 'node:path';
import {after, beforeEach} from 'node:test';
import {importOsm} from '../../src/importers/osm/importOsm.js';
import {createTemporaryDirectory} from '../support/createTemporaryDirectory.js';
import {createTestDatabase} from '../support/createTestDatabase.js';
import {
  buildCountryExtract,
  KOTOR_CENTER,
} from '../support/syntheticMontenegro.js';
import {
  buildRectangle,
  writeSyntheticExtract,
} from '../support/writeSyntheticExtract.js';

const METERS_PER_DEGREE = 111195;

/** A node `northMeters` from the centre of Kotor. */
export function buildNode(id, tags, northMeters = 0) {
  const lat = KOTOR_CENTER.lat + northMeters / METERS_PER_DEGREE;
  return {id, tags, lat, lon: KOTOR_CENTER.lon};
}

/** A closed way of about 80 × 110 m around the centre of Kotor. */
export function buildArea(id, tags) {
  const {lat, lon} = KOTOR_CENTER;
  const box = [lon - 0.0005, lat - 0.0005, lon + 0.0005, lat + 0.0005];
  return {id, tags, points: buildRectangle(box)};
}

/** Sets up a database that is emptied before each test of the calling file. */
export async function createImportFixture() {
  const {pool, dropSchema} = await createTestDatabase();
  const filePath = path.join(createTemporaryDirectory(), 'extract.osm.pbf');
  beforeEach(() => pool.query('TRUNCATE towns, operator_places CASCADE'));
  after(dropSchema);

  async function importExtract(extract) {
    await writeSyntheticExtract(filePath, extract);
    return importOsm({pool, filePath});
  }

  /** The published places, apart from settlements. */
  async function listPlaces() {
    const {rows} = await pool.query(
      "SELECT * FROM places WHERE subcategory <> 'settlement' ORDER BY id",
    );
    return rows;
  }

  return {
    pool,
    importExtract,
    listPlaces,
    /** Imports the synthetic country with `elements` added, and returns `listPlaces()`. */
    async importPlaces(elements) {
      await importExtract(buildCountryExtract(elements));
      return listPlaces();
    },
    async insertEditorialTown({
      id,
      osmId = null,
      lat,
      lon,
      municipalityCode,
      isSeat = false,
    }) {
      await pool.query(
        `INSERT INTO towns (id, source, osm_id, name, name_ru, name_en, lat, lon, municipality_code, is_municipal_seat)
         VALUES ($1, 'editorial', $2, initcap($1), 'Город', initcap($1), $3, $4, $5, $6)`,
        [id, osmId, lat, lon, municipalityCode, isSeat],
      );
    },
    /** A fortress in the centre of Kotor, which must be among the towns. */
    async insertEditorialSight({id, duplicateIds = []}) {
      await pool.query(
        `INSERT INTO editorial_places (id, duplicate_ids, subcategory, name_ru, name_en, name_local,
           desc_ru, desc_en, facts_ru, facts_en, lat, lon, town_id)
         VALUES ($1, $2, 'fortress', 'Крепость Галеб', 'Galeb Fortress', 'Tvrđava Galeb',
           '', '', '{}', '{}', $3, $4, 'kotor')`,
        [id, duplicateIds, KOTOR_CENTER.lat, KOTOR_CENTER.lon],
      );
    },
  };
}

export function listIds(places) {
  return places.map(place => place.id);
}
