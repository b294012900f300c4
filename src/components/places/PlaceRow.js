import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useDirection} from '../../hooks/useDirection';
import {useOpeningDescription} from '../../hooks/useOpeningDescription';
import {useTownName} from '../../hooks/useTownName';
import {joinParts} from '../../localization/joinParts';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {PlaceThumbnail} from './PlacePicture';

function OpeningLine({openingSchedule}) {
  const opening = useOpeningDescription(openingSchedule);
  return (
    opening && (
      <AppText variant="metadata" color="textMuted">
        <AppText variant="metadataStrong" color={opening.color}>
          {opening.headline}
        </AppText>
        {opening.detail && ` ${opening.detail}`}
      </AppText>
    )
  );
}

function RatingLine({place: {rating, ratingCount, priceLevel}}) {
  const {t, formatRating, formatPriceLevel} = useLocale();
  const price = priceLevel && formatPriceLevel(priceLevel);
  if (rating === null) {
    return (
      <AppText variant="metadata" color="textMuted">
        {joinParts(t('reviews.noRatings'), price)}
      </AppText>
    );
  }
  return (
    <View style={styles.inline}>
      <Icon name="star" size={14} color="gold" />
      <AppText variant="metadata" color="textMuted" style={styles.texts}>
        <AppText variant="metadataStrong">{formatRating(rating)}</AppText>{' '}
        {joinParts(`(${ratingCount})`, price)}
      </AppText>
    </View>
  );
}

function DirectionColumn({place}) {
  const direction = useDirection(place);
  return (
    <View style={styles.direction}>
      <AppText
        variant="bodyStrong"
        color={direction ? 'action' : 'textMuted'}
        maxFontSizeMultiplier={1.3}>
        {direction?.distance ?? '—'}
      </AppText>
      {direction && (
        <View style={styles.inline}>
          <Icon
            name="navigation"
            size={12}
            style={{transform: [{rotate: `${direction.bearingDegrees}deg`}]}}
          />
          <AppText
            variant="metadata"
            color="textMuted"
            maxFontSizeMultiplier={1.3}>
            {direction.compassPoint}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The content of a row: picture, name, kind and town, `children`, and the direction at the right. */
export function PlaceSummary({place, children}) {
  const {getLocalized, formatSubcategory} = useLocale();
  const townName = useTownName(place.townId);
  const name = getLocalized(place, 'name');
  return (
    <View style={styles.summary}>
      <PlaceThumbnail place={place} />
      <View style={styles.texts}>
        <AppText testID="place-name" variant="rowTitle" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {joinParts(
            formatSubcategory(place.subcategory),
            townName !== name && townName,
          )}
        </AppText>
        {children}
      </View>
      <DirectionColumn place={place} />
    </View>
  );
}

export const PlaceRow = memo(function PlaceRow({place, onPress}) {
  return (
    <Card testID="place-row" onPress={() => onPress(place)} style={styles.row}>
      <PlaceSummary place={place}>
        <OpeningLine openingSchedule={place.openingSchedule} />
        {place.category === 'food' && <RatingLine place={place} />}
      </PlaceSummary>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {padding: 10},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1},
  inline: {flexDirection: 'row', alignItems: 'center', gap: 3},
  direction: {alignItems: 'flex-end', paddingRight: 2},
});
