-- Up Migration

CREATE TABLE events (
  id text NOT NULL,
  -- An operator event replaces the editorial event with the same id in its own year.
  source text NOT NULL CHECK (source IN ('editorial', 'operator')),
  kind text NOT NULL CHECK (kind IN ('state_holiday', 'religious_holiday', 'observance', 'festival')),
  title_ru text NOT NULL,
  title_en text NOT NULL,
  desc_ru text NOT NULL,
  desc_en text NOT NULL,
  -- Editorial events have a recurrence rule; operator events have dates.
  recurrence jsonb,
  start_date date,
  end_date date,
  town_id text REFERENCES towns,
  place_id text,
  participation text NOT NULL CHECK (participation IN ('join', 'watch', 'both')),
  UNIQUE (id, source, start_date),
  CHECK ((recurrence IS NULL) = (start_date IS NOT NULL AND end_date IS NOT NULL)),
  CHECK (end_date >= start_date)
);

-- The station's monthly normals, already corrected to the town's elevation.
CREATE TABLE climate_normals (
  town_id text PRIMARY KEY REFERENCES towns ON DELETE CASCADE,
  station_name_ru text NOT NULL,
  station_name_en text NOT NULL,
  is_elevation_corrected boolean NOT NULL,
  months jsonb NOT NULL
);

CREATE TABLE practical_facts (
  id text PRIMARY KEY,
  sort_index integer NOT NULL,
  title_ru text NOT NULL,
  title_en text NOT NULL,
  text_ru text NOT NULL,
  text_en text NOT NULL,
  checked_on date NOT NULL
);

CREATE TABLE photos (
  file_name text PRIMARY KEY,
  place_id text NOT NULL,
  sort_index integer NOT NULL,
  author text NOT NULL,
  licence text NOT NULL,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL
);

-- Down Migration

DROP TABLE photos, practical_facts, climate_normals, events;
