import {Router} from 'express';
import {HttpError} from '../HttpError.js';
import {createReviewLimiter} from '../middleware/createRateLimiters.js';
import {
  findReviewStatus,
  insertPendingReview,
  listApprovedReviews,
  listFoodPlaceIds,
} from '../queries/reviews.js';
import {sanitizeLine, sanitizeText} from '../sanitizeText.js';
import {memoizeWithTtl} from './caching.js';

function serializeReview({id, text, author, createdAt, score}) {
  return {id, text, author, createdAt, score};
}

export function createReviewRouter({pool, clock, config}) {
  const router = Router();
  const getFoodPlaceIds = memoizeWithTtl(
    clock,
    async () => new Set(await listFoodPlaceIds(pool)),
  );

  router.get('/places/:id/reviews', async (request, response) => {
    const reviews = await listApprovedReviews(pool, {
      placeId: request.params.id,
      limit: request.query.limit,
    });
    response.json(reviews.map(serializeReview));
  });

  router.post(
    '/places/:id/reviews',
    createReviewLimiter(config),
    async (request, response) => {
      const placeId = request.params.id;
      const {score, priceLevel, text = '', author = ''} = request.body;
      const id = request.body.id.toLowerCase();

      const isInserted =
        (await getFoodPlaceIds()).has(placeId) &&
        (await insertPendingReview(pool, {
          id,
          placeId,
          score,
          priceLevel,
          text: sanitizeText(text),
          author: sanitizeLine(author),
          createdAt: new Date(clock.now()),
        }));
      // A retry succeeds even when the place has been removed since the first attempt.
      const status = isInserted ? 'pending' : await findReviewStatus(pool, id);
      if (!status) {
        throw new HttpError(404, `No food place has id=${placeId}`);
      }
      response.status(202).json({id, status});
    },
  );

  router.get('/reviews/:id/status', async (request, response) => {
    const id = request.params.id.toLowerCase();
    const status = await findReviewStatus(pool, id);
    if (!status) {
      throw new HttpError(404, `No review has id=${id}`);
    }
    response.json({id, status});
  });

  return router;
}
