import {once} from 'node:events';
import {createServer} from 'node:http';
import {startStandInServer} from '../../../dev/standInServer/startStandInServer';
import {createApiClient} from '../../../src/services/api/createApiClient';

const VENUE_ID = 'putokaz-lantern-tavern';
const REVIEW_ID = '3f2b8c1e-5d4a-4b6f-9a7e-0c1d2e3f4a5b';

describe('against the stand-in server', () => {
  let server;
  let apiClient;

  beforeEach(async () => {
    server = await startStandInServer({slowDelayMs: 60000});
    apiClient = createApiClient({baseUrl: server.baseUrl});
  });

  afterEach(() => server.close());

  test('getManifest returns the guide and the three regions', async () => {
    const {bundle, regions} = await apiClient.getManifest();

    expect(bundle.version).toBe(1);
    expect(regions.map(({id}) => id)).toEqual(['coast', 'central', 'north']);
  });

  test('listReviews asks for the 20 newest reviews', async () => {
    const reviews = await apiClient.listReviews(VENUE_ID);

    expect(server.requests[0].query).toEqual({limit: '20'});
    expect(reviews.map(({id}) => id)).toEqual([
      'review-5',
      'review-1',
      'review-2',
    ]);
  });

  test('submitReview sends the submission unchanged', async () => {
    const submission = {id: REVIEW_ID, score: 9, text: 'Вкусно & "дёшево"'};

    const result = await apiClient.submitReview(VENUE_ID, submission);

    expect(result).toEqual({id: REVIEW_ID, status: 'pending'});
    expect(server.submittedReviews).toMatchObject([submission]);
  });

  test('getReviewStatus returns the moderation status', async () => {
    await apiClient.submitReview(VENUE_ID, {id: REVIEW_ID, score: 9});
    server.submittedReviews[0].status = 'approved';

    expect((await apiClient.getReviewStatus(REVIEW_ID)).status).toBe(
      'approved',
    );
  });

  test('listForecasts returns seven rows per town', async () => {
    const [forecast] = await apiClient.listForecasts();

    expect(forecast.townId).toBe('kotor');
    expect(forecast.rows).toHaveLength(7);
  });

  test('getAd sends no parameter that is null or undefined', async () => {
    const ad = await apiClient.getAd({language: 'en', townId: null});

    expect(ad.text).toMatch('Sample ad');
    expect(server.requests[0].query).toEqual({language: 'en'});
  });

  test('a place id stays one path segment', async () => {
    await expect(apiClient.listReviews('../ad?x=1#')).rejects.toThrow();

    expect(server.requests[0].path).toBe('/places/..%2Fad%3Fx%3D1%23/reviews');
  });

  test('a query value stays one parameter', async () => {
    const townId = 'kotor&category=food';

    await expect(apiClient.getAd({language: 'en', townId})).rejects.toThrow();

    expect(server.requests[0].query).toEqual({language: 'en', townId});
  });

  test('a 500 rejects with the code http and the status', async () => {
    server.setMode('500');

    await expect(apiClient.getManifest()).rejects.toMatchObject({
      name: 'ApiError',
      code: 'http',
      status: 500,
    });
  });

  test('a dropped connection rejects with the code network', async () => {
    server.setMode('offline');

    await expect(apiClient.getManifest()).rejects.toMatchObject({
      code: 'network',
      status: null,
    });
  });

  test('a timeout rejects with the code network', async () => {
    server.setMode('slow');
    const {baseUrl} = server;

    await expect(
      createApiClient({baseUrl, timeoutMs: 20}).getManifest(),
    ).rejects.toMatchObject({code: 'network'});
  });
});

describe('against a server with one fixed response', () => {
  let server;

  async function createClientReceiving(body, status = 200) {
    server = createServer((request, response) =>
      response.writeHead(status).end(body),
    ).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createApiClient({
      baseUrl: `http://127.0.0.1:${server.address().port}`,
    });
  }

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  const createManifestText = overrides =>
    JSON.stringify({
      bundle: {
        version: 1,
        formatVersion: 1,
        sizeBytes: 1,
        unpackedSizeBytes: 1,
        sha256: 'a'.repeat(64),
        url: '/files/guide.zip',
        ...overrides,
      },
      regions: [],
    });

  test.each([
    ['a login page', '<html><body>Welcome, guest</body></html>'],
    ['truncated JSON', createManifestText().slice(0, 40)],
    ['an empty body', ''],
    ['a missing field', createManifestText({sizeBytes: undefined})],
    ['a sha256 that is a path', createManifestText({sha256: '../notes'})],
    ['a url that is not a path', createManifestText({url: '.example.com/'})],
  ])('%s rejects with the code malformed', async (description, body) => {
    const apiClient = await createClientReceiving(body);

    await expect(apiClient.getManifest()).rejects.toMatchObject({
      code: 'malformed',
    });
  });

  test('a field added by a later server is ignored', async () => {
    const apiClient = await createClientReceiving(
      createManifestText({notes: 'new'}),
    );

    expect(await apiClient.getManifest()).toEqual(
      JSON.parse(createManifestText()),
    );
  });

  test('getAd returns null on 204', async () => {
    const apiClient = await createClientReceiving('', 204);

    expect(await apiClient.getAd({language: 'ru'})).toBeNull();
  });

  test('an ad whose link is not HTTPS is malformed', async () => {
    const apiClient = await createClientReceiving(
      JSON.stringify({id: 'ad', text: 'Call', url: 'tel:112'}),
    );

    await expect(apiClient.getAd({language: 'en'})).rejects.toMatchObject({
      code: 'malformed',
    });
  });
});

test('getFileUrl keeps the path of a base URL that ends with a slash', () => {
  const apiClient = createApiClient({baseUrl: 'https://example.com/api/'});

  expect(apiClient.getFileUrl('/files/a.zip')).toBe(
    'https://example.com/api/files/a.zip',
  );
});
