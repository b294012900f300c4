import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useReviews} from '../../hooks/useReviews';
import {useToday} from '../../hooks/useToday';
import {joinParts} from '../../localization/joinParts';
import {ROUTES} from '../../navigation/routeNames';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {RowsCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Notice} from '../common/Notice';
import {Section} from '../common/Section';
import {ReviewItem} from './ReviewItem';

const COLLAPSED_REVIEW_COUNT = 3;

export function ReviewsSection({place}) {
  const {t, getLocalized, formatUpdateTime} = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const {
    reviews,
    ownReview,
    canRate,
    fetchedAt,
    isRefreshing,
    hasRefreshFailed,
    refresh,
  } = useReviews(place);
  const [isExpanded, setIsExpanded] = useState(false);

  const shownReviews = [
    ownReview,
    ...(isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT)),
  ].filter(Boolean);
  const updateStatus =
    fetchedAt === null
      ? t('reviews.fromGuide')
      : formatUpdateTime(fetchedAt, today);
  const refreshButton = (
    <Button
      icon="refresh"
      label={t('common.refresh')}
      aria-label={t('reviews.refresh')}
      variant="text"
      isCompact
      disabled={!isOnline || isRefreshing}
      onPress={refresh}
    />
  );

  return (
    <Section title={t('reviews.title')} accessory={refreshButton}>
      {hasRefreshFailed && (
        <Notice
          icon="cloud-alert-outline"
          tone="error"
          message={t('reviews.refreshFailed')}
        />
      )}
      <RowsCard>
        {shownReviews.map(review => (
          <ReviewItem key={review.id} review={review} />
        ))}
        {shownReviews.length === 0 && (
          <ListRow icon="comment-outline" title={t('reviews.empty')} />
        )}
        {!isExpanded && reviews.length > COLLAPSED_REVIEW_COUNT && (
          <Button
            label={t('reviews.showAll', {count: reviews.length})}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowsCard>
      <AppText variant="metadata" color="textMuted">
        {isRefreshing
          ? t('common.updating')
          : joinParts(updateStatus, !isOnline && t('common.needsInternet'))}
      </AppText>
      {canRate && (
        <Button
          icon="star-outline"
          label={t('reviews.rate')}
          variant="tinted"
          onPress={() =>
            navigation.navigate(ROUTES.reviewForm, {
              placeId: place.venueRef,
              placeName: getLocalized(place, 'name'),
            })
          }
        />
      )}
    </Section>
  );
}
