export async function listTownNormals(database) {
  const {rows} = await database.query(
    'SELECT town_id AS "townId", months FROM climate_normals ORDER BY town_id',
  );
  return rows;
}

export async function listImportedForecasts(database, dates) {
  const {rows} = await database.query(
    `SELECT town_id AS "townId", date, t_max AS "tMax", t_min AS "tMin",
       weather_code AS "weatherCode", precip_prob AS "precipProb"
     FROM forecasts
     WHERE date = ANY($1)`,
    [dates],
  );
  return rows;
}

/** `records` have the table's column names. */
export async function upsertForecasts(client, records) {
  await client.query(
    `INSERT INTO forecasts
     SELECT * FROM json_populate_recordset(NULL::forecasts, $1)
     ON CONFLICT (town_id, date) DO UPDATE SET t_max = excluded.t_max, t_min = excluded.t_min,
       weather_code = excluded.weather_code, precip_prob = excluded.precip_prob`,
    [JSON.stringify(records)],
  );
}
