import React, {memo, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useDirection} from '../../hooks/useDirection';
import {useOrigin} from '../../hooks/useOrigin';
import {usePlaceDetail} from '../../hooks/usePlaceDetail';
import {useTownName} from '../../hooks/useTownName';
import {listNearestPlaces} from '../../services/location/listNearestPlaces';
import {GUTTER, radii} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Section} from '../common/Section';
import {Touchable} from '../common/Touchable';
import {PlaceCover} from '../places/PlacePicture';
import {ShadedCaption} from '../places/ShadedCaption';

const MAX_CARD_COUNT = 8;

function FeaturedCard({place, onPress}) {
  const {getLocalized} = useLocale();
  const direction = useDirection(place);
  const townName = useTownName(place.townId);
  const {data: detail} = usePlaceDetail(place.id);
  return (
    <Touchable onPress={() => onPress(place)} style={styles.card}>
      <PlaceCover
        subcategory={place.subcategory}
        photoPath={detail?.photoPaths[0] ?? place.thumbnailPath}
      />
      <View style={styles.spacer} />
      <ShadedCaption style={styles.caption}>
        <AppText variant="sectionTitle" color="onDark" numberOfLines={2}>
          {getLocalized(place, 'name')}
        </AppText>
        <AppText variant="metadata" color="onDark">
          {direction
            ? `${direction.distance} ${direction.compassPoint}`
            : townName}
        </AppText>
      </ShadedCaption>
    </Touchable>
  );
}

export const FeaturedSights = memo(function FeaturedSights({onOpenPlace}) {
  const {t} = useLocale();
  const origin = useOrigin();
  const places = useServiceState('guide', guide => guide.places);
  const featuredPlaces = useMemo(
    () => places.filter(place => place.isFeatured),
    [places],
  );
  const shownPlaces = origin
    ? listNearestPlaces(featuredPlaces, origin, {limit: MAX_CARD_COUNT})
    : featuredPlaces.slice(0, MAX_CARD_COUNT);

  return (
    shownPlaces.length > 0 && (
      <Section
        title={t(origin ? 'explore.featuredNearby' : 'explore.featured')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.cards}>
          {shownPlaces.map(place => (
            <FeaturedCard key={place.id} place={place} onPress={onOpenPlace} />
          ))}
        </ScrollView>
      </Section>
    )
  );
});

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -GUTTER},
  cards: {gap: 10, paddingHorizontal: GUTTER},
  card: {
    width: 236,
    minHeight: 164,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  spacer: {flex: 1},
  caption: {paddingHorizontal: 12, paddingBottom: 10},
});
