// Access to server/, which is a separate package of ES modules.
const {existsSync} = require('node:fs');
const {createRequire} = require('node:module');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const {runNode, startNodeService} = require('./nodeProcesses');
const {SERVER_DIRECTORY} = require('./paths');
const {SetupError} = require('./SetupError');

const {scripts, dependencies} = require('../../server/package.json');

function checkServerPackages() {
  const isInstalled = name =>
    existsSync(path.join(SERVER_DIRECTORY, 'node_modules', name));
  if (!Object.keys(dependencies).every(isInstalled)) {
    throw new SetupError(
      "The server's packages are missing. Run `npm ci --prefix server`.",
    );
  }
}

const requireServerPackage = createRequire(
  path.join(SERVER_DIRECTORY, 'package.json'),
);

function importServerModule(relativePath) {
  return import(pathToFileURL(path.join(SERVER_DIRECTORY, relativePath)));
}

// Running the script's file without npm in between lets a signal reach it.
function getScriptPath(scriptName) {
  if (!scripts[scriptName]) {
    throw new Error(`server/package.json has no script named ${scriptName}`);
  }
  return path.join(SERVER_DIRECTORY, scripts[scriptName].replace('node ', ''));
}

/** Returns `runServerCommand(scriptName, ...args)`, which resolves to the npm script's output. */
function createServerCommandRunner({environment, signal}) {
  return async (scriptName, ...args) =>
    runNode([getScriptPath(scriptName), ...args], {environment, signal});
}

function startApiServer({apiBaseUrl, environment, stdout}) {
  return startNodeService({
    name: 'The server',
    args: [getScriptPath('start')],
    readyUrl: `${apiBaseUrl}/health`,
    environment,
    stdout,
  });
}

module.exports = {
  checkServerPackages,
  createServerCommandRunner,
  importServerModule,
  requireServerPackage,
  startApiServer,
};
