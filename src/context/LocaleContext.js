import React, {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createLocale} from '../localization/createLocale';
import {useServiceState} from './ServicesContext';

const LocaleContext = createContext(null);

export function LocaleProvider({children}) {
  const {i18n} = useTranslation();
  const language = useServiceState('settings', settings => settings.language);
  const units = useServiceState('settings', settings => settings.units);
  const locale = useMemo(
    () => createLocale({i18n, language, units}),
    [i18n, language, units],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** Returns `t` and the formatters for the chosen language and units. */
export function useLocale() {
  return useContext(LocaleContext);
}
