// `npm run screenshots [-- --scenario NAME --language ru --variant 320-light --preview-url URL]`:
// captures every screen and state into screenshots/, and fails on a layout fault.
const path = require('node:path');
const {parseArgs} = require('node:util');
const {launchBrowser} = require('../../e2e/support/launchBrowser');
const {openApp} = require('../../e2e/support/openApp');
const {startTestStack} = require('../../e2e/support/startTestStack');
const {PROJECT_DIRECTORY} = require('../scripts/paths');
const {findLayoutFaults, setFontScale} = require('./pageFunctions');
const scenarios = require('./scenarios');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const TRANSITION_DURATION_MS = 500;
const RELAYOUT_DURATION_MS = 200;
const SAFE_AREA_INSETS = {top: 24, bottom: 16};

const VIEWPORTS = {
  320: {width: 320, height: 640},
  390: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};
const VARIANTS = {
  ...Object.fromEntries(
    Object.entries(VIEWPORTS).flatMap(([deviceName, viewport]) =>
      ['light', 'dark'].map(colorScheme => [
        `${deviceName}-${colorScheme}`,
        {viewport, colorScheme},
      ]),
    ),
  ),
  '390-large-text': {
    viewport: VIEWPORTS[390],
    colorScheme: 'light',
    fontScale: 2,
  },
};

const {values: options} = parseArgs({
  options: {
    scenario: {type: 'string', multiple: true, default: Object.keys(scenarios)},
    language: {type: 'string', multiple: true, default: ['ru', 'en']},
    variant: {type: 'string', multiple: true, default: Object.keys(VARIANTS)},
    'preview-url': {type: 'string'},
  },
});

/** Captures the current state in each variant, and returns its layout faults. */
async function captureVariants(page, language, stateName) {
  const faults = [];
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  for (const variantName of options.variant) {
    const {viewport, colorScheme, fontScale} = VARIANTS[variantName];
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(RELAYOUT_DURATION_MS);
    if (fontScale) {
      await page.evaluate(setFontScale, fontScale);
      await page.waitForTimeout(RELAYOUT_DURATION_MS);
    }
    const fileName = `${language}-${variantName}/${stateName}.png`;
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
    faults.push(
      ...(await page.evaluate(findLayoutFaults)).map(
        fault => `${fileName}: ${fault}`,
      ),
    );
    if (fontScale) {
      await page.evaluate(setFontScale, 1);
    }
  }
  await page.setViewportSize(VIEWPORTS[390]);
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  return faults;
}

async function runScenario({browser, previewUrl, language, scenarioName}) {
  const app = await openApp({
    browser,
    previewUrl,
    language,
    contextOptions: {deviceScaleFactor: 2},
  });
  const faults = [];
  try {
    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    const capture = async stateName =>
      faults.push(...(await captureVariants(app.page, language, stateName)));
    await scenarios[scenarioName](app, capture, language);
  } catch (error) {
    await app.page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `failed-${language}-${scenarioName}.png`,
      ),
    });
    faults.push(`${language} ${scenarioName}: ${error.message}`);
  } finally {
    await app.close();
  }
  return [
    ...faults,
    ...app.pageErrors.map(
      error => `${language} ${scenarioName}: ${error.stack}`,
    ),
  ];
}

async function captureScreenshots() {
  const stack = options['preview-url']
    ? null
    : await startTestStack({
        guideDataDirectory: process.env.GUIDE_DATA_DIRECTORY,
      });
  const previewUrl = stack?.previewUrl ?? options['preview-url'];
  const browser = await launchBrowser();
  try {
    for (const scenarioName of options.scenario) {
      const results = await Promise.all(
        options.language.map(language =>
          runScenario({browser, previewUrl, language, scenarioName}),
        ),
      );
      const faults = results.flat();
      console.log(
        [`${scenarioName}: ${faults.length} faults`, ...faults].join('\n  '),
      );
      process.exitCode ||= faults.length > 0 ? 1 : 0;
    }
  } finally {
    await browser.close();
    await stack?.stop();
  }
}

captureScreenshots();
