import React from 'react';
import {version} from '../../package.json';
import {AppText} from '../components/common/AppText';
import {RowsCard} from '../components/common/Card';
import {ListRow} from '../components/common/ListRow';
import {Group} from '../components/common/Section';
import {StackScreen} from '../components/common/StackScreen';
import {useLocale} from '../context/LocaleContext';
import {useOpenUrl} from '../hooks/useOpenUrl';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const SENT_DATA_ICONS = {
  downloads: 'download',
  reviews: 'comment-outline',
  ads: 'bullhorn-outline',
  never: 'lock-outline',
};
const CREDIT_ICONS = {
  photos: 'image-outline',
  climate: 'weather-partly-cloudy',
  texts: 'text-box-outline',
};

export function AboutScreen() {
  const {t} = useLocale();
  const openUrl = useOpenUrl();

  const renderRows = (keyPrefix, icons) =>
    Object.entries(icons).map(([id, icon]) => (
      <ListRow
        key={id}
        icon={icon}
        title={t(`${keyPrefix}.${id}.title`)}
        subtitle={t(`${keyPrefix}.${id}.text`)}
      />
    ));

  return (
    <StackScreen
      title={t('common.appName')}
      subtitle={t('about.version', {version})}>
      <AppText color="textSecondary">{t('about.summary')}</AppText>
      <Group label={t('about.sentDataTitle')}>
        <RowsCard>{renderRows('about.sentData', SENT_DATA_ICONS)}</RowsCard>
      </Group>
      <Group label={t('about.creditsTitle')}>
        <RowsCard>
          <ListRow
            role="link"
            icon="map-outline"
            title={t('about.credits.map.title')}
            subtitle={t('about.credits.map.text')}
            onPress={() => openUrl(OSM_COPYRIGHT_URL)}
          />
          {renderRows('about.credits', CREDIT_ICONS)}
        </RowsCard>
      </Group>
    </StackScreen>
  );
}
