-- Up Migration

-- Numbers builds in the order in which they start.
CREATE SEQUENCE artifact_build_numbers AS integer;

-- The current version of each downloadable file.
CREATE TABLE artifacts (
  id text PRIMARY KEY,
  version integer NOT NULL,
  build_number integer NOT NULL,
  format_version integer NOT NULL,
  file_name text NOT NULL,
  sha256 text NOT NULL,
  size_bytes integer NOT NULL,
  unpacked_size_bytes integer NOT NULL,
  metadata jsonb NOT NULL
);

-- Files of earlier versions, kept for the downloads in progress.
CREATE TABLE superseded_files (
  file_name text PRIMARY KEY,
  superseded_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE superseded_files, artifacts;
DROP SEQUENCE artifact_build_numbers;
