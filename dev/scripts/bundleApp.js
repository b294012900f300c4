const {mkdir} = require('node:fs/promises');
const path = require('node:path');
const {runNode} = require('./nodeProcesses');
const {PROJECT_DIRECTORY} = require('./paths');

const CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
const BUNDLE_FILE_NAME = 'index.bundle';

/** Writes a production bundle, its source map and its assets into `outputDirectory`. */
async function bundleApp({
  platform,
  entryFile,
  metroConfigPath,
  outputDirectory,
  environment,
}) {
  const bundlePath = path.join(outputDirectory, BUNDLE_FILE_NAME);
  const sourceMapPath = `${bundlePath}.map`;
  const options = {
    '--platform': platform,
    '--dev': 'false',
    // As in a native release build, where hermesc makes minification redundant.
    '--minify': 'false',
    '--entry-file': entryFile,
    '--config': metroConfigPath,
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': outputDirectory,
  };
  await mkdir(outputDirectory, {recursive: true});
  await runNode([CLI_PATH, 'bundle', ...Object.entries(options).flat()], {
    environment,
  });
  return {bundlePath, sourceMapPath};
}

module.exports = {BUNDLE_FILE_NAME, bundleApp};
