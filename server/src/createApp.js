import path from 'node:path';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import {HttpError} from './HttpError.js';
import {allowCrossOrigin} from './middleware/allowCrossOrigin.js';
import {createErrorHandler} from './middleware/createErrorHandler.js';
import {createRequestLimiter} from './middleware/createRateLimiters.js';
import {createRequestLogger} from './middleware/createRequestLogger.js';
import {createAdRouter} from './routes/ads.js';
import {createArtifactRouter} from './routes/artifacts.js';
import {createForecastRouter} from './routes/forecasts.js';
import {createReviewRouter} from './routes/reviews.js';

const API_SPEC_PATH = path.resolve(import.meta.dirname, '../openapi.yaml');
// Holds the longest review even when every character is a pair of \u escapes.
const MAX_BODY_SIZE = '16kb';

function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/**
 * Builds the Express app for openapi.yaml. `clock.now()` returns milliseconds.
 * `validateResponses` turns a response that breaks the contract into a 500.
 */
export function createApp({validateResponses = false, ...dependencies}) {
  const {config, logger} = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.set('case sensitive routing', true);

  app.use(
    createRequestLogger(logger),
    helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}),
    allowCrossOrigin,
    disableCaching,
    createRequestLimiter(config),
    express.json({limit: MAX_BODY_SIZE}),
    OpenApiValidator.middleware({
      apiSpec: API_SPEC_PATH,
      validateResponses,
      validateSecurity: false,
      fileUploader: false,
    }),
  );

  app.head('/health', (request, response) => response.status(204).end());
  app.use(
    createArtifactRouter(dependencies),
    createReviewRouter(dependencies),
    createForecastRouter(dependencies),
    createAdRouter(dependencies),
  );
  app.use(() => {
    throw new HttpError(404, 'No route matches the path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
