// Runs Metro for the phone and the preview on HOST and METRO_PORT. It replaces
// `react-native start`, which listens on every interface and serves the whole
// project directory, including .git/ and any keystore, as static files.
const {
  createDevServerMiddleware,
} = require('@react-native-community/cli-server-api');
const {createDevMiddleware} = require('@react-native/dev-middleware');
const Metro = require('metro');
const {createPreviewFileRouter} = require('./createPreviewFileRouter');
const {DEV_METRO_CONFIG_PATH, PROJECT_DIRECTORY} = require('./paths');

async function startMetro() {
  const host = process.env.HOST || '127.0.0.1';
  const port = Number(process.env.METRO_PORT || 8081);
  const config = await Metro.loadConfig({config: DEV_METRO_CONFIG_PATH, port});
  const cli = createDevServerMiddleware({host, port, watchFolders: []});
  const devTools = createDevMiddleware({
    projectRoot: PROJECT_DIRECTORY,
    serverBaseUrl: `http://127.0.0.1:${port}`,
  });
  await Metro.runServer(config, {
    host,
    unstable_extraMiddleware: [
      createPreviewFileRouter(),
      cli.middleware,
      devTools.middleware,
    ],
    websocketEndpoints: {
      ...cli.websocketEndpoints,
      ...devTools.websocketEndpoints,
    },
  });
}

startMetro().catch(error => {
  console.error(error);
  process.exit(1);
});
