import supertest from 'supertest';
import {parseConfig} from '../../src/config.js';
import {createApp} from '../../src/createApp.js';
import {createLogger} from '../../src/createLogger.js';
import {createPool} from '../../src/database/createPool.js';
import {getServerPoolOptions} from '../../src/database/getServerPoolOptions.js';
import {listenForRequests} from '../../src/listenForRequests.js';
import {createServerFixture} from './createServerFixture.js';

function createTestClock() {
  let time = Date.parse('2027-07-14T10:00:00Z');
  return {
    now: () => time,
    setTime(isoTime) {
      time = Date.parse(isoTime);
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}

/**
 * Serves the app on loopback until the test ends, and validates every response
 * against openapi.yaml. `fixture` defaults to a new `createServerFixture`.
 */
export async function startTestApi(testContext, {environment, fixture} = {}) {
  fixture ??= await createServerFixture(testContext);
  const config = parseConfig({
    DATABASE_URL: fixture.databaseUrl,
    ARTIFACT_DIRECTORY: fixture.directory,
    PORT: '0',
    ...environment,
  });
  const logLines = [];
  const clock = createTestClock();
  const pool = createPool(config.databaseUrl, getServerPoolOptions(config));
  const app = createApp({
    pool,
    clock,
    config,
    logger: createLogger('info', {write: line => logLines.push(line)}),
    validateResponses: true,
  });
  const {url, close} = await listenForRequests(app, config);
  testContext.after(async () => {
    await close();
    await pool.end();
  });
  return {...fixture, api: supertest(url), url, clock, logLines};
}
