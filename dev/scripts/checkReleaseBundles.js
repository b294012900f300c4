// `npm run check:release`: builds the JavaScript half of a release for each phone, with no SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {readFile, rm, stat} = require('node:fs/promises');
const path = require('node:path');
const {bundleApp} = require('./bundleApp');
const {findForbiddenSources} = require('./findForbiddenSources');
const {CACHE_DIRECTORY, PROJECT_DIRECTORY} = require('./paths');

const API_BASE_URL = 'https://release-check.example.org';
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/sdks/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

async function checkReleaseBundle(platform) {
  const outputDirectory = path.join(CACHE_DIRECTORY, 'release', platform);
  await rm(outputDirectory, {recursive: true, force: true});
  const {bundlePath, sourceMapPath} = await bundleApp({
    platform,
    entryFile: 'index.js',
    metroConfigPath: path.join(PROJECT_DIRECTORY, 'metro.config.js'),
    outputDirectory,
    environment: {API_BASE_URL},
  });

  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  assert(
    sources.includes(path.join(PROJECT_DIRECTORY, 'App.js')),
    `The ${platform} source map does not list App.js, so its paths cannot be checked`,
  );
  const forbiddenSources = findForbiddenSources(sources);
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`,
  );
  assert(
    (await readFile(bundlePath, 'utf8')).includes(API_BASE_URL),
    `The ${platform} bundle does not contain API_BASE_URL=${API_BASE_URL}`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of React Native's own release build.
  const flags = ['-w', '-O', '-output-source-map', '-emit-binary'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const {size} = await stat(bytecodePath);
  console.log(
    `${platform}: ${sources.length} modules, ${size.toLocaleString('en')} bytes of bytecode, no development code`,
  );
}

async function checkReleaseBundles() {
  await checkReleaseBundle('android');
  await checkReleaseBundle('ios');
}

checkReleaseBundles().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
