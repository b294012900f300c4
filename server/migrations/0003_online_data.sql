-- Up Migration

-- place_id has no foreign key: a review outlives a place that vanishes from OSM.
CREATE TABLE reviews (
  id text PRIMARY KEY,
  place_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
  score smallint NOT NULL CHECK (score BETWEEN 1 AND 10),
  price_level smallint CHECK (price_level BETWEEN 1 AND 4),
  text text NOT NULL DEFAULT '',
  author text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL
);

CREATE INDEX reviews_approved_index ON reviews (place_id, created_at DESC, id) WHERE status = 'approved';

CREATE TABLE forecasts (
  town_id text NOT NULL REFERENCES towns ON DELETE CASCADE,
  date date NOT NULL,
  t_max double precision NOT NULL,
  t_min double precision NOT NULL CHECK (t_min <= t_max),
  weather_code smallint NOT NULL,
  precip_prob smallint NOT NULL CHECK (precip_prob BETWEEN 0 AND 100),
  PRIMARY KEY (town_id, date)
);

-- A campaign with a town_id or a category is served only to a request that names it.
CREATE TABLE ads (
  id text PRIMARY KEY,
  language text NOT NULL CHECK (language IN ('ru', 'en')),
  text text NOT NULL,
  url text NOT NULL CHECK (url LIKE 'https://%'),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  town_id text REFERENCES towns,
  category text
);

-- Down Migration

DROP TABLE ads, forecasts, reviews;
