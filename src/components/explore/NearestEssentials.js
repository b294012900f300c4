import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useDirection} from '../../hooks/useDirection';
import {useNearestPlaces} from '../../hooks/useNearestPlaces';
import {CARD_GAP, radii} from '../../theme/metrics';
import {getPlaceAppearance} from '../../theme/placeAppearance';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';

const SUBCATEGORIES = ['atm', 'pharmacy'];

function EssentialLink({place, onPress}) {
  const {t, formatSubcategory} = useLocale();
  const {distance} = useDirection(place);
  return (
    <Card
      aria-label={t(`explore.nearest.${place.subcategory}`, {distance})}
      onPress={() => onPress(place)}
      style={styles.link}>
      <Icon name={getPlaceAppearance(place.subcategory).icon} color="action" />
      <View>
        <AppText variant="metadataStrong">
          {formatSubcategory(place.subcategory)}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {distance}
        </AppText>
      </View>
    </Card>
  );
}

/** The nearest ATM and pharmacy, one tap from launch: their chips are off screen on a narrow phone. */
export const NearestEssentials = memo(function NearestEssentials({
  onOpenPlace,
}) {
  const places = useNearestPlaces(SUBCATEGORIES);
  return (
    places.length > 0 && (
      <View style={styles.links}>
        {places.map(place => (
          <EssentialLink key={place.id} place={place} onPress={onOpenPlace} />
        ))}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
  link: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
});
