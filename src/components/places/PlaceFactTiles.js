import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useOpeningDescription} from '../../hooks/useOpeningDescription';
import {DistanceTile, FactTile, FactTiles} from '../detail/FactTiles';

export function PlaceFactTiles({place}) {
  const {t, formatRating, formatPriceLevel} = useLocale();
  const opening = useOpeningDescription(place.openingSchedule);
  return (
    <FactTiles>
      <DistanceTile point={place} />
      {opening && (
        <FactTile
          label={t('time.today')}
          value={opening.headline}
          valueColor={opening.color}
          detail={opening.detail}
        />
      )}
      {place.category === 'food' && (
        <FactTile
          label={t('reviews.rating')}
          value={
            place.rating === null
              ? t('reviews.noRatings')
              : t('reviews.outOfTen', {score: formatRating(place.rating)})
          }
          detail={
            place.rating !== null &&
            t('reviews.ratingCount', {count: place.ratingCount})
          }
        />
      )}
      {place.priceLevel !== null && (
        <FactTile
          label={t('filters.price')}
          value={formatPriceLevel(place.priceLevel)}
          detail={t(`priceLevels.${place.priceLevel}`)}
        />
      )}
    </FactTiles>
  );
}
