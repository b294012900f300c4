import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {runInTransaction} from '../database/runInTransaction.js';
import {
  allocateBuildNumber,
  deleteExpiredFileRecords,
  listArtifacts,
  lockArtifacts,
  markFileSuperseded,
  upsertArtifact,
} from '../queries/artifacts.js';

const RETENTION_DAYS = 7;
// One name is enough under the lock, and overwrites what an interrupted publication left.
const TEMPORARY_FILE_NAME = '.publication.tmp';

/** Writes `archive` atomically, unless `filePath` already holds it. */
async function storeArchive(filePath, archive) {
  if (existsSync(filePath) && archive.equals(await readFile(filePath))) {
    return;
  }
  const temporaryPath = path.join(path.dirname(filePath), TEMPORARY_FILE_NAME);
  await writeFile(temporaryPath, archive, {flush: true});
  await rename(temporaryPath, filePath);
}

async function publishArtifact({
  client,
  artifactDirectory,
  buildNumber,
  artifact: {id, formatVersion, archive, unpackedSizeBytes, metadata = {}},
}) {
  const current = (await listArtifacts(client)).find(row => row.id === id);
  // A build that started later has read newer data, and has finished first.
  if (current && current.buildNumber > buildNumber) {
    const {version, sizeBytes} = current;
    return {id, version, sizeBytes, isChanged: false};
  }

  const sha256 = createHash('sha256').update(archive).digest('hex');
  const fileName = `${id}-${sha256}.zip`;
  const sizeBytes = archive.length;
  const isChanged = current?.sha256 !== sha256;
  const version = (current?.version ?? 0) + (isChanged ? 1 : 0);

  await storeArchive(path.join(artifactDirectory, fileName), archive);
  if (current && isChanged) {
    await markFileSuperseded(client, current.fileName);
  }
  await upsertArtifact(client, {
    id,
    version,
    buildNumber,
    formatVersion,
    fileName,
    sha256,
    sizeBytes,
    unpackedSizeBytes,
    metadata,
  });
  return {id, version, sizeBytes, isChanged};
}

async function pruneExpiredFiles(client, artifactDirectory) {
  const fileNames = await deleteExpiredFileRecords(client, RETENTION_DAYS);
  for (const fileName of fileNames) {
    await rm(path.join(artifactDirectory, fileName), {force: true});
  }
}

/**
 * Stores the result of `buildArtifacts()` and switches the manifest to all of
 * it at once. The build runs outside the lock, so a slow one blocks no other.
 *
 * `buildArtifacts` resolves to `[{id, formatVersion, archive, unpackedSizeBytes,
 * metadata}]`, where `metadata` holds a region's extra manifest fields.
 *
 * @returns {Promise<{id: string, version: number, sizeBytes: number, isChanged: boolean}[]>}
 */
export async function publishArtifacts({
  pool,
  artifactDirectory,
  buildArtifacts,
}) {
  await mkdir(artifactDirectory, {recursive: true});
  const buildNumber = await allocateBuildNumber(pool);
  const artifacts = await buildArtifacts();

  return runInTransaction(pool, async client => {
    await lockArtifacts(client);
    const results = [];
    for (const artifact of artifacts) {
      results.push(
        await publishArtifact({
          client,
          artifactDirectory,
          buildNumber,
          artifact,
        }),
      );
    }
    await pruneExpiredFiles(client, artifactDirectory);
    return results;
  });
}

export function formatPublication(results) {
  return results
    .map(
      ({id, version, sizeBytes, isChanged}) =>
        `${id}: version ${version}, ${sizeBytes.toLocaleString('en')} bytes, ${
          isChanged ? 'published' : 'unchanged'
        }`,
    )
    .join('\n');
}
