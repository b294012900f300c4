const {execFile, spawn} = require('node:child_process');
const {once} = require('node:events');
const {setTimeout: sleep} = require('node:timers/promises');
const {promisify} = require('node:util');
const {PROJECT_DIRECTORY} = require('./paths');
const {SetupError} = require('./SetupError');

const START_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 100;

/** Runs Node with `args` and returns its stdout. On failure the error's message holds its stderr. */
async function runNode(args, {environment, signal} = {}) {
  try {
    const {stdout} = await promisify(execFile)(process.execPath, args, {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, ...environment},
      signal,
    });
    return stdout.trim();
  } catch (error) {
    throw new SetupError(error.message.trim(), {cause: error});
  }
}

function isAnswering(url) {
  return fetch(url, {
    method: 'HEAD',
    signal: AbortSignal.timeout(START_TIMEOUT_MS),
  }).then(
    response => response.ok,
    () => false,
  );
}

/**
 * Starts a long-running Node process. `waitUntilReady()` resolves once `readyUrl`
 * answers; `exited` resolves when the process has ended, for any reason.
 */
function startNodeService({name, args, readyUrl, environment, stdout}) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exited = once(child, 'exit');

  return {
    name,
    exited,
    async waitUntilReady() {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isAnswering(readyUrl))) {
        const hasExited = child.exitCode !== null || child.signalCode !== null;
        if (hasExited || Date.now() > deadline) {
          throw new SetupError(`${name} did not start answering ${readyUrl}.`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}

module.exports = {runNode, startNodeService};
