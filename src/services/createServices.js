import {createServerAdProvider} from './ads/createServerAdProvider';
import {createApiClient} from './api/createApiClient';
import {createConnectivityService} from './connectivity/createConnectivityService';
import {createDownloadManager} from './downloads/createDownloadManager';
import {createGuideService} from './guide/createGuideService';
import {clearOriginTownOnArrival} from './location/clearOriginTownOnArrival';
import {createLocationService} from './location/createLocationService';
import {createBlankTile} from './map/createBlankTile';
import {createOwnReviewService} from './reviews/createOwnReviewService';
import {createReviewService} from './reviews/createReviewService';
import {createSavedItemsService} from './savedItems/createSavedItemsService';
import {createSettingsService} from './settings/createSettingsService';
import {createPersistence} from './storage/createPersistence';
import {createTimeService} from './time/createTimeService';
import {createWeatherService} from './weather/createWeatherService';

/**
 * Builds every service from `platform`: the native libraries and phone-only
 * calls of index.js, or the stand-ins of the preview and the tests.
 */
export function createServices(platform) {
  const {apiBaseUrl, appState, clock, fileSystem, getFileUri} = platform;

  const apiClient = createApiClient({baseUrl: apiBaseUrl});
  const persistence = createPersistence({storage: platform.storage, clock});
  const connectivity = createConnectivityService({
    netInfo: platform.netInfo,
    apiBaseUrl,
  });
  const time = createTimeService({clock});
  const settings = createSettingsService({
    persistence,
    getDeviceLanguage: platform.getDeviceLanguage,
  });
  const savedItems = createSavedItemsService({persistence, clock});
  const ownReviews = createOwnReviewService({
    apiClient,
    persistence,
    connectivity,
    clock,
  });
  const blankTile = createBlankTile({fileSystem, getFileUri});
  const guide = createGuideService({
    sqlite: platform.sqlite,
    readJsonFile: platform.readJsonFile,
    getFileUri,
  });
  const location = createLocationService({
    geolocation: platform.geolocation,
    checkLocationPermission: platform.checkLocationPermission,
    requestLocationPermission: platform.requestLocationPermission,
    persistence,
    clock,
  });
  const downloads = createDownloadManager({
    fileSystem,
    zipArchive: platform.zipArchive,
    apiClient,
    persistence,
    connectivity,
    settings,
    clock,
    guideInstaller: guide,
  });

  function handleAppStateChange(nextAppState) {
    if (nextAppState === 'active') {
      time.refreshTime();
      location.resumeTracking();
    } else if (nextAppState === 'background') {
      location.pauseTracking();
    }
  }

  const appStateSubscription = appState.addEventListener(
    'change',
    handleAppStateChange,
  );
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    clearOriginTownOnArrival({location, settings}),
    // Queued reviews are retried on reconnection and once a minute.
    connectivity.subscribe(ownReviews.sendQueuedReviews),
    time.subscribe(ownReviews.sendQueuedReviews),
  ];

  return {
    adProvider: platform.adProvider ?? createServerAdProvider({apiClient}),
    reviews: createReviewService({apiClient, persistence, clock}),
    weather: createWeatherService({apiClient, persistence, clock}),
    blankTile,
    connectivity,
    downloads,
    guide,
    location,
    ownReviews,
    persistence,
    savedItems,
    settings,
    time,
    appState,
    getFileUri,
    maps: platform.maps,
    openSystemSettings: platform.openSystemSettings,
    openUrl: platform.openUrl,

    async initialize() {
      time.refreshTime();
      await Promise.all(
        [settings, connectivity, savedItems, ownReviews, blankTile].map(
          service => service.initialize(),
        ),
      );
      await Promise.all([location.initialize(), downloads.initialize()]);
      ownReviews.sendQueuedReviews();
    },

    dispose() {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      [downloads, location, connectivity, time].forEach(service =>
        service.dispose(),
      );
    },
  };
}
