import * as z from 'zod/mini';
import {REVIEW_LIMIT} from '../api/createApiClient';
import {reviewSchema} from '../api/responseSchemas';
import {logger} from '../logger';
import {CACHE_KEY_PREFIX} from '../storage/cache';
import {DAY_MS} from '../time/durations';

export const REVIEW_REFRESH_AGE_MS = 7 * DAY_MS;
// AsyncStorage holds 6 MB on Android, and the notes must always fit.
export const MAX_CACHED_PLACE_COUNT = 50;

const REVIEWS_KEY_PREFIX = `${CACHE_KEY_PREFIX}reviews/`;
const cachedReviewsSchema = z.object({
  placeId: z.string(),
  fetchedAt: z.number(),
  reviews: z.array(reviewSchema),
});

/** The fetched reviews, unless the installed guide has one written after they were fetched. */
export function selectReviews(cachedReviews, bundledReviews) {
  const isCacheNewer =
    cachedReviews &&
    bundledReviews.every(
      review => Date.parse(review.createdAt) <= cachedReviews.fetchedAt,
    );
  return isCacheNewer ? cachedReviews.reviews : bundledReviews;
}

/** Fetches and caches the reviews of a place, as `{placeId, fetchedAt, reviews}`. */
export function createReviewService({apiClient, persistence, clock}) {
  async function cacheReviews(entry) {
    await persistence.writeValue(REVIEWS_KEY_PREFIX + entry.placeId, entry);
    const keys = await persistence.listKeys(REVIEWS_KEY_PREFIX);
    if (keys.length > MAX_CACHED_PLACE_COUNT) {
      const entries = await persistence.readValues(
        REVIEWS_KEY_PREFIX,
        cachedReviewsSchema,
      );
      const evictedEntries = entries
        .sort((a, b) => b.fetchedAt - a.fetchedAt)
        .slice(MAX_CACHED_PLACE_COUNT);
      await Promise.all(
        evictedEntries.map(({placeId}) =>
          persistence.removeValue(REVIEWS_KEY_PREFIX + placeId),
        ),
      );
    }
  }

  return {
    readCachedReviews: placeId =>
      persistence.readValue(REVIEWS_KEY_PREFIX + placeId, cachedReviewsSchema),

    async fetchReviews(placeId) {
      const reviews = await apiClient.listReviews(placeId);
      const entry = {
        placeId,
        fetchedAt: clock.now(),
        reviews: reviews.slice(0, REVIEW_LIMIT),
      };
      await cacheReviews(entry).catch(error =>
        logger.warn('Failed to cache reviews', error),
      );
      return entry;
    },
  };
}
