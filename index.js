import 'react-native-get-random-values';
import {API_BASE_URL} from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import React from 'react';
import {AppRegistry, AppState, Linking} from 'react-native';
import FileSystem from 'react-native-fs';
import MapView, {Marker, Polygon, Polyline, UrlTile} from 'react-native-maps';
import SQLite from 'react-native-sqlite-storage';
import * as ZipArchive from 'react-native-zip-archive';
import {App} from './App';
import {name as appName} from './app.json';
import {getDeviceLanguage} from './src/platform/getDeviceLanguage';
import {getFileUri, readJsonFile} from './src/platform/localFiles';
import {
  checkLocationPermission,
  requestLocationPermission,
} from './src/platform/locationPermission';
import {createServices} from './src/services/createServices';

// A release build fails without API_BASE_URL, so only a debug build uses this address.
const LOCAL_API_BASE_URL = 'http://localhost:3000';

const services = createServices({
  apiBaseUrl: API_BASE_URL || LOCAL_API_BASE_URL,
  appState: AppState,
  clock: {now: Date.now},
  fileSystem: FileSystem,
  geolocation: Geolocation,
  maps: {MapView, Marker, Polygon, Polyline, UrlTile},
  netInfo: NetInfo,
  sqlite: SQLite,
  storage: AsyncStorage,
  zipArchive: ZipArchive,
  checkLocationPermission,
  getDeviceLanguage,
  getFileUri,
  openSystemSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  readJsonFile,
  requestLocationPermission: () => requestLocationPermission(Geolocation),
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
