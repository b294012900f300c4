export async function allocateBuildNumber(database) {
  const {rows} = await database.query(
    `SELECT nextval('artifact_build_numbers')::integer AS "buildNumber"`,
  );
  return rows[0].buildNumber;
}

/** Blocks other publications, but no reader, until the transaction ends. */
export async function lockArtifacts(client) {
  await client.query('LOCK TABLE artifacts IN EXCLUSIVE MODE');
}

export async function listArtifacts(database) {
  const {rows} = await database.query(
    `SELECT id, version, build_number AS "buildNumber", format_version AS "formatVersion",
       file_name AS "fileName", sha256, size_bytes AS "sizeBytes",
       unpacked_size_bytes AS "unpackedSizeBytes", metadata
     FROM artifacts`,
  );
  return rows;
}

export async function upsertArtifact(client, artifact) {
  await client.query(
    `INSERT INTO artifacts (id, version, build_number, format_version, file_name, sha256,
       size_bytes, unpacked_size_bytes, metadata)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET version = $2, build_number = $3, format_version = $4,
       file_name = $5, sha256 = $6, size_bytes = $7, unpacked_size_bytes = $8, metadata = $9`,
    [
      artifact.id,
      artifact.version,
      artifact.buildNumber,
      artifact.formatVersion,
      artifact.fileName,
      artifact.sha256,
      artifact.sizeBytes,
      artifact.unpackedSizeBytes,
      artifact.metadata,
    ],
  );
}

export async function markFileSuperseded(client, fileName) {
  await client.query(
    `INSERT INTO superseded_files (file_name, superseded_at) VALUES ($1, now())
     ON CONFLICT (file_name) DO UPDATE SET superseded_at = now()`,
    [fileName],
  );
}

/** Returns the names of the deleted records. A file that is current again is never among them. */
export async function deleteExpiredFileRecords(client, retentionDays) {
  const {rows} = await client.query(
    `DELETE FROM superseded_files
     WHERE superseded_at < now() - make_interval(days => $1)
       AND file_name NOT IN (SELECT file_name FROM artifacts)
     RETURNING file_name AS "fileName"`,
    [retentionDays],
  );
  return rows.map(row => row.fileName);
}
