const {once} = require('node:events');
const express = require('express');
const {BUNDLE_FILE_NAME} = require('../../dev/scripts/bundleApp');
const {
  createPreviewFileRouter,
} = require('../../dev/scripts/createPreviewFileRouter');
const {buildPreviewBundle} = require('./buildPreviewBundle');

/** Serves the preview at the paths that Metro uses, from a production bundle. */
async function startPreviewServer() {
  const bundleDirectory = await buildPreviewBundle();
  const app = express();
  app.get('/dev/index.bundle', (request, response) => {
    response.type('js').sendFile(BUNDLE_FILE_NAME, {root: bundleDirectory});
  });
  app.use(express.static(bundleDirectory), createPreviewFileRouter());

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/dev/`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = {startPreviewServer};
