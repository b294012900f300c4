import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import fixtureGuide from '../../dev/standInServer/fixtures/guide.json';
import {readOpenApiDocument} from '../../dev/standInServer/readOpenApiDocument';
import {startStandInServer} from '../../dev/standInServer/startStandInServer';
import {createFakeFileSystem} from '../../dev/standIns/createFakeFileSystem';
import {createApiClient} from '../../src/services/api/createApiClient';

let server;
let apiClient;

beforeEach(async () => {
  server = await startStandInServer({
    now: () => Date.parse('2027-07-14T22:30:00Z'),
  });
  apiClient = createApiClient({baseUrl: server.baseUrl});
});

afterEach(() => server.close());

test('the fixture guide conforms to the Guide schema', () => {
  const {components} = readOpenApiDocument();
  const ajv = addFormats(new Ajv({strict: false}));

  ajv.validate({$ref: '#/components/schemas/Guide', components}, fixtureGuide);

  expect(ajv.errors).toBeNull();
});

test('the fake file system downloads a byte range', async () => {
  const fileSystem = createFakeFileSystem();
  const {bundle} = await apiClient.getManifest();

  const result = await fileSystem.downloadFile({
    fromUrl: apiClient.getFileUrl(bundle.url),
    toFile: '/documents/signature',
    headers: {Range: 'bytes=0-1'},
  }).promise;

  expect(result.statusCode).toBe(206);
  expect(await fileSystem.readFile('/documents/signature')).toBe('PK');
});

test('a range past the end of a file gives 416', async () => {
  const {bundle} = await apiClient.getManifest();

  const response = await fetch(apiClient.getFileUrl(bundle.url), {
    headers: {Range: `bytes=${bundle.sizeBytes}-`},
  });

  expect(response.status).toBe(416);
});

test('publishing a guide raises the version', async () => {
  server.publishGuide({...fixtureGuide, events: []});

  expect((await apiClient.getManifest()).bundle.version).toBe(2);
});

test('forecasts start on the date in Montenegro', async () => {
  const response = await fetch(`${server.baseUrl}/forecast?townId=kotor`);

  expect((await response.json())[0].date).toBe('2027-07-15');
});

test('the health check answers 204 to any origin', async () => {
  const response = await fetch(`${server.baseUrl}/health`, {method: 'HEAD'});

  expect(response.status).toBe(204);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('a mode set for one route leaves the others working', async () => {
  server.setMode('500', 'reviews');

  await expect(apiClient.listReviews('putokaz-fig-cafe')).rejects.toThrow();
  await expect(apiClient.listForecasts()).resolves.toHaveLength(4);
});

test('a response that breaks the contract becomes a 500', async () => {
  server.publishGuide(fixtureGuide, {sha256: 'not a checksum'});

  const response = await fetch(`${server.baseUrl}/manifest`);

  expect(response.status).toBe(500);
  expect((await response.json()).message).toMatch('sha256');
});

test('an unknown mode is refused', () => {
  expect(() => server.setMode('broken')).toThrow('mode must be one of');
});
