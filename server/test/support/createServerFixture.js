import {createTemporaryDirectory} from './createTemporaryDirectory.js';
import {createTestDatabase} from './createTestDatabase.js';

export const CAFE_ID = 'osm-node-1';
export const PHARMACY_ID = 'osm-node-2';

// The maximum is 10 °C in January and rises by 1 °C a month.
const MONTHLY_NORMALS = Array.from({length: 12}, (_, monthIndex) => ({
  tMax: 10 + monthIndex,
  tMin: monthIndex,
  precipDays: 3,
  precipMm: 30,
}));

async function insertFixtureRows(pool) {
  await pool.query(
    `INSERT INTO towns (id, source, name, name_ru, name_en, lat, lon, municipality_code) VALUES
       ('kotor', 'editorial', 'Kotor', 'Котор', 'Kotor', 42.4247, 18.7712, 'ME-10'),
       ('zabljak', 'editorial', 'Žabljak', 'Жабляк', 'Žabljak', 43.155, 19.123, 'ME-21'),
       ('dobrota', 'osm', 'Dobrota', 'Доброта', 'Dobrota', 42.454, 18.768, 'ME-10')`,
  );
  await pool.query(
    `INSERT INTO climate_normals (town_id, station_name_ru, station_name_en, is_elevation_corrected, months)
     SELECT id, name_ru, name_en, false, $1 FROM towns WHERE source = 'editorial'`,
    [JSON.stringify(MONTHLY_NORMALS)],
  );
  await pool.query(
    `INSERT INTO osm_places (id, category, subcategory, name_ru, name_en, name_local, lat, lon, town_id) VALUES
       ($1, 'food', 'cafe', 'Лука', 'Luka', 'Luka', 42.425, 18.771, 'kotor'),
       ($2, 'pharmacy', 'pharmacy', 'Аптека', 'Pharmacy', 'Apoteka', 42.426, 18.772, 'kotor')`,
    [CAFE_ID, PHARMACY_ID],
  );
}

/**
 * Creates a schema with three towns (Dobrota has no climate normals), a café and
 * a pharmacy, and a temporary directory. Both are removed when the test ends.
 */
export async function createServerFixture(testContext) {
  const {pool, databaseUrl, dropSchema} = await createTestDatabase();
  const directory = createTemporaryDirectory(testContext);
  testContext.after(dropSchema);
  await insertFixtureRows(pool);
  return {pool, databaseUrl, directory};
}
