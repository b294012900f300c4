const path = require('node:path');
const {PROJECT_DIRECTORY} = require('./paths');

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'server',
  'e2e',
  '__tests__',
  'node_modules/react-native-web',
];

/** Returns those of a source map's `sources` that a release bundle must not contain. */
function findForbiddenSources(sources) {
  const prefixes = FORBIDDEN_DIRECTORIES.map(directory =>
    path.join(PROJECT_DIRECTORY, directory, path.sep),
  );
  return sources.filter(source =>
    prefixes.some(prefix =>
      path.resolve(PROJECT_DIRECTORY, source).startsWith(prefix),
    ),
  );
}

module.exports = {findForbiddenSources};
