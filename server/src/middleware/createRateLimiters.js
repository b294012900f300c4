import {rateLimit} from 'express-rate-limit';
import {HttpError} from '../HttpError.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function createRateLimiter(options) {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    // The library's diagnostics print client addresses.
    validate: false,
    handler: (request, response, next) =>
      next(new HttpError(429, 'Too many requests; see the Retry-After header')),
    ...options,
  });
}

/** Downloads and connectivity checks are exempt: a hotel's guests share one address. */
export function createRequestLimiter(config) {
  return createRateLimiter({
    windowMs: MINUTE_MS,
    limit: config.requestLimitPerMinute,
    skip: ({path}) => path === '/health' || path.startsWith('/files/'),
  });
}

export function createReviewLimiter(config) {
  return createRateLimiter({
    windowMs: HOUR_MS,
    limit: config.reviewLimitPerHour,
  });
}
