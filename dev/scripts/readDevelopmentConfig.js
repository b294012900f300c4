const net = require('node:net');
const {resolveGuideData} = require('./guideDataDirectory');
const {importServerModule} = require('./serverProject');
const {SetupError} = require('./SetupError');

const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/putokaz_development';
const DEFAULT_METRO_PORT = 8081;
const MAX_PORT = 65535;
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

function parsePort(variableName, value) {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(
      `Invalid ${variableName}: expected a port from 1 to ${MAX_PORT}, actual ${value}`,
    );
  }
  return port;
}

function formatOrigin(host, port) {
  if (WILDCARD_HOSTS.includes(host)) {
    return `http://127.0.0.1:${port}`;
  }
  return `http://${net.isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Validates `environment` with the server's own rules and adds the development defaults. */
async function readDevelopmentConfig(environment) {
  const {parseConfig} = await importServerModule('src/config.js');
  const {databaseUrl, artifactDirectory, host, port} = parseConfig({
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  const apiPort = parsePort('PORT', port);
  const metroPort = parsePort(
    'METRO_PORT',
    environment.METRO_PORT || DEFAULT_METRO_PORT,
  );
  if (apiPort === metroPort) {
    throw new SetupError(
      `PORT and METRO_PORT are both ${apiPort}. Set one of them to another port.`,
    );
  }
  return {
    databaseUrl,
    artifactDirectory,
    host,
    apiPort,
    metroPort,
    apiBaseUrl: formatOrigin(host, apiPort),
    metroUrl: formatOrigin(host, metroPort),
    guideData: resolveGuideData(environment.GUIDE_DATA_DIRECTORY),
  };
}

module.exports = {readDevelopmentConfig};
