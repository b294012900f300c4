const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['server', '.cache', 'screenshots'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

// Babel inlines API_BASE_URL from the environment or a .env file, and Metro's
// transform cache tracks neither.
function getApiAddressCacheKey() {
  const fileValues = readdirSync(__dirname, {withFileTypes: true})
    .filter(entry => /^\.env(\.|$)/.test(entry.name) && !entry.isDirectory())
    .map(({name}) => [
      name,
      parseEnv(readFileSync(path.join(__dirname, name), 'utf8')).API_BASE_URL,
    ]);
  return JSON.stringify([process.env.API_BASE_URL, fileValues]);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  cacheVersion: getApiAddressCacheKey(),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
