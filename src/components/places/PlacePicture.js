import React from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {categoryGradients} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {getPlaceAppearance} from '../../theme/placeAppearance';
import {Gradient} from '../common/Gradient';
import {Icon} from '../common/Icon';
import {Scene} from '../common/Scene';

const THUMBNAIL_SIZE = 64;

function GuidePhoto({photoPath}) {
  const {guide} = useServices();
  return (
    <Image
      source={{uri: guide.getPhotoUri(photoPath)}}
      resizeMethod="resize"
      style={styles.photo}
      aria-hidden
    />
  );
}

function CategoryArt({subcategory, iconSize}) {
  const {icon, gradient} = getPlaceAppearance(subcategory);
  const [startColor, endColor] = categoryGradients[gradient];
  return (
    <View style={styles.art}>
      <Gradient startColor={startColor} endColor={endColor} />
      <Icon name={icon} size={iconSize} color="onDark" style={styles.icon} />
    </View>
  );
}

export function PlaceThumbnail({place}) {
  return (
    <View style={styles.thumbnail}>
      {place.thumbnailPath ? (
        <GuidePhoto photoPath={place.thumbnailPath} />
      ) : (
        <CategoryArt subcategory={place.subcategory} iconSize={28} />
      )}
    </View>
  );
}

/** Covers its parent with the photo, else the scene for the kind of place, else the category's art. */
export function PlaceCover({subcategory, photoPath}) {
  const {scene} = getPlaceAppearance(subcategory);
  if (photoPath) {
    return <GuidePhoto photoPath={photoPath} />;
  }
  return scene ? (
    <Scene name={scene} />
  ) : (
    <CategoryArt subcategory={subcategory} iconSize={64} />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  photo: {...StyleSheet.absoluteFillObject, width: '100%', height: '100%'},
  art: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {zIndex: 1},
});
