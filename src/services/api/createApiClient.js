import axios from 'axios';
import * as z from 'zod/mini';
import {ApiError} from './ApiError';
import {joinUrl} from './joinUrl';
import {
  adSchema,
  manifestSchema,
  reviewSchema,
  reviewStatusSchema,
  townForecastSchema,
} from './responseSchemas';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 10000;
export const REVIEW_LIMIT = 20;
const HTTP_NO_CONTENT = 204;

const getReviewsPath = placeId =>
  `/places/${encodeURIComponent(placeId)}/reviews`;

function parseBody({config, data, status}, schema) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const fieldPath = result.error.issues[0].path.join('.');
    throw new ApiError(
      `malformed response from url=${config.url} at field="${fieldPath}"`,
      {code: 'malformed', status},
    );
  }
  return result.data;
}

/** The routes of server/openapi.yaml. Every request rejects with an ApiError. */
export function createApiClient({baseUrl, timeoutMs = REQUEST_TIMEOUT_MS}) {
  const httpClient = axios.create({baseURL: baseUrl, timeout: timeoutMs});

  async function sendRequest(config) {
    try {
      return await httpClient.request(config);
    } catch (error) {
      // A connection that drops inside a 2xx body also has a response.
      const status = error.response?.status;
      throw new ApiError(
        `request to url=${config.url} failed: ${error.message}`,
        status >= 300
          ? {code: 'http', status, serverCode: error.response.data?.code}
          : {code: 'network'},
      );
    }
  }

  const requestJson = async (config, schema) =>
    parseBody(await sendRequest(config), schema);

  return {
    /** @returns {Promise<Schemas['Manifest']>} */
    getManifest: () => requestJson({url: '/manifest'}, manifestSchema),

    /** @returns {Promise<Schemas['Review'][]>} Newest first. */
    listReviews: placeId =>
      requestJson(
        {url: getReviewsPath(placeId), params: {limit: REVIEW_LIMIT}},
        z.array(reviewSchema),
      ),

    /**
     * @param {string} placeId
     * @param {Schemas['ReviewSubmission']} submission
     * @returns {Promise<Schemas['ReviewStatus']>}
     */
    submitReview: (placeId, submission) =>
      requestJson(
        {method: 'post', url: getReviewsPath(placeId), data: submission},
        reviewStatusSchema,
      ),

    /** @returns {Promise<Schemas['ReviewStatus']>} */
    getReviewStatus: reviewId =>
      requestJson(
        {url: `/reviews/${encodeURIComponent(reviewId)}/status`},
        reviewStatusSchema,
      ),

    /** @returns {Promise<Schemas['TownForecast'][]>} */
    listForecasts: () =>
      requestJson({url: '/forecasts'}, z.array(townForecastSchema)),

    /**
     * A null or undefined `townId` or `category` is not sent.
     *
     * @returns {Promise<Schemas['Ad'] | null>} Null when no campaign is running.
     */
    async getAd({language, townId, category}) {
      const response = await sendRequest({
        url: '/ad',
        params: {language, townId, category},
      });
      return response.status === HTTP_NO_CONTENT
        ? null
        : parseBody(response, adSchema);
    },

    /** @param {Schemas['Artifact']['url']} path */
    getFileUrl: path => joinUrl(baseUrl, path),
  };
}
