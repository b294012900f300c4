const {existsSync} = require('node:fs');
const {mkdir, mkdtemp, readdir, rename, rm, stat} = require('node:fs/promises');
const path = require('node:path');
const {bundleApp} = require('../../dev/scripts/bundleApp');
const {hashFiles} = require('../../dev/scripts/hashFiles');
const {
  CACHE_DIRECTORY,
  DEV_METRO_CONFIG_PATH,
} = require('../../dev/scripts/paths');

const BUNDLES_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');
// Long enough that no running test still uses a bundle of older sources.
const BUNDLE_RETENTION_MS = 60 * 60 * 1000;
const SOURCE_PATHS = [
  'App.js',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'patches',
  'src',
  'dev/index.js',
  'dev/metro.config.js',
  'dev/preview',
  'dev/standIns',
];

async function pruneOldBundles() {
  for (const name of await readdir(BUNDLES_DIRECTORY)) {
    const directory = path.join(BUNDLES_DIRECTORY, name);
    if (Date.now() - (await stat(directory)).mtimeMs > BUNDLE_RETENTION_MS) {
      await rm(directory, {recursive: true, force: true});
    }
  }
}

/** Returns the directory of a production web bundle, built once for each state of the sources. */
async function buildPreviewBundle() {
  const bundleDirectory = path.join(BUNDLES_DIRECTORY, hashFiles(SOURCE_PATHS));
  if (existsSync(bundleDirectory)) {
    return bundleDirectory;
  }

  await mkdir(BUNDLES_DIRECTORY, {recursive: true});
  await pruneOldBundles();
  const outputDirectory = await mkdtemp(`${bundleDirectory}-`);
  try {
    await bundleApp({
      platform: 'web',
      entryFile: 'dev/index.js',
      metroConfigPath: DEV_METRO_CONFIG_PATH,
      outputDirectory,
    });
    // A parallel run may have finished the same bundle first.
    if (!existsSync(bundleDirectory)) {
      await rename(outputDirectory, bundleDirectory);
    }
  } finally {
    await rm(outputDirectory, {recursive: true, force: true});
  }
  return bundleDirectory;
}

module.exports = {buildPreviewBundle};
