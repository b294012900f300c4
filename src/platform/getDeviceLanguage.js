import {I18nManager, Platform, Settings} from 'react-native';

/** The device's locale identifier, such as `ru_RU` or `en-GB`. */
export function getDeviceLanguage() {
  const localeIdentifier =
    Platform.OS === 'ios'
      ? Settings.get('AppleLanguages')?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return localeIdentifier ?? 'en';
}
