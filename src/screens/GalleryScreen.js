import React, {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/common/AppText';
import {DeferredMount} from '../components/common/Deferred';
import {FocusedStatusBar} from '../components/common/FocusedStatusBar';
import {IconButton} from '../components/common/IconButton';
import {PhotoPager} from '../components/gallery/PhotoPager';
import {useLocale} from '../context/LocaleContext';
import {usePlaceDetail} from '../hooks/usePlaceDetail';
import {fixedColors} from '../theme/colors';
import {CARD_GAP, GUTTER} from '../theme/metrics';

export function GalleryScreen({navigation, route}) {
  const {t, getLocalized} = useLocale();
  const insets = useSafeAreaInsets();
  const {data: place} = usePlaceDetail(route.params.placeId);
  const galleryRef = useRef(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const photos = place?.photos ?? [];
  const closeGallery = () => navigation.goBack();

  function showPhoto(nextIndex) {
    setPhotoIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar />
      {photos[photoIndex] && (
        <>
          <DeferredMount>
            <PhotoPager
              ref={galleryRef}
              photos={photos}
              label={getLocalized(place, 'name')}
              onIndexChange={setPhotoIndex}
              onSwipeToClose={closeGallery}
            />
          </DeferredMount>
          <View
            style={[styles.caption, {paddingBottom: insets.bottom + GUTTER}]}>
            <IconButton
              icon="chevron-left"
              label={t('gallery.previous')}
              variant="onHeader"
              disabled={photoIndex === 0}
              onPress={() => showPhoto(photoIndex - 1)}
            />
            <View style={styles.credit}>
              <AppText variant="bodyStrong" color="onDark">
                {photoIndex + 1} / {photos.length}
              </AppText>
              <AppText
                variant="metadata"
                color="onDark"
                style={styles.creditText}>
                {t('gallery.credit', photos[photoIndex])}
              </AppText>
            </View>
            <IconButton
              icon="chevron-right"
              label={t('gallery.next')}
              variant="onHeader"
              disabled={photoIndex === photos.length - 1}
              onPress={() => showPhoto(photoIndex + 1)}
            />
          </View>
        </>
      )}
      <IconButton
        icon="close"
        label={t('common.close')}
        variant="onPhoto"
        onPress={closeGallery}
        style={[styles.close, {top: insets.top + CARD_GAP}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: fixedColors.gallery},
  close: {position: 'absolute', left: GUTTER},
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    padding: GUTTER,
    backgroundColor: fixedColors.translucentDark,
  },
  credit: {flex: 1, alignItems: 'center'},
  creditText: {textAlign: 'center'},
});
