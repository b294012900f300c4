// A query that runs on every request has a `name`, so that each connection plans it once.

export async function listFoodPlaceIds(database) {
  const {rows} = await database.query(
    `SELECT id FROM places WHERE category = 'food'`,
  );
  return rows.map(row => row.id);
}

export async function listApprovedReviews(database, {placeId, limit}) {
  const {rows} = await database.query({
    name: 'listApprovedReviews',
    text: `SELECT id, text, author, score,
       to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt"
     FROM reviews
     WHERE place_id = $1 AND status = 'approved'
     ORDER BY created_at DESC, id
     LIMIT $2`,
    values: [placeId, limit],
  });
  return rows;
}

/** Returns false, and stores nothing, when a review with this id exists. */
export async function insertPendingReview(database, review) {
  const {rowCount} = await database.query({
    name: 'insertPendingReview',
    text: `INSERT INTO reviews (id, place_id, status, score, price_level, text, author, created_at)
     VALUES ($1, $2, 'pending', $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    values: [
      review.id,
      review.placeId,
      review.score,
      review.priceLevel,
      review.text,
      review.author,
      review.createdAt,
    ],
  });
  return rowCount === 1;
}

export async function findReviewStatus(database, id) {
  const {rows} = await database.query({
    name: 'findReviewStatus',
    text: 'SELECT status FROM reviews WHERE id = $1',
    values: [id],
  });
  return rows[0]?.status;
}

/** Oldest first. `placeName` is null when the place is no longer listed. */
export async function listReviewsByStatus(database, status) {
  const {rows} = await database.query(
    `SELECT reviews.id, place_id AS "placeId", places.name_local AS "placeName", score,
       reviews.price_level AS "priceLevel", text, author, created_at AS "createdAt"
     FROM reviews
     LEFT JOIN places ON places.id = reviews.place_id
     WHERE status = $1
     ORDER BY created_at, reviews.id`,
    [status],
  );
  return rows;
}

/** Returns the members of `ids` that exist. */
export async function updateReviewStatuses(client, ids, status) {
  const {rows} = await client.query(
    'UPDATE reviews SET status = $2 WHERE id = ANY($1) RETURNING id',
    [ids, status],
  );
  return rows.map(row => row.id);
}

/** Returns a Map from each stored member of `ids` to its place id. */
export async function getReviewPlaceIds(client, ids) {
  const {rows} = await client.query(
    'SELECT id, place_id FROM reviews WHERE id = ANY($1)',
    [ids],
  );
  return new Map(rows.map(row => [row.id, row.place_id]));
}

/** `records` have the table's column names. A stored review keeps its status, so a rejection lasts. */
export async function upsertImportedReviews(client, records) {
  await client.query(
    `INSERT INTO reviews (id, place_id, status, score, price_level, text, author, created_at)
     SELECT id, place_id, 'approved', score, price_level, text, author, created_at
     FROM json_populate_recordset(NULL::reviews, $1)
     ON CONFLICT (id) DO UPDATE SET score = excluded.score, price_level = excluded.price_level,
       text = excluded.text, author = excluded.author, created_at = excluded.created_at`,
    [JSON.stringify(records)],
  );
}
