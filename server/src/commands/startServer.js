import {createApp} from '../createApp.js';
import {createLogger} from '../createLogger.js';
import {getServerPoolOptions} from '../database/getServerPoolOptions.js';
import {listPendingMigrations} from '../database/runMigrations.js';
import {InputError} from '../InputError.js';
import {listenForRequests} from '../listenForRequests.js';
import {runCommand} from './runCommand.js';

// The listeners stay: Ctrl-C reaches the process twice, from the terminal and from npm.
function waitForStopSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function serveUntilStopped({config, pool}) {
  const pendingNames = await listPendingMigrations(pool);
  if (pendingNames.length > 0) {
    throw new InputError(
      `The database schema lacks ${pendingNames.join(', ')}. Run "npm run migrate".`,
    );
  }

  const logger = createLogger(config.logLevel);
  pool.on('error', error => logger.warn({error}, 'Lost a database connection'));
  const app = createApp({pool, clock: {now: Date.now}, logger, config});
  const stopSignal = waitForStopSignal();
  const {port, url, close} = await listenForRequests(app, config);
  // With PORT=0 this line is the only source of the port, so LOG_LEVEL does not hide it.
  logger.child({}, {level: 'info'}).info({port, url}, `Listening on ${url}`);

  logger.info({signal: await stopSignal}, 'Shutting down');
  await close();
}

await runCommand(serveUntilStopped, {getPoolOptions: getServerPoolOptions});
