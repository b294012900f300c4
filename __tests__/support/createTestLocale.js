import {createI18n} from '../../src/localization/createI18n';
import {createLocale} from '../../src/localization/createLocale';

const i18n = createI18n();

export const createTestLocale = (language, units = 'km') =>
  createLocale({i18n, language, units});
