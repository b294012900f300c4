const {
  loadGuideData,
  publishOverviewMaps,
  publishStreetMaps,
} = require('../../dev/scripts/loadGuideData');
const {findFreePort} = require('../../dev/scripts/ports');
const {startApiServer} = require('../../dev/scripts/serverProject');
const {createDataContext} = require('./createDataContext');
const {startPreviewServer} = require('./startPreviewServer');

/**
 * Starts the real server on data of its own, and the preview against it.
 *
 * `guideDataDirectory` loads the whole country instead of the samples. Its street
 * maps take minutes to draw; `publishMaps: false` publishes no map pack.
 *
 * `previewUrl` already has the query parameter `api`. `runServerCommand(scriptName,
 * ...args)` runs one of the server's npm scripts and resolves to its output.
 */
async function startTestStack({guideDataDirectory, publishMaps = true} = {}) {
  const context = await createDataContext({guideDataDirectory});
  let preview;
  let apiServer;

  async function stop() {
    await preview?.stop();
    await apiServer?.stop();
    await context.dispose();
  }

  try {
    preview = await startPreviewServer();
    await loadGuideData(context);
    if (publishMaps) {
      await (context.guideData
        ? publishStreetMaps(context)
        : publishOverviewMaps(context));
    }

    const port = await findFreePort();
    const apiBaseUrl = `http://127.0.0.1:${port}`;
    apiServer = startApiServer({
      apiBaseUrl,
      environment: {...context.environment, HOST: '127.0.0.1', PORT: port},
      stdout: 'ignore',
    });
    await apiServer.waitUntilReady();

    return {
      previewUrl: `${preview.url}?${new URLSearchParams({api: apiBaseUrl})}`,
      apiBaseUrl,
      runServerCommand: context.runServerCommand,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

module.exports = {startTestStack};
