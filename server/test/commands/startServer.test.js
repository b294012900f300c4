import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createServerFixture} from '../support/createServerFixture.js';
import {publishTestArtifacts} from '../support/publishTestArtifacts.js';
import {executeCommand, spawnServer} from '../support/spawnCommand.js';
import {startTcpProxy} from '../support/startTcpProxy.js';

async function startServer(t, fixture) {
  const server = await spawnServer(fixture);
  t.after(server.stopServer);
  return server;
}

async function assertStartFails(fixture, environment, expectedMessage) {
  const {exitCode, stderr} = await executeCommand(
    fixture,
    ['startServer'],
    environment,
  );
  assert.equal(exitCode, 1);
  assert.match(stderr, expectedMessage);
  assert.equal(stderr.trim().split('\n').length, 1);
}

async function fetchGuidePath(url) {
  const manifest = await (await fetch(`${url}/manifest`)).json();
  return manifest.bundle.url;
}

test('with PORT=0 the start line gives the chosen address', async t => {
  const {url} = await startServer(t, await createServerFixture(t));
  const response = await fetch(`${url}/health`, {method: 'HEAD'});
  assert.equal(response.status, 204);
});

test('two processes serve one publication', async t => {
  const fixture = await createServerFixture(t);
  const [first, second] = await Promise.all([
    startServer(t, fixture),
    startServer(t, fixture),
  ]);
  await publishTestArtifacts(fixture, {guide: 'content'});
  const response = await fetch(second.url + (await fetchGuidePath(first.url)));
  assert.equal(await response.text(), 'content');
});

test('SIGTERM lets a download in progress finish', async t => {
  const fixture = await createServerFixture(t);
  // Larger than the socket buffers, so the response is unfinished at the signal.
  const guide = Buffer.alloc(32_000_000);
  await publishTestArtifacts(fixture, {guide});
  const {url, stopServer} = await startServer(t, fixture);
  const response = await fetch(url + (await fetchGuidePath(url)));

  const [exitCode, body] = await Promise.all([
    stopServer(),
    response.arrayBuffer(),
  ]);
  assert.deepEqual([exitCode, body.byteLength], [0, guide.length]);
});

test('a port in use gives one message', async t => {
  const fixture = await createServerFixture(t);
  const {url} = await startServer(t, fixture);
  await assertStartFails(fixture, {PORT: new URL(url).port}, /in use.*PORT/);
});

test('a database that does not answer gives one message', async t => {
  const fixture = await createServerFixture(t);
  const proxy = await startTcpProxy(t, fixture.databaseUrl);
  proxy.resetConnections();
  await assertStartFails(
    fixture,
    {DATABASE_URL: proxy.databaseUrl},
    /Cannot connect to PostgreSQL.*DATABASE_URL/,
  );
});

test('a pending migration gives one message', async t => {
  const fixture = await createServerFixture(t);
  await fixture.pool.query(`DELETE FROM migrations WHERE name LIKE '0004%'`);
  await assertStartFails(fixture, {}, /0004_artifacts.*npm run migrate/);
});

test('a schema that was never migrated gives one message', async t => {
  const fixture = await createServerFixture(t);
  await fixture.pool.query('DROP TABLE migrations');
  await assertStartFails(fixture, {}, /npm run migrate/);
});
