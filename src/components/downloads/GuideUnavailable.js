import React from 'react';
import {useServiceState} from '../../context/ServicesContext';
import {EmptyState} from '../common/EmptyState';
import {Skeleton} from '../common/Skeleton';
import {GuideDownloadCard} from './GuideDownloadCard';

/** Stands in for content that needs the guide: a skeleton while it opens, else the banner to download it. */
export function GuideUnavailable({message, scene}) {
  const isLoading = useServiceState(
    'guide',
    guide => guide.status === 'loading',
  );
  if (isLoading) {
    return <Skeleton />;
  }
  return (
    <>
      <GuideDownloadCard />
      <EmptyState icon="download" scene={scene} message={message} />
    </>
  );
}
