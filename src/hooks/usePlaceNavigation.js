import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {ROUTES} from '../navigation/routeNames';

export function usePlaceNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openPlace: place =>
        navigation.navigate(ROUTES.placeDetail, {placeId: place.id}),
      editNote: place => navigation.navigate(ROUTES.noteEditor, {place}),
      /** `target` is `{lat, lon}`, with the `placeId` to select where there is one. */
      showOnMap: target =>
        navigation.dispatch(
          StackActions.popTo(ROUTES.tabs, {
            screen: ROUTES.map,
            params: {target},
          }),
        ),
    }),
    [navigation],
  );
}
