import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {ROUTES} from '../navigation/routeNames';

// The map shows these with their surroundings, not at street level.
const AREA_SUBCATEGORIES = [
  'bay',
  'canyon',
  'lake',
  'national_park',
  'nature_reserve',
  'peak',
  'river',
  'scenic_route',
  'settlement',
  'town',
  'valley',
];

export function usePlaceNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openPlace: place =>
        navigation.navigate(ROUTES.placeDetail, {placeId: place.id}),
      openPhotos: place =>
        navigation.navigate(ROUTES.gallery, {placeId: place.id}),
      editNote: place => navigation.navigate(ROUTES.noteEditor, {place}),
      /** Takes a place, or a bare `{lat, lon}` for somewhere in a town. */
      showOnMap({id, subcategory, lat, lon}) {
        const target = {
          placeId: id,
          lat,
          lon,
          isArea: !subcategory || AREA_SUBCATEGORIES.includes(subcategory),
        };
        navigation.dispatch(
          StackActions.popTo(ROUTES.tabs, {
            screen: ROUTES.map,
            params: {target},
          }),
        );
      },
    }),
    [navigation],
  );
}
