const {once} = require('node:events');
const express = require('express');
const OpenApiValidator = require('express-openapi-validator');
const {createArtifacts} = require('./createArtifacts');
const {createModeSwitch, getRouteName} = require('./createModeSwitch');
const {createRouter} = require('./createRouter');
const fixtureGuide = require('./fixtures/guide.json');
const regions = require('./fixtures/regions.json');
const {readOpenApiDocument} = require('./readOpenApiDocument');

const HOST = '127.0.0.1';
const ERROR_CODES = {
  404: 'not_found',
  413: 'payload_too_large',
  416: 'range_not_satisfiable',
  500: 'internal_error',
};

function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Headers': 'Content-Type, Range',
    'Access-Control-Expose-Headers': 'Content-Range',
  });
  if (request.method === 'OPTIONS') {
    response.status(204).end();
  } else {
    next();
  }
}

// Express recognises an error handler by its four parameters.
function sendError(error, request, response, next) {
  const status = error.status ?? 500;
  response.status(status).json({
    code: ERROR_CODES[status] ?? 'invalid_request',
    message: error.message,
  });
}

/**
 * Serves the fixtures on loopback, with the guide and the three map packs
 * published at version 1. A response that breaks openapi.yaml becomes a 500.
 *
 * @param {object} [options]
 * @param {() => number} [options.now] The time in ms from which forecasts are dated.
 * @param {number} [options.port] The default is any free port.
 */
async function startStandInServer({
  now = Date.now,
  guide = fixtureGuide,
  port = 0,
  slowDelayMs = 3000,
} = {}) {
  const artifacts = createArtifacts();
  const {setMode, applyMode} = createModeSwitch({slowDelayMs});
  const requests = [];
  const submittedReviews = [];
  let currentGuide;

  function publishGuide(nextGuide, options) {
    currentGuide = nextGuide;
    return artifacts.publishGuide(nextGuide, options);
  }

  function logRequest(request, response, next) {
    requests.push({
      routeName: getRouteName(request),
      method: request.method,
      path: request.path,
      query: {...request.query},
      range: request.headers.range ?? null,
    });
    next();
  }

  /** Returns to the state at start, with `nextGuide` as version 1 of the guide. */
  function resetState(nextGuide = guide) {
    setMode('normal');
    requests.length = 0;
    submittedReviews.length = 0;
    artifacts.removeArtifacts();
    publishGuide(nextGuide);
    regions.forEach(({id}) => artifacts.publishRegion(id));
  }

  resetState();

  const server = express()
    .use(allowCrossOrigin, logRequest, applyMode, express.json())
    .use(
      OpenApiValidator.middleware({
        apiSpec: readOpenApiDocument(),
        validateApiSpec: false,
        validateResponses: true,
      }),
    )
    .use(
      createRouter({
        artifacts,
        getGuide: () => currentGuide,
        submittedReviews,
        now,
      }),
    )
    .use(sendError)
    .listen(port, HOST);
  await once(server, 'listening');

  return {
    baseUrl: `http://${HOST}:${server.address().port}`,
    setMode,
    resetState,
    publishGuide,
    publishRegion: artifacts.publishRegion,
    requests,
    // Setting an entry's `status` moderates it.
    submittedReviews,

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = {startStandInServer};
