export async function listRunningAds(database, date) {
  const {rows} = await database.query(
    `SELECT id, language, text, url, town_id AS "townId", category
     FROM ads
     WHERE $1 BETWEEN start_date AND end_date`,
    [date],
  );
  return rows;
}

export async function deleteAds(client, ids) {
  await client.query('DELETE FROM ads WHERE id = ANY($1)', [ids]);
}

/** `records` have the table's column names. */
export async function insertAds(client, records) {
  await client.query(
    'INSERT INTO ads SELECT * FROM json_populate_recordset(NULL::ads, $1)',
    [JSON.stringify(records)],
  );
}
