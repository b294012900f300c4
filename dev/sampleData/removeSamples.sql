-- Installed beside the samples. Only rows with a sample id are ever deleted.
CREATE OR REPLACE PROCEDURE remove_samples() LANGUAGE sql AS $$
  DELETE FROM reviews WHERE id LIKE 'putokaz-sample-%';
  DELETE FROM ads WHERE id LIKE 'putokaz-sample-%';
  DELETE FROM operator_places WHERE id LIKE 'putokaz-sample-%';
$$;

CREATE OR REPLACE FUNCTION remove_samples_on_import() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CALL remove_samples();
  RETURN NULL;
END $$;

-- The server knows nothing of samples. Without this trigger, running `import:osm` and
-- `publish:guide` on a development database would publish them among real businesses.
DROP TRIGGER IF EXISTS remove_samples ON osm_places;
CREATE TRIGGER remove_samples BEFORE INSERT ON osm_places
  FOR EACH STATEMENT EXECUTE FUNCTION remove_samples_on_import();
