import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useUpdateSettings} from '../../hooks/useUpdateSettings';
import {SegmentedControl} from '../common/SegmentedControl';

// Each language is named in itself, whichever is chosen.
const LANGUAGE_OPTIONS = [
  {value: 'ru', label: 'Русский'},
  {value: 'en', label: 'English'},
];

export function LanguageControl() {
  const {t, language} = useLocale();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={language}
      onSelect={value => updateSettings({language: value})}
    />
  );
}
