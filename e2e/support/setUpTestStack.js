const {after, before} = require('node:test');
const {launchBrowser} = require('./launchBrowser');
const {openApp} = require('./openApp');
const {startTestStack} = require('./startTestStack');

/**
 * Runs the real server, the preview and Chromium for the tests of one file.
 * `getStackOptions` resolves to the options of `startTestStack`.
 */
function setUpTestStack(getStackOptions = () => ({})) {
  let stack;
  let browser;

  before(async () => {
    stack = await startTestStack(await getStackOptions());
    browser = await launchBrowser();
  });

  after(async () => {
    await browser?.close();
    await stack?.stop();
  });

  return {
    runServerCommand: (...args) => stack.runServerCommand(...args),
    openApp: options =>
      openApp({browser, previewUrl: stack.previewUrl, ...options}),
  };
}

module.exports = {setUpTestStack};
