const {readFileSync} = require('node:fs');
const path = require('node:path');

// Node's own loader: Jest's React Native preset would select the browser build of yaml.
const {createRequire} = process.getBuiltinModule('node:module');
const {parse} = createRequire(__filename)('yaml');

const OPENAPI_PATH = path.resolve(__dirname, '../../server/openapi.yaml');

function readOpenApiDocument() {
  return parse(readFileSync(OPENAPI_PATH, 'utf8'));
}

module.exports = {readOpenApiDocument};
