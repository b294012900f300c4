const assert = require('node:assert/strict');
const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const path = require('node:path');
const {after, before, describe, test} = require('node:test');
const {runNode} = require('../dev/scripts/nodeProcesses');
const {PROJECT_DIRECTORY} = require('../dev/scripts/paths');
const {findFreePort} = require('../dev/scripts/ports');
const {createDataContext} = require('./support/createDataContext');

const SCRIPT_PATH = path.join(
  PROJECT_DIRECTORY,
  'dev/scripts/startDevelopment.js',
);

/** Sets every variable that a developer's .env could otherwise supply. */
async function createEnvironment(overrides) {
  return {
    HOST: '127.0.0.1',
    PORT: await findFreePort(),
    METRO_PORT: await findFreePort(),
    API_BASE_URL: '',
    GUIDE_DATA_DIRECTORY: '',
    DATABASE_URL: `postgres://user:secret@127.0.0.1:${await findFreePort()}/putokaz`,
    ...overrides,
  };
}

/** Returns what `npm run dev` writes to stderr when it fails. */
async function getFailureOutput(overrides) {
  const environment = await createEnvironment(overrides);
  return runNode([SCRIPT_PATH], {environment}).then(
    () => assert.fail('expected a non-zero exit code'),
    error => error.cause.stderr,
  );
}

function waitForOutput(child, expectedText) {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', chunk => {
      output += chunk;
      if (output.includes(expectedText)) {
        resolve(output);
      }
    });
    child.on('exit', () => reject(new Error(`Exited early:\n${output}`)));
  });
}

describe('npm run dev refuses to start', () => {
  test('with one line that names DATABASE_URL when PostgreSQL does not answer', async () => {
    assert.match(
      await getFailureOutput(),
      /^Cannot use PostgreSQL .* set DATABASE_URL=.*\n$/,
    );
  });

  test('without showing the database password', async () => {
    assert.doesNotMatch(await getFailureOutput(), /secret/);
  });

  for (const variableName of ['PORT', 'METRO_PORT']) {
    test(`with one line that names ${variableName} when that port is taken`, async t => {
      const server = net.createServer().listen(0, '127.0.0.1');
      t.after(() => server.close());
      await once(server, 'listening');
      const {port} = server.address();

      assert.match(
        await getFailureOutput({[variableName]: port}),
        new RegExp(`^Port ${port} is in use.* set ${variableName} .*\n$`),
      );
    });
  }

  test('with one line that names the extract when GUIDE_DATA_DIRECTORY lacks it', async () => {
    assert.match(
      await getFailureOutput({GUIDE_DATA_DIRECTORY: __dirname}),
      /^.*montenegro-latest\.osm\.pbf does not exist.*\n$/,
    );
  });
});

describe('npm run dev on an empty database', () => {
  let context;
  let child;
  let exited;
  let output;
  let apiBaseUrl;
  let metroUrl;

  before(async () => {
    context = await createDataContext();
    const environment = await createEnvironment(context.environment);
    apiBaseUrl = `http://127.0.0.1:${environment.PORT}`;
    metroUrl = `http://127.0.0.1:${environment.METRO_PORT}`;
    child = spawn(process.execPath, [SCRIPT_PATH], {
      env: {...process.env, ...environment},
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exited = once(child, 'exit');
    output = await waitForOutput(child, 'Ctrl-C stops everything');
  });

  after(async () => {
    child.kill();
    await exited;
    await context.dispose();
  });

  test('prints the address of the preview page', async () => {
    const [, previewUrl] = output.match(/Preview +(\S+)/);

    const page = await (await fetch(previewUrl)).text();

    assert.match(page, /index\.bundle\?platform=web/);
  });

  test('says how to load the whole country', () => {
    assert.match(output, /set GUIDE_DATA_DIRECTORY/);
  });

  test('publishes the guide and three map regions', async () => {
    const manifest = await (await fetch(`${apiBaseUrl}/manifest`)).json();

    assert.equal(manifest.bundle.version, 1);
    assert.equal(manifest.regions.length, 3);
  });

  test('serves no file of the project outside the preview', async () => {
    const paths = ['.env.example', '.git/HEAD', 'android/gradle.properties'];
    for (const filePath of paths) {
      const response = await fetch(`${metroUrl}/${filePath}`);
      assert.equal(response.status, 404, filePath);
    }
  });

  test('stops the server and Metro on Ctrl-C', async () => {
    child.kill('SIGINT');

    assert.deepEqual(await exited, [0, null]);
    await assert.rejects(fetch(`${apiBaseUrl}/health`));
    await assert.rejects(fetch(`${metroUrl}/status`));
  });
});
