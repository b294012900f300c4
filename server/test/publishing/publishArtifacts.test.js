import assert from 'node:assert/strict';
import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {publishArtifacts} from '../../src/publishing/publishArtifacts.js';
import {listArtifacts} from '../../src/queries/artifacts.js';
import {createServerFixture} from '../support/createServerFixture.js';
import {
  buildTestArtifact,
  publishTestArtifacts,
} from '../support/publishTestArtifacts.js';

async function getCurrentFilePath({pool, directory}) {
  const [{fileName}] = await listArtifacts(pool);
  return path.join(directory, fileName);
}

async function readFileContents({directory}) {
  const fileNames = await readdir(directory);
  const contents = await Promise.all(
    fileNames.map(name => readFile(path.join(directory, name), 'utf8')),
  );
  return contents.sort();
}

function expireSupersededFiles({pool}) {
  return pool.query(
    `UPDATE superseded_files SET superseded_at = now() - interval '8 days'`,
  );
}

/** Publishes `artifact` with a build that lasts until `runDuringBuild()` resolves. */
function publishSlowly({pool, directory}, artifact, runDuringBuild) {
  return publishArtifacts({
    pool,
    artifactDirectory: directory,
    buildArtifacts: () => runDuringBuild().then(() => [artifact]),
  });
}

test('the same bytes keep their version', async t => {
  const fixture = await createServerFixture(t);
  await publishTestArtifacts(fixture, {guide: 'one'});
  assert.deepEqual(await publishTestArtifacts(fixture, {guide: 'one'}), [
    {id: 'guide', version: 1, sizeBytes: 3, isChanged: false},
  ]);
});

test('changed bytes raise the version', async t => {
  const fixture = await createServerFixture(t);
  await publishTestArtifacts(fixture, {guide: 'one'});
  assert.deepEqual(await publishTestArtifacts(fixture, {guide: 'two'}), [
    {id: 'guide', version: 2, sizeBytes: 3, isChanged: true},
  ]);
});

test('a failure in one artifact publishes none', async t => {
  const {pool, directory} = await createServerFixture(t);
  await assert.rejects(
    publishArtifacts({
      pool,
      artifactDirectory: directory,
      buildArtifacts: async () => [
        buildTestArtifact('coast', 'valid'),
        {...buildTestArtifact('north', 'invalid'), formatVersion: null},
      ],
    }),
    /format_version/,
  );
  assert.deepEqual(await listArtifacts(pool), []);
});

test('concurrent publications never share a version', async t => {
  const fixture = await createServerFixture(t);
  const results = await Promise.all(
    ['a', 'b', 'c', 'd'].map(guide => publishTestArtifacts(fixture, {guide})),
  );
  const versions = results
    .flat()
    .filter(result => result.isChanged)
    .map(result => result.version);
  assert.deepEqual(versions.sort(), [1, 2, 3, 4].slice(0, versions.length));
});

test('a map build does not block a guide publication', async t => {
  const fixture = await createServerFixture(t);
  await publishSlowly(fixture, buildTestArtifact('coast', 'map'), () =>
    publishTestArtifacts(fixture, {guide: 'guide'}),
  );
  assert.equal((await listArtifacts(fixture.pool)).length, 2);
});

test('a slow build does not replace one that started later', async t => {
  const fixture = await createServerFixture(t);
  await publishSlowly(fixture, buildTestArtifact('guide', 'stale'), () =>
    publishTestArtifacts(fixture, {guide: 'fresh'}),
  );
  assert.deepEqual(await readFileContents(fixture), ['fresh']);
});

test('the next publication rewrites a missing file', async t => {
  const fixture = await createServerFixture(t);
  await publishTestArtifacts(fixture, {guide: 'one'});
  await rm(await getCurrentFilePath(fixture));
  await publishTestArtifacts(fixture, {guide: 'one'});
  assert.deepEqual(await readFileContents(fixture), ['one']);
});

test('the next publication rewrites a damaged file', async t => {
  const fixture = await createServerFixture(t);
  await publishTestArtifacts(fixture, {guide: 'one'});
  await writeFile(await getCurrentFilePath(fixture), 'bad');
  await publishTestArtifacts(fixture, {guide: 'one'});
  assert.deepEqual(await readFileContents(fixture), ['one']);
});

test('a superseded file is pruned only after the retention period', async t => {
  const fixture = await createServerFixture(t);
  await publishTestArtifacts(fixture, {guide: 'v1'});
  await publishTestArtifacts(fixture, {guide: 'v2'});
  await expireSupersededFiles(fixture);
  await publishTestArtifacts(fixture, {guide: 'v3'});
  assert.deepEqual(await readFileContents(fixture), ['v2', 'v3']);
});

test('a file that is current again is not pruned', async t => {
  const fixture = await createServerFixture(t);
  await publishTestArtifacts(fixture, {guide: 'v1'});
  await publishTestArtifacts(fixture, {guide: 'v2'});
  await expireSupersededFiles(fixture);
  await publishTestArtifacts(fixture, {guide: 'v1'});
  assert.deepEqual(await readFileContents(fixture), ['v1', 'v2']);
});
