const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  PROJECT_DIRECTORY,
  CACHE_DIRECTORY: path.join(PROJECT_DIRECTORY, '.cache'),
  SERVER_DIRECTORY: path.join(PROJECT_DIRECTORY, 'server'),
  DEV_METRO_CONFIG_PATH: path.join(PROJECT_DIRECTORY, 'dev/metro.config.js'),
};
