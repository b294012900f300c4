import {Platform} from 'react-native';

/** A link that opens the point in an installed maps app. */
export function getDirectionsUrl({lat, lon}, label) {
  // A parenthesis in the label would end it early in a geo: URI.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${encodedLabel}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${encodedLabel})`;
}
