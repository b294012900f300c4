import {v4 as createUuid} from 'uuid';
import * as z from 'zod/mini';
import {createStore} from '../createStore';
import {logger} from '../logger';

export const MAX_SCORE = 10;
export const MAX_REVIEW_LENGTH = 1000;
export const MAX_AUTHOR_LENGTH = 5;

const OWN_REVIEW_KEY_PREFIX = 'ownReviews/';

const ownReviewSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  score: z.number(),
  priceLevel: z.nullable(z.number()),
  text: z.string(),
  author: z.string(),
  createdAt: z.string(),
  status: z.enum(['queued', 'pending', 'approved', 'rejected']),
});

// A hotel login page can answer with any status, so only the API's own error codes end the retries.
const PERMANENT_ERROR_CODES = ['invalid_request', 'not_found'];

/**
 * The traveller's own reviews, one per place. A review is stored before it is
 * sent and keeps its id, so the server stores it once however often it is retried.
 */
export function createOwnReviewService({
  apiClient,
  persistence,
  connectivity,
  clock,
}) {
  const store = createStore({reviewsByPlaceId: new Map()});
  const sendingReviewIds = new Set();

  async function writeReview(review) {
    await persistence.writeValue(
      OWN_REVIEW_KEY_PREFIX + review.placeId,
      review,
    );
    store.setState({
      reviewsByPlaceId: new Map(store.getState().reviewsByPlaceId).set(
        review.placeId,
        review,
      ),
    });
  }

  async function submitReview({placeId, id, score, priceLevel, text, author}) {
    try {
      const {status} = await apiClient.submitReview(placeId, {
        id,
        score,
        priceLevel,
        text,
        author,
      });
      return status;
    } catch (error) {
      if (PERMANENT_ERROR_CODES.includes(error.serverCode)) {
        return 'rejected';
      }
      throw error;
    }
  }

  async function sendReview(review) {
    sendingReviewIds.add(review.id);
    try {
      await writeReview({...review, status: await submitReview(review)});
    } catch (error) {
      logger.warn(`Review id=${review.id} stays queued`, error);
    } finally {
      sendingReviewIds.delete(review.id);
    }
  }

  async function sendQueuedReviews() {
    if (connectivity.getState().isOnline) {
      const queuedReviews = [
        ...store.getState().reviewsByPlaceId.values(),
      ].filter(
        review =>
          review.status === 'queued' && !sendingReviewIds.has(review.id),
      );
      await Promise.all(queuedReviews.map(sendReview));
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    sendQueuedReviews,

    async initialize() {
      const reviews = await persistence.readValues(
        OWN_REVIEW_KEY_PREFIX,
        ownReviewSchema,
      );
      store.setState({
        reviewsByPlaceId: new Map(
          reviews.map(review => [review.placeId, review]),
        ),
      });
    },

    /** Resolves once the review is stored; sending continues in the background. */
    async queueReview(placeId, {score, priceLevel, text, author}) {
      await writeReview({
        id: createUuid(),
        placeId,
        score,
        priceLevel,
        text: text.trim(),
        author: author.trim(),
        createdAt: new Date(clock.now()).toISOString(),
        status: 'queued',
      });
      sendQueuedReviews();
    },

    async refreshReviewStatus(placeId) {
      const review = store.getState().reviewsByPlaceId.get(placeId);
      if (review?.status === 'pending') {
        try {
          const {status} = await apiClient.getReviewStatus(review.id);
          await writeReview({...review, status});
        } catch (error) {
          logger.warn(
            `Failed to refresh the status of review id=${review.id}`,
            error,
          );
        }
      }
    },
  };
}
