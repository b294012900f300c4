import {runInTransaction} from '../database/runInTransaction.js';

const MAX_REVIEWS_PER_PLACE = 20;

// Text is ordered with COLLATE "C", so the bundle's bytes do not depend on the database's locale.

const PLACES_SQL = `
  SELECT id, category, subcategory, name_ru AS "nameRu", name_en AS "nameEn",
    name_local AS "nameLocal", aliases, desc_ru AS "descRu", desc_en AS "descEn",
    facts_ru AS "factsRu", facts_en AS "factsEn", tip_ru AS "tipRu", tip_en AS "tipEn", lat, lon,
    town_id AS "townId", address, phone, website, hours, has_wifi AS "hasWifi",
    accepts_cards AS "acceptsCards", is_featured AS "isFeatured", prominence,
    COALESCE(places.price_level, scores.price_level) AS "priceLevel", scores.rating,
    COALESCE(scores.rating_count, 0) AS "ratingCount"
  FROM places
  LEFT JOIN (
    SELECT place_id AS id, round(avg(score), 1)::float8 AS rating,
      count(*)::integer AS rating_count, round(avg(price_level))::smallint AS price_level
    FROM reviews WHERE status = 'approved' GROUP BY place_id
  ) scores USING (id)
  ORDER BY id COLLATE "C"`;

const TOWNS_SQL = `
  SELECT id, name, name_ru AS "nameRu", name_en AS "nameEn", aliases, lat, lon,
    is_municipal_seat AS "isMunicipalSeat", municipality_code AS "municipalityCode"
  FROM towns
  ORDER BY id COLLATE "C"`;

// An event whose place is no longer listed falls back to its town.
const EVENTS_SQL = `
  SELECT events.id, kind, title_ru AS "titleRu", title_en AS "titleEn",
    events.desc_ru AS "descRu", events.desc_en AS "descEn", recurrence,
    start_date AS "startDate", end_date AS "endDate", participation,
    COALESCE(towns.name, '') AS town, towns.id AS "townId", places.id AS "placeId",
    COALESCE(places.lat, towns.lat) AS lat, COALESCE(places.lon, towns.lon) AS lon
  FROM events
  LEFT JOIN places ON places.id = events.place_id
  LEFT JOIN towns ON towns.id = COALESCE(events.town_id, places.town_id)`;

const REVIEWS_SQL = `
  SELECT id, place_id AS "placeId", text, author, created_at AS "createdAt", score
  FROM (
    SELECT *, row_number() OVER (
      PARTITION BY place_id ORDER BY created_at DESC, id COLLATE "C"
    ) AS recency_rank
    FROM reviews
    WHERE status = 'approved' AND place_id IN (SELECT id FROM places)
  ) ranked
  WHERE recency_rank <= $1
  ORDER BY place_id COLLATE "C", recency_rank`;

const PHOTOS_SQL = `
  SELECT file_name AS "fileName", place_id AS "placeId", author, licence, image, thumbnail
  FROM photos
  WHERE place_id IN (SELECT id FROM places)
  ORDER BY place_id COLLATE "C", sort_index`;

const CLIMATE_NORMALS_SQL = `
  SELECT town_id AS "townId", station_name_ru AS "stationNameRu",
    station_name_en AS "stationNameEn", is_elevation_corrected AS "isElevationCorrected", months
  FROM climate_normals
  ORDER BY town_id COLLATE "C"`;

const PRACTICAL_FACTS_SQL = `
  SELECT id, title_ru AS "titleRu", title_en AS "titleEn", text_ru AS "textRu",
    text_en AS "textEn", checked_on AS "checkedOn"
  FROM practical_facts
  ORDER BY sort_index`;

/** Reads all rows of the guide as of one moment, so a concurrent import is seen whole or not at all. */
export function readGuideSnapshot(pool) {
  return runInTransaction(pool, async client => {
    await client.query(
      'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
    );
    const selectRows = async (sql, values) =>
      (await client.query(sql, values)).rows;
    return {
      places: await selectRows(PLACES_SQL),
      towns: await selectRows(TOWNS_SQL),
      events: await selectRows(EVENTS_SQL),
      reviews: await selectRows(REVIEWS_SQL, [MAX_REVIEWS_PER_PLACE]),
      photos: await selectRows(PHOTOS_SQL),
      climateNormals: await selectRows(CLIMATE_NORMALS_SQL),
      practicalFacts: await selectRows(PRACTICAL_FACTS_SQL),
    };
  });
}
