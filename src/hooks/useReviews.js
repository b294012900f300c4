import {useQuery} from '@tanstack/react-query';
import {useServices, useServiceState} from '../context/ServicesContext';
import {
  REVIEW_REFRESH_AGE_MS,
  selectReviews,
} from '../services/reviews/createReviewService';
import {useCachedResource} from './useCachedResource';
import {useIsOnline} from './useIsOnline';

/** The reviews of a venue, and the traveller's own until it appears among them. */
export function useReviews({venueRef, reviews: bundledReviews}) {
  const {reviews: reviewService, ownReviews} = useServices();
  const ownReview = useServiceState('ownReviews', state =>
    state.reviewsByPlaceId.get(venueRef),
  );
  const {cached, refresh, ...query} = useCachedResource({
    resourceKey: ['reviews', venueRef],
    readCached: () => reviewService.readCachedReviews(venueRef),
    fetchFresh: () => reviewService.fetchReviews(venueRef),
    refreshAgeMs: REVIEW_REFRESH_AGE_MS,
  });
  const statusQuery = useQuery({
    queryKey: ['reviewStatus', venueRef],
    queryFn: () => ownReviews.refreshReviewStatus(venueRef).then(() => null),
    enabled: useIsOnline() && ownReview?.status === 'pending',
  });
  const reviews = selectReviews(cached, bundledReviews);

  return {
    ...query,
    reviews,
    fetchedAt: cached?.fetchedAt ?? null,
    ownReview: reviews.some(review => review.id === ownReview?.id)
      ? undefined
      : ownReview,
    canRate: !ownReview || ownReview.status === 'rejected',
    refresh: () => Promise.all([refresh(), statusQuery.refetch()]),
  };
}
