import {ApiError} from '../../../src/services/api/ApiError';
import {logger} from '../../../src/services/logger';
import {createOwnReviewService} from '../../../src/services/reviews/createOwnReviewService';
import {createTestPersistence} from '../../support/createTestPersistence';

/** A service that is online and has one review, queued while it was offline. */
async function createServiceWithQueuedReview() {
  const networkState = {isOnline: false};
  const submitReview = jest.fn().mockResolvedValue({status: 'pending'});
  const ownReviews = createOwnReviewService({
    ...createTestPersistence(),
    apiClient: {submitReview},
    connectivity: {getState: () => networkState},
  });
  await ownReviews.queueReview('place', {
    score: 8,
    priceLevel: null,
    text: '',
    author: '',
  });
  networkState.isOnline = true;
  return {
    submitReview,
    sendQueuedReviews: ownReviews.sendQueuedReviews,
    getStatus: () => ownReviews.getState().reviewsByPlaceId.get('place').status,
  };
}

beforeEach(() => jest.spyOn(logger, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('concurrent and later attempts send a review once', async () => {
  const {submitReview, sendQueuedReviews} =
    await createServiceWithQueuedReview();
  await Promise.all([sendQueuedReviews(), sendQueuedReviews()]);
  await sendQueuedReviews();
  expect(submitReview).toHaveBeenCalledTimes(1);
});

test.each([
  [429, 'rate_limited', 'queued'],
  [500, 'internal_error', 'queued'],
  [404, undefined, 'queued'],
  [404, 'not_found', 'rejected'],
  [400, 'invalid_request', 'rejected'],
])(
  'status=%d with serverCode=%s leaves the review %s',
  async (status, serverCode, expectedStatus) => {
    const {submitReview, sendQueuedReviews, getStatus} =
      await createServiceWithQueuedReview();
    submitReview.mockRejectedValue(
      new ApiError('request failed', {code: 'http', status, serverCode}),
    );
    await sendQueuedReviews();
    expect(getStatus()).toBe(expectedStatus);
  },
);
