import React from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {REGION_IDS} from '../../services/downloads/itemIds';

/**
 * Google's map view can stay blank offline until it has been authorised online
 * once, so on Android an invisible one is mounted while a map pack downloads.
 */
export function MapAuthorization() {
  const {MapView} = useServices().maps;
  const isDownloadingMap = useServiceState('downloads', ({items}) =>
    REGION_IDS.some(regionId => items[regionId].state === 'downloading'),
  );
  return (
    Platform.OS === 'android' &&
    isDownloadingMap && (
      <View aria-hidden pointerEvents="none" style={styles.container}>
        <MapView mapType="none" style={StyleSheet.absoluteFill} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
