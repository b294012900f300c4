// Each scenario starts on a fresh phone, and calls `capture(name)` in every state that it reaches.

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_NOTE = {
  en: 'Leave Kotor by seven to get ahead of the coaches. Park at the lower monastery and walk up through the wood; bring a scarf and coins for candles. ',
  ru: 'Выехать из Котора до семи, чтобы опередить автобусы. Машину оставить у нижнего монастыря и подняться через лес; взять платок и мелочь на свечи. ',
};

const UNLISTED_FAVOURITE = {
  id: 'unlisted',
  placeId: 'putokaz-sample-unlisted',
  createdAt: '2027-07-01T10:00:00Z',
  place: {
    id: 'putokaz-sample-unlisted',
    category: 'food',
    subcategory: 'cafe',
    nameEn: 'The Vanishing Lighthouse Keeper’s Café',
    nameRu: 'Кафе «У исчезнувшего смотрителя маяка»',
    lat: 42.43,
    lon: 18.76,
  },
};

const scrollToEnd = app =>
  app.page.mouse.move(160, 300).then(() => app.page.mouse.wheel(0, 5000));

async function openOstrog(app) {
  await app.searchFor('manastir ostrog');
  await app.openPlace(/Ostrog|Острог/);
}

async function captureFirstLaunch(app, capture) {
  const {t} = app;
  await app.findText(/\d\s(MB|KB|МБ|КБ)/).waitFor();
  await capture('setup');
  await app.press(t('setup.skip'));
  await capture('explore-no-guide');
  for (const tabId of ['map', 'events', 'weather', 'saved']) {
    await app.openTab(tabId);
    await capture(`${tabId}-no-guide`);
  }
  await app.openTab('explore');
  await app.setControls({network: 'none'});
  await capture('explore-no-guide-offline');
  await app.press(t('help.title'));
  await capture('help-no-guide');
}

async function captureDownloads(app, capture) {
  const {t, page} = app;
  await app.press(t('setup.chooseRegions'));
  await capture('downloads');
  await app.setControls({freeBytes: 1e4});
  await app.press(`${t('downloads.download')}: ${t('downloads.items.north')}`);
  await capture('downloads-no-storage');
  await app.setControls({freeBytes: 41e9});
  await app.download(['guide']);
  await app.press(`${t('common.delete')}: ${t('downloads.items.guide')}`);
  await capture('downloads-delete-dialog');
  await app.press(t('common.cancel'));
  await app.setControls({network: 'cellular'});
  await app.press(`${t('downloads.download')}: ${t('downloads.items.coast')}`);
  await capture('downloads-cellular-dialog');
  await app.press(t('downloads.cellular.wait'));
  await capture('downloads-waiting');
  await app.setControls({network: 'none'});
  await capture('downloads-offline');
  await page.route(/\/(manifest|files\/.*)$/, route =>
    route.fulfill({status: 500}),
  );
  await app.setControls({network: 'wifi'});
  await app.findText(t('downloads.errors.network')).waitFor();
  await capture('downloads-server-error');
}

async function captureExplore(app, capture) {
  const {t} = app;
  await app.completeSetup();
  await capture('explore');
  if (await app.findText(t('ads.consentQuestion')).isVisible()) {
    await app.press(t('common.no'));
  }
  await app.selectChip('food');
  await capture('explore-food');
  await app.press(t('filters.title'));
  await app.press(t('filters.openNow'), 'switch');
  await capture('explore-filter-sheet');
  await app.press(t('filters.apply'));
  await capture('explore-filtered');
  await app.page.mouse.move(160, 400);
  await app.page.mouse.wheel(0, 600);
  await capture('explore-collapsed');
  await app.searchFor('аптека будва');
  await capture('explore-search');
  await app.searchFor('qqqzzz');
  await capture('explore-empty');
  await app.press(t('explore.clearFilters'));
  await app.press(new RegExp(t('location.nearYou')));
  await capture('explore-town-sheet');
  await app.press(t('common.close'));
  await app.selectChip('pharmacy');
  await app.setControls({position: 'noFix'});
  await app.setTime('2027-07-15T12:10:00Z');
  await capture('explore-last-known');
  await app.setControls({position: 'moscow'});
  await capture('explore-abroad');
  await app.setControls({permission: 'denied'});
  await capture('explore-location-denied');
}

async function captureSavedItems(app, capture, language) {
  const {t} = app;
  await app.completeSetup();
  await openOstrog(app);
  await app.press(t('saved.addFavourite'));
  await capture('place-sight');
  if (await app.findControl('button', t('gallery.open')).isVisible()) {
    await app.press(t('gallery.open'));
    await capture('gallery');
    await app.press(t('common.close'));
  }
  await app.press(t('note.add'));
  await app.press(t('common.save'));
  await capture('note-empty-error');
  await app
    .findControl('textbox', t('note.fieldLabel'))
    .fill(LONG_NOTE[language].repeat(8));
  await capture('note-too-long');
  await app.goBack();
  await capture('note-discard-dialog');
  await app.press(t('discard.keepEditing'));
  await app
    .findControl('textbox', t('note.fieldLabel'))
    .fill(LONG_NOTE[language].repeat(2));
  await app.press(t('common.save'));
  await app.findControl('button', t('note.edit')).waitFor();
  await scrollToEnd(app);
  await capture('place-sight-scrolled');
  await app.goBack();
  await app.openTab('saved');
  await capture('saved');
  await app.press(
    new RegExp(`^${t('saved.deleteFavouriteLabel', {place: ''})}`),
  );
  await capture('saved-undo');
}

async function captureReviews(app, capture) {
  const {t, page} = app;
  await app.completeSetup();
  await app.selectChip('food');
  await app.press(t('sort.label', {sort: t('sort.distance')}));
  await app.openPlace('');
  await capture('place-venue');
  await page.route(/\/reviews/, route => route.fulfill({status: 500}));
  await app.press(t('reviews.refresh'));
  await app.findText(t('reviews.refreshFailed')).scrollIntoViewIfNeeded();
  await capture('place-reviews-error');
  await app.setControls({network: 'none'});
  await app.press(t('reviews.rate'));
  await app.press(t('reviews.outOfTen', {score: 9}), 'radio');
  await capture('review-form');
  await app.press(t('reviewForm.send'));
  await app.findText(t('reviews.statuses.queued')).scrollIntoViewIfNeeded();
  await capture('place-review-queued');
}

async function captureMap(app, capture) {
  const {t, page} = app;
  await app.completeSetup();
  await app.openTab('map');
  await capture('map-no-tiles');
  await app.press(`${t('downloads.download')}: ${t('map.downloadMap')}`);
  await page.locator('[data-tile*="/"]').first().waitFor({timeout: 120000});
  await capture('map');
  await app.press(t('map.measure'), 'switch');
  await page.mouse.click(60, 130);
  await capture('map-measure');
  await app.openTab('explore');
  await app.openPlace('');
  await app.press(t('detail.showOnMap'));
  await capture('map-selected');
  await app.setControls({position: 'zabljak'});
  await app.press(t('map.measure'), 'switch');
  await app.press(t('map.measure'), 'switch');
  await app.press(t('map.locate'));
  await capture('map-region-missing');
  await app.setControls({position: 'moscow'});
  await app.press(t('map.locate'));
  await capture('map-country');
  await app.setControls({permission: 'denied'});
  await app.press(t('map.measure'), 'switch');
  await capture('map-measure-location-denied');
}

async function captureEvents(app, capture) {
  const {t} = app;
  await app.completeSetup();
  await app.openTab('events');
  await capture('events');
  await app.findByTestId('event-row').first().click();
  await capture('event-festival');
  await app.goBack();
  await app.press(t('events.filters.holidays'), 'radio');
  await app.press(t('events.showPast'), 'switch');
  await capture('events-past-holidays');
  await app.findByTestId('event-row').first().click();
  await capture('event-holiday');
}

async function captureWeather(app, capture) {
  const {t, page} = app;
  // The server dates its forecast by the real clock.
  const setDaysAhead = dayCount =>
    app.setTime(new Date(Date.now() + dayCount * DAY_MS).toISOString());
  await setDaysAhead(0);
  await page.route('**/forecasts', () => {});
  await app.completeSetup();
  await app.openTab('weather');
  await capture('weather-loading');
  await page.unroute('**/forecasts');
  await app.restart();
  await app.openTab('weather');
  await app.findByTestId('forecast-day').first().waitFor();
  await capture('weather');
  await app.setControls({network: 'none', position: 'zabljak'});
  await setDaysAhead(2);
  await capture('weather-stale');
  await setDaysAhead(9);
  await capture('weather-climate-only');
  await page.route('**/forecasts', route => route.fulfill({status: 500}));
  await app.setControls({network: 'wifi'});
  await app.findText(t('weather.refreshFailed')).waitFor();
  await capture('weather-error');
}

async function captureFaults(app, capture) {
  const {t, page} = app;
  await page.route('**/files/*', () => {});
  await app.press(`${t('downloads.download')}: ${t('setup.downloadGuide')}`);
  await capture('setup-downloading');
  await page.unroute('**/files/*');
  await page.evaluate(favourite => {
    localStorage.setItem(
      `favourites/${favourite.placeId}`,
      JSON.stringify({formatVersion: 1, value: favourite}),
    );
  }, UNLISTED_FAVOURITE);
  await app.restart();
  await app.press(t('setup.start'));
  await app.openTab('saved');
  await capture('saved-unlisted');
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('storage is unreadable');
    };
  });
  await app.restart();
  await app.findText(t('errors.unexpected')).waitFor();
  await capture('start-up-failure');
}

async function captureSettings(app, capture) {
  const {t} = app;
  await app.completeSetup();
  await app.press(t('help.title'));
  await capture('help');
  await scrollToEnd(app);
  await capture('help-scrolled');
  await app.goBack();
  await app.press(t('settings.title'));
  await capture('settings');
  await app.press(new RegExp(t('about.title')));
  await capture('about');
}

module.exports = {
  firstLaunch: captureFirstLaunch,
  downloads: captureDownloads,
  explore: captureExplore,
  savedItems: captureSavedItems,
  reviews: captureReviews,
  map: captureMap,
  events: captureEvents,
  weather: captureWeather,
  settings: captureSettings,
  faults: captureFaults,
};
