require('../../dev/registerBabel');
const {createI18n} = require('../../src/localization/createI18n');

const DEFAULT_TIME = '2027-07-15T09:00:00Z';
const DEFAULT_VIEWPORT = {width: 390, height: 844};
const DOWNLOAD_TIMEOUT_MS = 180000;
const ACTION_TIMEOUT_MS = 30000;

const getClockOffsetMs = isoTime => Date.parse(isoTime) - Date.now();

/**
 * Opens the preview's app, without the controls around it, on a fresh phone set
 * to Moscow time. `controls` are those of dev/preview/controls.js. The returned
 * actions find controls by role and label, as a screen reader would.
 */
async function openApp({
  browser,
  previewUrl,
  language = 'en',
  isoTime = DEFAULT_TIME,
  controls,
  contextOptions,
}) {
  const context = await browser.newContext({
    locale: language,
    timezoneId: 'Europe/Moscow',
    viewport: DEFAULT_VIEWPORT,
    ...contextOptions,
  });
  await context.addInitScript(
    initialControls => {
      localStorage.previewControls ??= JSON.stringify(initialControls);
    },
    {clockOffsetMs: getClockOffsetMs(isoTime), ...controls},
  );
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(`${previewUrl}&app`, {timeout: DOWNLOAD_TIMEOUT_MS});

  const t = createI18n().getFixedT(language);
  // Screens under the top one stay in the page, hidden from assistive technology.
  const activeElements = page.locator(':not([aria-hidden="true"] *):visible');
  const findControl = (role, name) =>
    page.getByRole(role, {name, exact: typeof name === 'string'});
  const findByTestId = testId => page.getByTestId(testId).and(activeElements);
  const findText = text => page.getByText(text).and(activeElements).first();
  const press = (name, role = 'button') =>
    findControl(role, name).first().click();
  const setControls = changes =>
    page.evaluate(value => window.updatePreviewControls(value), changes);

  /** Presses the start button of a download card, and waits until it is installed. */
  async function download(itemIds, actionKey = 'downloads.download') {
    const card = findByTestId(`download-${itemIds.join('-')}`);
    await card.getByRole('button', {name: t(actionKey)}).click();
    await card
      .getByText(new RegExp(`^${t('downloads.states.downloaded')}`))
      .waitFor({timeout: DOWNLOAD_TIMEOUT_MS});
  }

  return {
    page,
    pageErrors,
    t,
    findByTestId,
    findControl,
    findText,
    press,
    download,
    setControls,
    setTime: nextIsoTime =>
      setControls({clockOffsetMs: getClockOffsetMs(nextIsoTime)}),
    restart: () => page.reload(),
    close: () => context.close(),
    goBack: () => press(t('common.back')),
    openTab: tabId => press(t(`tabs.${tabId}`), 'tab'),
    selectChip: chipId => press(t(`chips.${chipId}`), 'radio'),
    searchFor: query =>
      findControl('searchbox', t('explore.search')).fill(query),
    openPlace: name =>
      findByTestId('place-row').filter({hasText: name}).first().click(),

    /** The texts of the mounted rows from top to bottom, which is not their order in a recycled list. */
    listRowTexts: (testId = 'place-row') =>
      findByTestId(testId).evaluateAll(rows =>
        rows
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(row => row.innerText),
      ),

    /** Goes through Setup: the guide, the maps if `withMaps`, and the location prompt if it is offered. */
    async completeSetup({withMaps = false} = {}) {
      await download(['guide']);
      if (withMaps) {
        await download(['coast', 'central', 'north']);
      }
      if (await findControl('button', t('setup.allow')).isVisible()) {
        await press(t('setup.allow'));
      }
      await press(t('setup.start'));
      await findByTestId('place-row').first().waitFor();
    },
  };
}

module.exports = {openApp};
