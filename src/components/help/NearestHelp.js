import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useNearestPlaces} from '../../hooks/useNearestPlaces';
import {useOriginTown} from '../../hooks/useOrigin';
import {usePlaceNavigation} from '../../hooks/usePlaceNavigation';
import {Section} from '../common/Section';
import {PlaceRow} from '../places/PlaceRow';

const SUBCATEGORIES = ['hospital', 'pharmacy', 'police'];

export function NearestHelp() {
  const {t, getLocalized} = useLocale();
  const {openPlace} = usePlaceNavigation();
  const originTown = useOriginTown();
  const nearestPlaces = useNearestPlaces(SUBCATEGORIES);

  return (
    nearestPlaces.length > 0 && (
      <Section
        title={
          originTown
            ? t('location.nearTown', {town: getLocalized(originTown, 'name')})
            : t('help.nearest')
        }>
        {nearestPlaces.map(place => (
          <PlaceRow key={place.id} place={place} onPress={openPlace} />
        ))}
      </Section>
    )
  );
}
