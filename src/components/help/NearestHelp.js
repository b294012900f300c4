import React, {useMemo} from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useOrigin, useOriginTown} from '../../hooks/useOrigin';
import {usePlaceNavigation} from '../../hooks/usePlaceNavigation';
import {findNearest} from '../../services/location/geometry';
import {Section} from '../common/Section';
import {PlaceRow} from '../places/PlaceRow';

const SUBCATEGORIES = ['hospital', 'pharmacy', 'police', 'atm'];

export function NearestHelp() {
  const {t, getLocalized} = useLocale();
  const {openPlace} = usePlaceNavigation();
  const origin = useOrigin();
  const originTown = useOriginTown();
  const places = useServiceState('guide', guide => guide.places);
  const nearestPlaces = useMemo(
    () =>
      SUBCATEGORIES.map(
        subcategory =>
          origin &&
          findNearest(
            places.filter(place => place.subcategory === subcategory),
            origin,
          ),
      ).filter(Boolean),
    [places, origin],
  );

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
