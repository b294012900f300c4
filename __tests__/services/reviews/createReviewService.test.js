import {logger} from '../../../src/services/logger';
import {
  createReviewService,
  MAX_CACHED_PLACE_COUNT,
  selectReviews,
} from '../../../src/services/reviews/createReviewService';
import {createTestPersistence} from '../../support/createTestPersistence';

const buildReview = (id, createdAt = '2027-07-01T00:00:00Z') => ({
  id,
  text: '',
  author: '',
  createdAt,
  score: 8,
});

function createService(reviews = [buildReview('a')]) {
  const dependencies = createTestPersistence();
  const apiClient = {listReviews: async () => reviews};
  return {
    ...dependencies,
    ...createReviewService({...dependencies, apiClient}),
  };
}

afterEach(() => jest.restoreAllMocks());

test('only the 20 most recent reviews of a place are stored', async () => {
  const reviews = Array.from({length: 25}, (_, index) =>
    buildReview(`review-${index}`),
  );
  const {fetchReviews, readCachedReviews} = createService(reviews);
  await fetchReviews('place');
  expect((await readCachedReviews('place')).reviews).toEqual(
    reviews.slice(0, 20),
  );
});

test('past the cache bound, the place fetched longest ago is evicted', async () => {
  const {fetchReviews, readCachedReviews, persistence, clock} = createService();
  for (let index = 0; index <= MAX_CACHED_PLACE_COUNT; index += 1) {
    await fetchReviews(`place-${index}`);
    clock.advanceTime(1000);
  }
  expect(await readCachedReviews('place-0')).toBeNull();
  expect(await persistence.listKeys('')).toHaveLength(MAX_CACHED_PLACE_COUNT);
});

test('fetched reviews are returned even when they cannot be cached', async () => {
  jest.spyOn(logger, 'warn').mockImplementation();
  const {fetchReviews, storage} = createService();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  expect((await fetchReviews('place')).reviews).toHaveLength(1);
});

describe('selectReviews', () => {
  const bundledReviews = [buildReview('bundled', '2027-07-10T00:00:00Z')];
  const buildCache = isoTime => ({
    fetchedAt: Date.parse(isoTime),
    reviews: [buildReview('fetched')],
  });

  test.each([
    ['no cache', null, 'bundled'],
    ['a newer cache', buildCache('2027-07-11T00:00:00Z'), 'fetched'],
    ['an older cache', buildCache('2027-07-09T00:00:00Z'), 'bundled'],
  ])('with %s', (_, cachedReviews, expectedId) => {
    expect(selectReviews(cachedReviews, bundledReviews)[0].id).toBe(expectedId);
  });
});
