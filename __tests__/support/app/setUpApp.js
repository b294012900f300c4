import {render, screen} from '@testing-library/react-native';
import React, {Profiler} from 'react';
import {App} from '../../../App';
import {startStandInServer} from '../../../dev/standInServer/startStandInServer';
import {createFakeClock} from '../../../dev/standIns/createFakeClock';
import {logger} from '../../../src/services/logger';
import {MINUTE_MS} from '../../../src/services/time/durations';
import {copyDeviceState} from '../downloads/launchDownloadServices';
import {createTestServices} from './createTestServices';
import {openPlace} from './screenActions';
import {recordCommit, waitUntilIdle} from './waitUntilIdle';

// Thursday 15 July 2027, 12:00 in Montenegro.
const DEFAULT_ISO_TIME = '2027-07-15T10:00:00Z';
// The stand-in server runs in this process and needs these.
const REAL_TIMER_APIS = ['nextTick', 'queueMicrotask', 'setImmediate'];

/**
 * Registers the hooks of a file of screen tests. The returned object has the
 * stand-in `server`, the `clock`, and the members of `createTestServices` for the
 * current launch.
 */
export function setUpApp() {
  let launchOptions;

  const createLaunch = options =>
    createTestServices({
      apiBaseUrl: app.server.baseUrl,
      clock: app.clock,
      ...options,
    });

  /** The device state after a launch that stored `settings` and downloaded `itemIds`. */
  async function prepareDeviceState({itemIds, settings}) {
    const {services, deviceState} = await createLaunch({
      deviceState: copyDeviceState(),
      permission: 'prompt',
    });
    await services.initialize();
    if (settings) {
      await services.settings.updateSettings(settings);
    }
    await waitUntilIdle(() => services.downloads.startAllDownloads(itemIds));
    services.dispose();
    app.server.requests.length = 0;
    return deviceState;
  }

  async function launchApp({beforeLaunch, ...options}) {
    launchOptions = options;
    Object.assign(app, await createLaunch(options));
    beforeLaunch?.();
    render(
      <Profiler id="app" onRender={recordCommit}>
        <App services={app.services} />
      </Profiler>,
    );
    await waitUntilIdle();
  }

  const app = {
    /**
     * Starts the app past Setup with `itemIds` installed, or with nothing stored when
     * `isFirstLaunch`. `guide` replaces the server's fixture, `beforeLaunch` may change
     * the stand-ins, and the other options go to `createTestServices`.
     */
    async renderApp({
      isoTime = DEFAULT_ISO_TIME,
      guide,
      isFirstLaunch = false,
      itemIds = ['guide'],
      settings,
      deviceState = isFirstLaunch ? copyDeviceState() : undefined,
      ...options
    } = {}) {
      app.clock = createFakeClock(isoTime);
      app.server.resetState(guide);
      await launchApp({
        deviceState:
          deviceState ??
          (await prepareDeviceState({
            itemIds,
            settings: {isSetupComplete: true, ...settings},
          })),
        ...options,
      });
    },

    /** Kills the app and starts it `afterMs` later on what was stored at that moment. */
    async restartApp({afterMs = 0, ...options} = {}) {
      const deviceState = copyDeviceState(app.deviceState);
      screen.unmount();
      app.services.dispose();
      app.clock.advanceTime(afterMs);
      await launchApp({...launchOptions, deviceState, ...options});
    },

    /** Renders the app and opens the page of the place called `name`. */
    async renderPlace(name, options) {
      await app.renderApp(options);
      await openPlace(name);
    },

    /** Moves the clock by `durationMs`, and runs the timers that follow it. */
    advanceTime: durationMs =>
      waitUntilIdle(() => {
        app.clock.advanceTime(durationMs);
        jest.advanceTimersByTime(MINUTE_MS);
      }),

    setNetworkType: type =>
      waitUntilIdle(() => app.netInfo.setNetworkType(type)),

    setPosition: position =>
      waitUntilIdle(() => app.geolocation.setPosition(position)),

    setAppState: state => waitUntilIdle(() => app.appState.setAppState(state)),

    listRequests: routeName =>
      app.server.requests.filter(request => request.routeName === routeName),

    failStorageWrites() {
      const error = new Error('database or disk is full');
      jest.spyOn(app.storage, 'setItem').mockRejectedValue(error);
      jest.spyOn(app.storage, 'removeItem').mockRejectedValue(error);
    },
  };

  beforeAll(async () => {
    app.server = await startStandInServer({now: () => app.clock.now()});
  });

  afterAll(() => app.server.close());

  beforeEach(() => {
    jest.useFakeTimers({doNotFake: REAL_TIMER_APIS});
    jest.spyOn(logger, 'warn').mockImplementation(() => {});
  });

  afterEach(() => {
    app.services.dispose();
    jest.clearAllMocks();
    jest.clearAllTimers();
    jest.useRealTimers();
  });

  return app;
}
