import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {CAFE_ID} from '../support/createServerFixture.js';
import {startTestApi} from '../support/startTestApi.js';

const REVIEWS_PATH = `/places/${CAFE_ID}/reviews`;

function getManifestFrom(api, forwardedFor) {
  return api.get('/manifest').set('X-Forwarded-For', forwardedFor);
}

test('the health check answers 204 with security headers', async t => {
  const {api} = await startTestApi(t);
  const {headers} = await api.head('/health').expect(204);
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['x-powered-by'], undefined);
});

test('a preflight allows Range and a JSON POST from any origin', async t => {
  const {api} = await startTestApi(t);
  await api
    .options(REVIEWS_PATH)
    .set('Origin', 'http://127.0.0.1:8081')
    .expect(204)
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Allow-Methods', /POST/)
    .expect('Access-Control-Allow-Headers', /Content-Type.*Range/);
});

test('another origin can read an error and Content-Range', async t => {
  const {api} = await startTestApi(t);
  await api
    .get('/unknown')
    .expect(404)
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Expose-Headers', /Content-Range/);
});

test('a malformed request gives a JSON error', async t => {
  const {api} = await startTestApi(t);
  const postJson = body => api.post(REVIEWS_PATH).type('json').send(body);
  const cases = [
    ['a missing parameter', 400, () => api.get('/forecast')],
    ['a repeated parameter', 400, () => api.get('/forecast?townId=a&townId=b')],
    ['NUL in a parameter', 400, () => api.get('/forecast?townId=a%00')],
    ['a limit above 20', 400, () => api.get(`${REVIEWS_PATH}?limit=21`)],
    ['an empty limit', 400, () => api.get(`${REVIEWS_PATH}?limit=`)],
    ['invalid percent-encoding', 400, () => api.get('/places/%zz/reviews')],
    ['truncated JSON', 400, () => postJson('{"id":')],
    ['an array body', 400, () => postJson('[]')],
    ['an empty body', 400, () => postJson('')],
    ['a form body', 415, () => api.post(REVIEWS_PATH).send('score=8')],
    ['an undeclared method', 405, () => api.delete('/manifest')],
  ];
  for (const [name, expectedStatus, sendRequest] of cases) {
    await t.test(name, async () => {
      const {body} = await sendRequest().expect(expectedStatus);
      assert.equal(body.code, 'invalid_request');
    });
  }
});

test('a body above the size limit gives 413', async t => {
  const {api} = await startTestApi(t);
  const {body} = await api
    .post(REVIEWS_PATH)
    .send({text: 'a'.repeat(20_000)})
    .expect(413);
  assert.equal(body.code, 'payload_too_large');
});

test('behind a trusted proxy each client has its own limit', async t => {
  const {api} = await startTestApi(t, {
    environment: {REQUEST_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1'},
  });
  await getManifestFrom(api, '192.0.2.1').expect(200);
  await getManifestFrom(api, '192.0.2.2').expect(200);
  await getManifestFrom(api, '192.0.2.1').expect(429);
});

test('X-Forwarded-For is ignored with no trusted proxy', async t => {
  const {api} = await startTestApi(t, {
    environment: {REQUEST_LIMIT_PER_MINUTE: '1'},
  });
  await getManifestFrom(api, '192.0.2.1').expect(200);
  await getManifestFrom(api, '192.0.2.2').expect(429);
});

test('an unexpected failure gives a 500 that hides its cause', async t => {
  const {api, pool} = await startTestApi(t);
  await pool.query('DROP TABLE artifacts');
  await api
    .get('/manifest')
    .expect(500, {code: 'internal_error', message: 'Internal error'});
});

test('logs hold no place, review text or address, even after a failure', async t => {
  const {api, pool, logLines} = await startTestApi(t, {
    environment: {TRUSTED_PROXY_COUNT: '1'},
  });
  await pool.query('ALTER TABLE reviews ADD CHECK (score = 1)');
  await api
    .post(REVIEWS_PATH)
    .set('X-Forwarded-For', '192.0.2.1')
    .send({id: randomUUID(), score: 8, text: 'confidential'})
    .expect(500);

  const log = logLines.join('');
  assert.match(log, /violates check constraint/);
  assert.match(log, /"route":"\/places\/\{id\}\/reviews"/);
  assert.doesNotMatch(log, /confidential|osm-node|192\.0\.2\.1|127\.0\.0\.1/);
});
