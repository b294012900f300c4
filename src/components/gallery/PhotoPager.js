import React from 'react';
import {Image, StyleSheet} from 'react-native';
import Gallery from 'react-native-awesome-gallery';
import {useServices} from '../../context/ServicesContext';

const getPhotoPath = photo => photo.path;

/** Swipe and pinch through `photos`. The other props go to the gallery. */
export function PhotoPager({photos, label, ...galleryProps}) {
  const {guide} = useServices();

  function renderPhoto({item, setImageDimensions}) {
    const uri = guide.getPhotoUri(item.path);
    return (
      <Image
        source={{uri}}
        aria-label={label}
        resizeMode="contain"
        onLoad={() =>
          Image.getSize(uri, (width, height) =>
            setImageDimensions({width, height}),
          )
        }
        style={styles.photo}
      />
    );
  }

  return (
    <Gallery
      data={photos}
      keyExtractor={getPhotoPath}
      renderItem={renderPhoto}
      {...galleryProps}
    />
  );
}

const styles = StyleSheet.create({
  photo: {...StyleSheet.absoluteFillObject, width: '100%', height: '100%'},
});
