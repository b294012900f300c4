-- Up Migration

CREATE TABLE towns (
  id text PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('editorial', 'osm')),
  osm_id text UNIQUE,
  name text NOT NULL,
  name_ru text NOT NULL,
  name_en text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  municipality_code text NOT NULL,
  is_municipal_seat boolean NOT NULL DEFAULT false
);

-- Each source of places has its own table, so that an import replaces only its own rows.
CREATE TABLE osm_places (
  id text PRIMARY KEY,
  -- The OSM objects merged into this place. The object that gave the id may have vanished.
  member_ids text[] NOT NULL DEFAULT '{}',
  category text NOT NULL,
  subcategory text NOT NULL,
  name_ru text NOT NULL,
  name_en text NOT NULL,
  name_local text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  town_id text NOT NULL REFERENCES towns,
  address text,
  phone text,
  website text,
  hours text,
  has_wifi boolean NOT NULL DEFAULT false,
  accepts_cards boolean,
  prominence smallint NOT NULL DEFAULT 0
);

CREATE TABLE editorial_places (
  id text PRIMARY KEY,
  -- Other OSM objects that describe the same sight; the places view hides them.
  duplicate_ids text[] NOT NULL DEFAULT '{}',
  subcategory text NOT NULL,
  name_ru text NOT NULL,
  name_en text NOT NULL,
  name_local text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  desc_ru text NOT NULL,
  desc_en text NOT NULL,
  facts_ru text[] NOT NULL,
  facts_en text[] NOT NULL,
  tip_ru text,
  tip_en text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  town_id text NOT NULL REFERENCES towns,
  is_featured boolean NOT NULL DEFAULT false
);

-- A new place, or a correction in which NULL keeps the value of the other sources.
CREATE TABLE operator_places (
  id text PRIMARY KEY,
  category text,
  subcategory text,
  name_ru text,
  name_en text,
  name_local text,
  desc_ru text,
  desc_en text,
  lat double precision,
  lon double precision,
  town_id text REFERENCES towns,
  address text,
  phone text,
  website text,
  hours text,
  has_wifi boolean,
  accepts_cards boolean,
  price_level smallint CHECK (price_level BETWEEN 1 AND 4),
  is_hidden boolean
);

-- The OSM places that are an editorial sight under another id. import:osm merges these itself,
-- by finer rules; this view covers the sights that import:content has added since.
CREATE VIEW editorial_duplicates AS
SELECT unnest(duplicate_ids) AS id FROM editorial_places
UNION
SELECT osm.id
FROM osm_places osm, unnest(osm.member_ids) AS member_id
WHERE member_id IN (SELECT unnest(duplicate_ids || id) FROM editorial_places)
UNION
SELECT osm.id
FROM (
  SELECT *, lower(unnest(ARRAY[name_local, name_en, name_ru] || aliases)) AS name
  FROM editorial_places
) ed
JOIN (
  SELECT *, lower(unnest(ARRAY[name_local, name_en, name_ru])) AS name
  FROM osm_places WHERE category = 'sight' OR subcategory = 'settlement'
) osm USING (name)
WHERE (osm.subcategory IN (ed.subcategory, 'landmark')
    OR (osm.subcategory = 'settlement' AND ed.subcategory IN ('town', 'old_town') AND name = lower(ed.name_local)))
  -- About 300 m.
  AND abs(osm.lat - ed.lat) < 0.0027 AND abs(osm.lon - ed.lon) < 0.0037;

-- Operator fields override editorial ones, which override OSM's.
CREATE VIEW places AS
SELECT * FROM (
  SELECT
    id,
    COALESCE(op.category, CASE WHEN ed.id IS NOT NULL THEN 'sight' END, osm.category) AS category,
    COALESCE(op.subcategory, ed.subcategory, osm.subcategory) AS subcategory,
    COALESCE(op.name_ru, ed.name_ru, town.name_ru, osm.name_ru) AS name_ru,
    COALESCE(op.name_en, ed.name_en, town.name_en, osm.name_en) AS name_en,
    COALESCE(op.name_local, ed.name_local, town.name, osm.name_local) AS name_local,
    COALESCE(ed.aliases, '{}') || COALESCE(town.aliases, '{}') || COALESCE(osm.aliases, '{}') AS aliases,
    COALESCE(op.desc_ru, ed.desc_ru, '') AS desc_ru,
    COALESCE(op.desc_en, ed.desc_en, '') AS desc_en,
    COALESCE(ed.facts_ru, '{}') AS facts_ru,
    COALESCE(ed.facts_en, '{}') AS facts_en,
    COALESCE(ed.tip_ru, '') AS tip_ru,
    COALESCE(ed.tip_en, '') AS tip_en,
    COALESCE(op.lat, ed.lat, osm.lat) AS lat,
    COALESCE(op.lon, ed.lon, osm.lon) AS lon,
    COALESCE(op.town_id, ed.town_id, osm.town_id) AS town_id,
    COALESCE(op.address, osm.address, '') AS address,
    COALESCE(op.phone, osm.phone) AS phone,
    COALESCE(op.website, osm.website) AS website,
    COALESCE(op.hours, osm.hours) AS hours,
    COALESCE(op.has_wifi, osm.has_wifi, false) AS has_wifi,
    COALESCE(op.accepts_cards, osm.accepts_cards) AS accepts_cards,
    op.price_level,
    ed.id IS NOT NULL AS is_editorial,
    COALESCE(ed.is_featured, false) AS is_featured,
    CASE
      WHEN ed.is_featured OR town.is_municipal_seat THEN 3
      WHEN ed.id IS NOT NULL OR town.osm_id IS NOT NULL THEN 2
      ELSE COALESCE(osm.prominence, 0)
    END AS prominence
  FROM osm_places osm
  FULL JOIN editorial_places ed USING (id)
  FULL JOIN operator_places op USING (id)
  -- A settlement that is one of the towns takes the town's names.
  LEFT JOIN (
    SELECT osm_id, name, name_ru, name_en, aliases, is_municipal_seat FROM towns
  ) town ON town.osm_id = id
  WHERE op.is_hidden IS NOT TRUE
    AND (ed.id IS NOT NULL OR id NOT IN (SELECT id FROM editorial_duplicates))
) merged
-- A correction whose OSM object has vanished is incomplete, and is left out.
WHERE (category, subcategory, name_ru, name_en, name_local, lat, lon, town_id) IS NOT NULL;

-- Down Migration

DROP VIEW places, editorial_duplicates;
DROP TABLE operator_places, editorial_places, osm_places, towns;
