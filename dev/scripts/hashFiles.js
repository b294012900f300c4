const {createHash} = require('node:crypto');
const {readdirSync, readFileSync, statSync} = require('node:fs');
const path = require('node:path');
const {PROJECT_DIRECTORY} = require('./paths');

function listFiles(entryPath) {
  const stats = statSync(entryPath, {throwIfNoEntry: false});
  if (!stats) {
    return [];
  }
  return stats.isDirectory()
    ? readdirSync(entryPath)
        .sort()
        .flatMap(name => listFiles(path.join(entryPath, name)))
    : [entryPath];
}

/** Hashes the names and contents of the files at or under `paths`, which may be relative to the project. */
function hashFiles(paths) {
  const hash = createHash('sha256');
  for (const entryPath of paths) {
    const rootPath = path.resolve(PROJECT_DIRECTORY, entryPath);
    for (const filePath of listFiles(rootPath)) {
      const contents = readFileSync(filePath);
      hash.update(`${path.relative(rootPath, filePath)}:${contents.length}:`);
      hash.update(contents);
    }
  }
  return hash.digest('hex');
}

module.exports = {hashFiles};
