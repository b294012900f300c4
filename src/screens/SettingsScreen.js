import React from 'react';
import {RowsCard} from '../components/common/Card';
import {ListRow} from '../components/common/ListRow';
import {Group} from '../components/common/Section';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {StackScreen} from '../components/common/StackScreen';
import {SwitchRow} from '../components/common/SwitchRow';
import {ClearCacheRow} from '../components/settings/ClearCacheRow';
import {LanguageControl} from '../components/settings/LanguageControl';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {ROUTES} from '../navigation/routeNames';

export function SettingsScreen({navigation}) {
  const {t} = useLocale();
  const {units, wifiOnly, hasAdConsent} = useServiceState('settings');
  const updateSettings = useUpdateSettings();
  const unitOptions = [
    {value: 'km', label: t('settings.kilometres')},
    {value: 'mi', label: t('settings.miles')},
  ];

  return (
    <StackScreen title={t('settings.title')}>
      <Group label={t('settings.language')}>
        <LanguageControl />
      </Group>
      <Group label={t('settings.units')}>
        <SegmentedControl
          label={t('settings.units')}
          options={unitOptions}
          selectedValue={units}
          onSelect={value => updateSettings({units: value})}
        />
      </Group>
      <Group label={t('settings.offlineData')}>
        <RowsCard>
          <ListRow
            icon="download"
            title={t('downloads.title')}
            subtitle={t('settings.downloadsHint')}
            onPress={() => navigation.navigate(ROUTES.downloads)}
          />
          <SwitchRow
            icon="wifi"
            title={t('settings.wifiOnly')}
            subtitle={t('settings.wifiOnlyHint')}
            isOn={wifiOnly}
            onChange={isOn => updateSettings({wifiOnly: isOn})}
          />
          <ClearCacheRow />
        </RowsCard>
      </Group>
      <Group label={t('settings.privacy')}>
        <RowsCard>
          <SwitchRow
            icon="bullhorn-outline"
            title={t('settings.adConsent')}
            subtitle={t('settings.adConsentHint')}
            isOn={hasAdConsent === true}
            onChange={isOn => updateSettings({hasAdConsent: isOn})}
          />
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            subtitle={t('settings.aboutHint')}
            onPress={() => navigation.navigate(ROUTES.about)}
          />
        </RowsCard>
      </Group>
    </StackScreen>
  );
}
