import {test} from 'node:test';
import {insertAds} from '../../src/queries/ads.js';
import {startTestApi} from '../support/startTestApi.js';

const BANNER = {id: 'boats', text: 'Boat trips', url: 'https://example.org/'};

async function startApiWithAds(t, ...fieldSets) {
  const server = await startTestApi(t);
  await insertAds(
    server.pool,
    fieldSets.map(fields => ({
      ...BANNER,
      language: 'en',
      start_date: '2027-07-14',
      end_date: '2027-07-14',
      ...fields,
    })),
  );
  return server;
}

test('a campaign is served on its first and last day', async t => {
  const {api} = await startApiWithAds(t, {});
  await api.get('/ad?language=en').expect(200, BANNER);
});

test('a campaign is not served in another language', async t => {
  const {api} = await startApiWithAds(t, {});
  await api.get('/ad?language=ru').expect(204);
});

test('a campaign is not served before it starts', async t => {
  const {api, clock} = await startApiWithAds(t, {});
  clock.setTime('2027-07-13T21:59:00Z');
  await api.get('/ad?language=en').expect(204);
});

test("a campaign ends at Montenegro's midnight", async t => {
  const {api, clock} = await startApiWithAds(t, {});
  clock.setTime('2027-07-14T22:00:00Z');
  await api.get('/ad?language=en').expect(204);
});

test('a targeted campaign needs a request that names all its targets', async t => {
  const {api} = await startApiWithAds(t, {town_id: 'kotor', category: 'food'});
  await api.get('/ad?language=en').expect(204);
  await api.get('/ad?language=en&townId=kotor').expect(204);
  await api.get('/ad?language=en&townId=zabljak&category=food').expect(204);
  await api.get('/ad?language=en&townId=kotor&category=food').expect(200);
});

test('a targeted campaign takes precedence over a general one', async t => {
  const {api} = await startApiWithAds(t, {id: 'general'}, {town_id: 'kotor'});
  await api.get('/ad?language=en&townId=kotor').expect(200, BANNER);
});

test('a general campaign serves a request that names a town', async t => {
  const {api} = await startApiWithAds(t, {});
  await api.get('/ad?language=en&townId=kotor').expect(200, BANNER);
});
