import {useNavigation} from '@react-navigation/native';
import React, {useMemo} from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {joinParts} from '../../localization/joinParts';
import {ROUTES} from '../../navigation/routeNames';
import {getDistanceKm} from '../../services/location/geometry';
import {listNearestPlaces} from '../../services/location/listNearestPlaces';
import {getPlaceAppearance} from '../../theme/placeAppearance';
import {RowsCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

const EDITORIAL_PROMINENCE = 2;

/** The nearest sights that the guide describes, then the nearest places to eat. */
function listNearbyPlaces(places, centre) {
  const listNearest = (isListed, options) =>
    listNearestPlaces(places.filter(isListed), centre, options);
  return [
    ...listNearest(
      place =>
        place.category === 'sight' &&
        place.prominence >= EDITORIAL_PROMINENCE &&
        place.id !== centre.id,
      {limit: 3, maxDistanceKm: 15},
    ),
    ...listNearest(
      place => place.subcategory === 'restaurant' && place.id !== centre.id,
      {limit: 2, maxDistanceKm: 2},
    ),
  ];
}

export function NearbyPlaces({place}) {
  const {t, getLocalized, formatDistance, formatSubcategory} = useLocale();
  const navigation = useNavigation();
  const places = useServiceState('guide', guide => guide.places);
  const nearbyPlaces = useMemo(
    () => listNearbyPlaces(places, place),
    [places, place],
  );

  return (
    nearbyPlaces.length > 0 && (
      <Section title={t('detail.nearby')}>
        <RowsCard>
          {nearbyPlaces.map(nearbyPlace => (
            <ListRow
              key={nearbyPlace.id}
              icon={getPlaceAppearance(nearbyPlace.subcategory).icon}
              title={getLocalized(nearbyPlace, 'name')}
              subtitle={joinParts(
                formatSubcategory(nearbyPlace.subcategory),
                t('detail.fromHere', {
                  distance: formatDistance(getDistanceKm(place, nearbyPlace)),
                }),
              )}
              onPress={() =>
                navigation.push(ROUTES.placeDetail, {placeId: nearbyPlace.id})
              }
            />
          ))}
        </RowsCard>
      </Section>
    )
  );
}
