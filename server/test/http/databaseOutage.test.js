import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createPool} from '../../src/database/createPool.js';
import {runInTransaction} from '../../src/database/runInTransaction.js';
import {lockArtifacts} from '../../src/queries/artifacts.js';
import {CACHE_TTL_MS} from '../../src/routes/caching.js';
import {createServerFixture} from '../support/createServerFixture.js';
import {publishTestArtifacts} from '../support/publishTestArtifacts.js';
import {startTcpProxy} from '../support/startTcpProxy.js';
import {startTestApi} from '../support/startTestApi.js';

const SHORT_TIMEOUT = {STATEMENT_TIMEOUT_MS: '1000'};

/** The returned server already holds an idle database connection. */
async function startProxiedApi(t, environment) {
  const fixture = await createServerFixture(t);
  const proxy = await startTcpProxy(t, fixture.databaseUrl);
  const server = await startTestApi(t, {
    fixture,
    environment: {DATABASE_URL: proxy.databaseUrl, ...environment},
  });
  await server.api.get('/manifest').expect(200);
  return {...server, proxy};
}

test('an outage gives 503 with Retry-After', async t => {
  const {api, proxy} = await startProxiedApi(t);
  proxy.resetConnections();
  const {body} = await api
    .get('/manifest')
    .expect(503)
    .expect('Retry-After', '5');
  assert.equal(body.code, 'database_unavailable');
});

test('the server recovers by itself after an outage', async t => {
  const {api, proxy, clock} = await startProxiedApi(t);
  proxy.resetConnections();
  await api.get('/forecasts').expect(503);
  proxy.resumeForwarding();
  clock.advanceTime(CACHE_TTL_MS);
  await api.get('/forecasts').expect(200);
});

test('a connection that drops packets times out and is replaced', async t => {
  const {api, proxy} = await startProxiedApi(t, SHORT_TIMEOUT);
  proxy.dropPackets();
  await api.get('/manifest').expect(503);
  proxy.resumeForwarding();
  await api.get('/manifest').expect(200);
});

test('downloads and health checks continue through an outage', async t => {
  const server = await startProxiedApi(t);
  await publishTestArtifacts(server, {guide: 'content'});
  const {body} = await server.api.get('/manifest');
  server.proxy.resetConnections();
  await server.api.get(body.bundle.url).expect(200);
  await server.api.head('/health').expect(204);
});

test('a statement past its timeout gives 503', async t => {
  const {api, pool} = await startTestApi(t, {environment: SHORT_TIMEOUT});
  await runInTransaction(pool, async client => {
    await client.query('LOCK TABLE artifacts');
    await api.get('/manifest').expect(503);
  });
});

test('the manifest is served while a publication holds its lock', async t => {
  const {api, pool} = await startTestApi(t);
  await runInTransaction(pool, async client => {
    await lockArtifacts(client);
    await api.get('/manifest').expect(200);
  });
});

test('a transaction that loses its connection rejects and stores nothing', async t => {
  const fixture = await createServerFixture(t);
  const proxy = await startTcpProxy(t, fixture.databaseUrl);
  const proxiedPool = createPool(proxy.databaseUrl);
  t.after(() => proxiedPool.end());

  await assert.rejects(
    runInTransaction(proxiedPool, async client => {
      await client.query('DELETE FROM osm_places');
      proxy.resetConnections();
      await new Promise(resolve => client.on('end', resolve));
    }),
    /connection error/,
  );
  const {rowCount} = await fixture.pool.query('SELECT id FROM osm_places');
  assert.equal(rowCount, 2);
});
