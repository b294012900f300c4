import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {moderateReviews} from '../../src/moderation/moderateReviews.js';
import {CACHE_TTL_MS} from '../../src/routes/caching.js';
import {CAFE_ID, PHARMACY_ID} from '../support/createServerFixture.js';
import {startTestApi} from '../support/startTestApi.js';

const REVIEWS_PATH = `/places/${CAFE_ID}/reviews`;

function submitReview(api, fields) {
  return api.post(REVIEWS_PATH).send({id: randomUUID(), score: 8, ...fields});
}

async function submitApprovedReview({api, pool}, fields) {
  const {body} = await submitReview(api, fields).expect(202);
  await moderateReviews({pool, ids: [body.id], status: 'approved'});
  return body.id;
}

test('a submitted review is pending', async t => {
  const {api} = await startTestApi(t);
  const id = randomUUID();
  await submitReview(api, {id}).expect(202, {id, status: 'pending'});
  await api.get(`/reviews/${id}/status`).expect(200, {id, status: 'pending'});
});

test('a pending review is not listed', async t => {
  const {api} = await startTestApi(t);
  await submitReview(api).expect(202);
  await api.get(REVIEWS_PATH).expect(200, []);
});

test('an approved review is listed on the next request', async t => {
  const server = await startTestApi(t);
  await server.api.get(REVIEWS_PATH).expect(200, []);
  const fields = {text: `Вкусно'); --`, author: 'А.Б.', score: 9};
  const id = await submitApprovedReview(server, {...fields, priceLevel: 2});
  await server.api
    .get(REVIEWS_PATH)
    .expect(200, [{id, ...fields, createdAt: '2027-07-14T10:00:00.000Z'}]);
});

test('a rejected review is no longer listed', async t => {
  const {api, pool} = await startTestApi(t);
  const id = await submitApprovedReview({api, pool});
  await moderateReviews({pool, ids: [id], status: 'rejected'});
  await api.get(REVIEWS_PATH).expect(200, []);
});

test('limit keeps the newest reviews, newest first', async t => {
  const server = await startTestApi(t);
  for (const text of ['first', 'second', 'third']) {
    server.clock.advanceTime(1);
    await submitApprovedReview(server, {text});
  }
  const {body} = await server.api.get(`${REVIEWS_PATH}?limit=2`).expect(200);
  assert.deepEqual(
    body.map(review => review.text),
    ['third', 'second'],
  );
});

test('at most 20 reviews are listed by default', async t => {
  const {api, pool} = await startTestApi(t);
  await pool.query(
    `INSERT INTO reviews (id, place_id, status, score, created_at)
     SELECT generate_series(1, 21), $1, 'approved', 5, now()`,
    [CAFE_ID],
  );
  const {body} = await api.get(REVIEWS_PATH).expect(200);
  assert.equal(body.length, 20);
});

test('concurrent retries store one review', async t => {
  const {api, pool} = await startTestApi(t);
  const id = randomUUID();
  await Promise.all(
    [id, id, id.toUpperCase()].map(retryId =>
      submitReview(api, {id: retryId}).expect(202),
    ),
  );
  assert.equal((await pool.query('SELECT id FROM reviews')).rowCount, 1);
});

test('a retry cannot change an approved review', async t => {
  const server = await startTestApi(t);
  const id = await submitApprovedReview(server, {text: 'original'});
  await submitReview(server.api, {id, text: 'changed'}).expect(202, {
    id,
    status: 'approved',
  });
  const {body} = await server.api.get(REVIEWS_PATH);
  assert.equal(body[0].text, 'original');
});

test('a retry succeeds after the place is removed', async t => {
  const {api, pool, clock} = await startTestApi(t);
  const id = randomUUID();
  await submitReview(api, {id}).expect(202);
  await pool.query('DELETE FROM osm_places');
  clock.advanceTime(CACHE_TTL_MS);
  await submitReview(api, {id}).expect(202);
});

test('only a listed food place takes reviews', async t => {
  const {api} = await startTestApi(t);
  for (const placeId of [PHARMACY_ID, 'osm-node-999']) {
    await api
      .post(`/places/${placeId}/reviews`)
      .send({id: randomUUID(), score: 8})
      .expect(404);
  }
});

test('an unknown review has no status', async t => {
  const {api} = await startTestApi(t);
  await api.get(`/reviews/${randomUUID()}/status`).expect(404);
});

test('review text is cleaned', async t => {
  const server = await startTestApi(t);
  const cases = [
    ['NUL is removed', 'a\0b', 'ab'],
    ['an escape sequence is removed', '\u001b[2Jclear\u009b', 'clear'],
    ['a direction override is removed', 'a\u202eb', 'ab'],
    ['blank text becomes empty', ' \n\t ', ''],
    ['line breaks are kept', 'one\r\ntwo', 'one\ntwo'],
    ['a lone surrogate is replaced', 'a\ud83d', 'a\ufffd'],
    ['1,000 emoji fit', '🍷'.repeat(1000), '🍷'.repeat(1000)],
  ];
  for (const [name, text, expectedText] of cases) {
    await t.test(name, async () => {
      const id = await submitApprovedReview(server, {text});
      const {body} = await server.api.get(REVIEWS_PATH);
      assert.equal(body.find(review => review.id === id).text, expectedText);
    });
  }
});

test('an invalid submission gives a 400 that names the field', async t => {
  const {api} = await startTestApi(t);
  const cases = [
    ['id', 'not-a-uuid'],
    ['score', 11],
    ['score', 7.5],
    ['score', '8'],
    ['score', undefined],
    ['priceLevel', 0],
    ['text', 'a'.repeat(1001)],
    ['text', null],
    ['author', 'abcdef'],
    ['deviceId', 'unexpected'],
  ];
  for (const [field, value] of cases) {
    await t.test(`${field}=${String(value).slice(0, 12)}`, async () => {
      const {body} = await submitReview(api, {[field]: value}).expect(400);
      assert.match(body.message, new RegExp(field));
    });
  }
});

test('submissions past the hourly limit give 429', async t => {
  const {api} = await startTestApi(t, {
    environment: {REVIEW_LIMIT_PER_HOUR: '1'},
  });
  await submitReview(api).expect(202);
  await submitReview(api).expect(429).expect('Retry-After', /^\d+$/);
});

test('moderation changes nothing when one id is unknown', async t => {
  const {api, pool} = await startTestApi(t);
  const {body} = await submitReview(api);
  await assert.rejects(
    moderateReviews({pool, ids: [body.id, 'typo'], status: 'approved'}),
    /No review has the id typo/,
  );
  await api.get(REVIEWS_PATH).expect(200, []);
});
