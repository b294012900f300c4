import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {publishTestArtifacts} from '../support/publishTestArtifacts.js';
import {startTestApi} from '../support/startTestApi.js';

const CONTENT = '0123456789';
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');
const FILE_PATH = `/files/guide-${SHA256}.zip`;

async function startPublishedApi(t, options) {
  const server = await startTestApi(t, options);
  await publishTestArtifacts(server, {guide: CONTENT});
  return server;
}

test('the manifest is empty before the first publication', async t => {
  const {api} = await startTestApi(t);
  await api.get('/manifest').expect(200, {bundle: null, regions: []});
});

test('the manifest describes the published guide', async t => {
  const {api} = await startPublishedApi(t);
  const {body} = await api.get('/manifest').expect(200);
  assert.deepEqual(body.bundle, {
    version: 1,
    formatVersion: 1,
    sizeBytes: 10,
    unpackedSizeBytes: 100,
    sha256: SHA256,
    url: FILE_PATH,
  });
});

test('the manifest lists regions from the coast to the north', async t => {
  const server = await startTestApi(t);
  await publishTestArtifacts(server, {north: 'n', central: 'c', coast: 's'});
  const {body} = await server.api.get('/manifest').expect(200);
  assert.deepEqual(
    body.regions.map(region => region.name),
    ['Coast', 'Central', 'North'],
  );
});

test('a file is served as immutable and without content encoding', async t => {
  const {url} = await startPublishedApi(t);
  const response = await fetch(url + FILE_PATH, {
    headers: {'Accept-Encoding': 'gzip, br'},
    redirect: 'error',
  });
  assert.equal(await response.text(), CONTENT);
  assert.equal(response.headers.get('Content-Encoding'), null);
  assert.match(response.headers.get('Cache-Control'), /immutable/);
});

test('a Range request returns only those bytes', async t => {
  const {url} = await startPublishedApi(t);
  const response = await fetch(url + FILE_PATH, {
    headers: {Range: 'bytes=2-4'},
  });
  assert.equal(response.status, 206);
  assert.equal(response.headers.get('Content-Range'), 'bytes 2-4/10');
  assert.equal(await response.text(), '234');
});

test('a range past the end gives a 416 that is not cached', async t => {
  const {api} = await startPublishedApi(t);
  const {body} = await api
    .get(FILE_PATH)
    .set('Range', 'bytes=10-')
    .expect(416)
    .expect('Content-Range', 'bytes */10')
    .expect('Cache-Control', 'no-store');
  assert.equal(body.code, 'range_not_satisfiable');
});

test('an unknown file gives a 404 that hides the directory', async t => {
  const {api, directory} = await startTestApi(t);
  const {body} = await api.get(FILE_PATH).expect(404);
  assert.ok(!body.message.includes(directory));
});

test('a name that is not an artifact name is refused', async t => {
  const {api} = await startTestApi(t);
  await api.get('/files/.publication.tmp').expect(400);
});

test('a download in progress survives a new publication', async t => {
  const server = await startPublishedApi(t);
  await publishTestArtifacts(server, {guide: 'newer content'});
  const response = await fetch(server.url + FILE_PATH, {
    headers: {Range: 'bytes=5-'},
  });
  assert.equal(await response.text(), '56789');
});

test('the request limit does not apply to downloads', async t => {
  const {api} = await startPublishedApi(t, {
    environment: {REQUEST_LIMIT_PER_MINUTE: '1'},
  });
  await api.get('/manifest').expect(200);
  await api.get(FILE_PATH).expect(200);
});

test('the manifest shows a publication on the next request', async t => {
  const server = await startPublishedApi(t);
  await server.api.get('/manifest').expect(200);
  await publishTestArtifacts(server, {guide: 'newer content'});
  const {body} = await server.api.get('/manifest').expect(200);
  assert.equal(body.bundle.version, 2);
});

test(
  'a cancelled download is not logged as a failure',
  {timeout: 60_000},
  async t => {
    const server = await startTestApi(t);
    // Larger than the socket buffers, so the response is unfinished when cancelled.
    await publishTestArtifacts(server, {guide: Buffer.alloc(32_000_000)});
    const {body} = await server.api.get('/manifest');
    await (await fetch(server.url + body.bundle.url)).body.cancel();
    while (!server.logLines.join('').includes('Request aborted')) {
      await delay(10, null, {signal: t.signal});
    }
    assert.doesNotMatch(server.logLines.join(''), /Request failed/);
  },
);
