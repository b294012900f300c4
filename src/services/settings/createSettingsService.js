import * as z from 'zod/mini';
import {createStore} from '../createStore';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.partial(
  z.object({
    language: z.enum(['ru', 'en']),
    units: z.enum(['km', 'mi']),
    wifiOnly: z.boolean(),
    isSetupComplete: z.boolean(),
    // Null until the traveller has been asked.
    hasAdConsent: z.nullable(z.boolean()),
    // The town chosen in place of the device position.
    originTownId: z.nullable(z.string()),
  }),
);

export function createSettingsService({persistence, getDeviceLanguage}) {
  const store = createStore({
    language: getDeviceLanguage().startsWith('ru') ? 'ru' : 'en',
    units: 'km',
    wifiOnly: true,
    isSetupComplete: false,
    hasAdConsent: null,
    originTownId: null,
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async initialize() {
      store.setState(
        (await persistence.readValue(SETTINGS_KEY, settingsSchema)) ?? {},
      );
    },

    /** Applies `changes` at once, and rejects when they could not be stored. */
    async updateSettings(changes) {
      store.setState(changes);
      await persistence.writeValue(SETTINGS_KEY, store.getState());
    },
  };
}
