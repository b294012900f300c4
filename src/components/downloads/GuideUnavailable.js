import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {EmptyState} from '../common/EmptyState';
import {Skeleton} from '../common/Skeleton';
import {DOWNLOAD_ICONS, DownloadCard} from './DownloadCard';

/** Stands in for content that needs the guide: a skeleton while it opens, else the banner to download it. */
export function GuideUnavailable({message, scene}) {
  const {t} = useLocale();
  const isLoading = useServiceState(
    'guide',
    guide => guide.status === 'loading',
  );
  if (isLoading) {
    return <Skeleton />;
  }
  return (
    <>
      <DownloadCard
        itemIds={['guide']}
        icon={DOWNLOAD_ICONS.guide}
        title={t('setup.downloadGuide')}
      />
      <EmptyState icon="download" scene={scene} message={message} />
    </>
  );
}
