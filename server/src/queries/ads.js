import {insertRecords} from './insertRecords.js';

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
export function insertAds(client, records) {
  return insertRecords(client, 'ads', records);
}
