// `npm run dev`: loads the data, then runs the server and Metro until Ctrl-C.
const path = require('node:path');
const {EXTRACT_URL} = require('./guideDataDirectory');
const {
  loadGuideData,
  publishOverviewMaps,
  publishStreetMaps,
} = require('./loadGuideData');
const {startNodeService} = require('./nodeProcesses');
const {openDevelopmentDatabase} = require('./openDevelopmentDatabase');
const {checkPortIsFree} = require('./ports');
const {readDevelopmentConfig} = require('./readDevelopmentConfig');
const {
  checkServerPackages,
  createServerCommandRunner,
  importServerModule,
  startApiServer,
} = require('./serverProject');
const {SetupError} = require('./SetupError');

const shutdown = new AbortController();

function reportError(error) {
  // Steps that a shutdown interrupts fail too, which is expected.
  if (!shutdown.signal.aborted) {
    const isExpected =
      error instanceof SetupError || error.name === 'InputError';
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
}

function stopWithError(error) {
  reportError(error);
  shutdown.abort();
}

/** Starts `createService()` and ties its lifetime to that of this process. */
function superviseService(createService) {
  shutdown.signal.throwIfAborted();
  const service = createService();
  shutdown.signal.addEventListener('abort', service.stop);
  service.exited.then(
    () => stopWithError(new SetupError(`${service.name} has stopped.`)),
    stopWithError,
  );
  return service.waitUntilReady();
}

function startMetro({host, metroPort, metroUrl, apiBaseUrl}) {
  return startNodeService({
    name: 'Metro',
    args: [path.join(__dirname, 'startMetro.js')],
    readyUrl: `${metroUrl}/status`,
    environment: {
      HOST: host,
      METRO_PORT: metroPort,
      API_BASE_URL: process.env.API_BASE_URL || apiBaseUrl,
    },
    stdout: 'inherit',
  });
}

function describeData({guideData, hasSamples}) {
  if (guideData) {
    return 'the whole country. New street maps are drawn in the background and appear as an update in Downloads.';
  }
  if (hasSamples) {
    return `real sights and fictional venues. For the whole country, download ${EXTRACT_URL} and set GUIDE_DATA_DIRECTORY to its directory.`;
  }
  return 'the places imported earlier. For sample data, set DATABASE_URL to another database.';
}

function printSummary({metroUrl, apiBaseUrl, guideData}, hasSamples) {
  // API_BASE_URL may name another server, for the phone.
  const query = process.env.API_BASE_URL ? `?api=${apiBaseUrl}` : '';
  console.log(`
  Preview  ${metroUrl}/dev/${query}
  Server   ${apiBaseUrl}
  Data     ${describeData({guideData, hasSamples})}

  The first page load compiles the app and can take a minute. Ctrl-C stops everything.
`);
}

async function startDevelopment() {
  checkServerPackages();
  const {loadEnvFile} = await importServerModule('src/config.js');
  loadEnvFile();
  const config = await readDevelopmentConfig(process.env);
  const {host, databaseUrl, artifactDirectory, guideData, apiBaseUrl} = config;
  await checkPortIsFree({host, port: config.apiPort, variableName: 'PORT'});
  await checkPortIsFree({
    host,
    port: config.metroPort,
    variableName: 'METRO_PORT',
  });

  const environment = {
    DATABASE_URL: databaseUrl,
    ARTIFACT_DIRECTORY: artifactDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  };
  const context = {
    pool: await openDevelopmentDatabase(databaseUrl),
    artifactDirectory,
    guideData,
    runServerCommand: createServerCommandRunner({
      environment,
      signal: shutdown.signal,
    }),
    log: console.log,
  };
  try {
    const {hasSamples} = await loadGuideData(context);
    await publishOverviewMaps(context);
    await Promise.all([
      superviseService(() =>
        startApiServer({apiBaseUrl, environment, stdout: 'inherit'}),
      ),
      superviseService(() => startMetro(config)),
    ]);
    printSummary(config, hasSamples);
    if (guideData) {
      // The app stays usable on the previous maps if this fails.
      await publishStreetMaps(context).catch(reportError);
    }
  } finally {
    await context.pool.end();
  }
}

for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}
startDevelopment().catch(stopWithError);
