import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {DOWNLOAD_ICONS, DownloadCard} from './DownloadCard';

export function GuideDownloadCard() {
  const {t} = useLocale();
  return (
    <DownloadCard
      itemIds={['guide']}
      icon={DOWNLOAD_ICONS.guide}
      title={t('setup.downloadGuide')}
    />
  );
}
