import {createSettingsService} from '../../../src/services/settings/createSettingsService';
import {createTestPersistence} from '../../support/createTestPersistence';

async function launchService(persistence, deviceLanguage = 'en-GB') {
  const settings = createSettingsService({
    persistence,
    getDeviceLanguage: () => deviceLanguage,
  });
  await settings.initialize();
  return settings;
}

test('by default, downloads wait for Wi-Fi and ads have no consent', async () => {
  const settings = await launchService(createTestPersistence().persistence);
  expect(settings.getState()).toMatchObject({
    units: 'km',
    wifiOnly: true,
    hasAdConsent: null,
  });
});

test('a stored language takes precedence over the device language', async () => {
  const {persistence} = createTestPersistence();
  await (await launchService(persistence)).updateSettings({language: 'ru'});
  expect((await launchService(persistence)).getState().language).toBe('ru');
});

test('a setting that was never stored has its default', async () => {
  const {persistence} = createTestPersistence();
  await persistence.writeValue('settings', {units: 'mi'});
  expect((await launchService(persistence)).getState()).toMatchObject({
    units: 'mi',
    wifiOnly: true,
  });
});
