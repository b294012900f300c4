const path = require('node:path');
const express = require('express');
const {PROJECT_DIRECTORY} = require('./paths');

// The preview page, and the fonts, style sheets and WebAssembly that it loads from packages.
const PUBLIC_DIRECTORIES = ['dev', 'node_modules'];

/** Returns middleware that serves the preview's static files and no other file of the project. */
function createPreviewFileRouter() {
  const router = express.Router();
  for (const directory of PUBLIC_DIRECTORIES) {
    router.use(
      `/${directory}`,
      express.static(path.join(PROJECT_DIRECTORY, directory)),
    );
  }
  return router;
}

module.exports = {createPreviewFileRouter};
