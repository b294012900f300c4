import 'intl-pluralrules';
import {createInstance} from 'i18next';
import en from './translations/en.json';
import ru from './translations/ru.json';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: {en: {translation: en}, ru: {translation: ru}},
    initAsync: false,
    // React renders the result as text.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
