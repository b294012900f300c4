const REFERENCING_TABLES = [
  'osm_places',
  'editorial_places',
  'operator_places',
  'events',
  'forecasts',
  'ads',
];

/** Blocks other imports that write towns, but no reader, until the transaction ends. */
export async function lockTowns(client) {
  await client.query('LOCK TABLE towns IN SHARE ROW EXCLUSIVE MODE');
}

export async function listTowns(client) {
  const {rows} = await client.query(
    `SELECT id, source, osm_id AS "osmId", name, name_ru AS "nameRu", name_en AS "nameEn",
       aliases, lat, lon, municipality_code AS "municipalityCode",
       is_municipal_seat AS "isMunicipalSeat"
     FROM towns ORDER BY id COLLATE "C"`,
  );
  return rows;
}

/** Gives a town the unused id `newId`, and moves every row that refers to it. */
export async function renameTown(client, oldId, newId) {
  await client.query(
    `INSERT INTO towns (id, source, name, name_ru, name_en, aliases, lat, lon,
       municipality_code, is_municipal_seat)
     SELECT $2, source, name, name_ru, name_en, aliases, lat, lon,
       municipality_code, is_municipal_seat
     FROM towns WHERE id = $1`,
    [oldId, newId],
  );
  for (const table of REFERENCING_TABLES) {
    await client.query(`UPDATE ${table} SET town_id = $2 WHERE town_id = $1`, [
      oldId,
      newId,
    ]);
  }
  const {rows} = await client.query(
    'DELETE FROM towns WHERE id = $1 RETURNING osm_id',
    [oldId],
  );
  await client.query('UPDATE towns SET osm_id = $2 WHERE id = $1', [
    newId,
    rows[0].osm_id,
  ]);
}

export async function upsertEditorialTown(client, town) {
  await client.query(
    `INSERT INTO towns (id, source, osm_id, name, name_ru, name_en, aliases, lat, lon,
       municipality_code, is_municipal_seat)
     VALUES ($1, 'editorial', $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET source = 'editorial', osm_id = $2, name = $3, name_ru = $4,
       name_en = $5, aliases = $6, lat = $7, lon = $8, municipality_code = $9,
       is_municipal_seat = $10`,
    [
      town.id,
      town.osmId,
      town.name.local,
      town.name.ru,
      town.name.en,
      town.aliases,
      town.lat,
      town.lon,
      town.municipality,
      town.seat,
    ],
  );
}

export async function upsertOsmTowns(client, towns) {
  await client.query(
    `INSERT INTO towns (id, source, osm_id, name, name_ru, name_en, aliases, lat, lon,
       municipality_code)
     SELECT id, 'osm', "osmId", name, "nameRu", "nameEn", aliases, lat, lon, "municipalityCode"
     FROM json_to_recordset($1) AS town(id text, "osmId" text, name text, "nameRu" text,
       "nameEn" text, aliases text[], lat float8, lon float8, "municipalityCode" text)
     ON CONFLICT (id) DO UPDATE SET osm_id = excluded.osm_id, name = excluded.name,
       name_ru = excluded.name_ru, name_en = excluded.name_en, aliases = excluded.aliases,
       lat = excluded.lat, lon = excluded.lon, municipality_code = excluded.municipality_code`,
    [JSON.stringify(towns)],
  );
}

/** Deletes the towns of `source` outside `retainedIds`, unless a row refers to them. */
export async function deleteUnreferencedTowns(client, source, retainedIds) {
  const referencedIds = REFERENCING_TABLES.map(
    table => `SELECT town_id FROM ${table} WHERE town_id IS NOT NULL`,
  ).join(' UNION ');
  await client.query(
    `DELETE FROM towns
     WHERE source = $1 AND id <> ALL($2) AND id NOT IN (${referencedIds})`,
    [source, retainedIds],
  );
}

/** Changes the source of the editorial towns outside `retainedIds` to `osm`, and returns their ids. */
export async function demoteEditorialTowns(client, retainedIds) {
  const {rows} = await client.query(
    `UPDATE towns SET source = 'osm', is_municipal_seat = false
     WHERE source = 'editorial' AND id <> ALL($1)
     RETURNING id`,
    [retainedIds],
  );
  return rows.map(row => row.id).sort();
}
