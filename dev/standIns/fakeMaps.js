import React, {useImperativeHandle} from 'react';
import {View} from 'react-native';

function MapView({ref, ...props}) {
  useImperativeHandle(ref, () => ({
    animateToRegion: region => props.onRegionChangeComplete(region),
  }));
  return <View testID="map-view" {...props} />;
}

/** The components of react-native-maps as plain views that keep their props, for Jest. */
export const fakeMaps = {
  MapView,
  Marker: props => <View testID="map-marker" {...props} />,
  Polygon: props => <View testID="map-polygon" {...props} />,
  Polyline: props => <View testID="map-polyline" {...props} />,
  UrlTile: props => <View testID="map-tile-overlay" {...props} />,
};
