import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {joinParts} from '../../localization/joinParts';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {ProgressBar} from '../common/ProgressBar';
import {TaskCard} from '../common/TaskCard';
import {describeDownloads} from './describeDownloads';
import {summarizeDownloads} from './summarizeDownloads';

export const DOWNLOAD_ICONS = {
  guide: 'book-open-page-variant-outline',
  coast: 'waves',
  central: 'city-variant-outline',
  north: 'image-filter-hdr',
};

const START_LABEL_KEYS = {
  not_downloaded: 'downloads.download',
  update_available: 'downloads.update',
  failed: 'downloads.retry',
};

/** The state and actions of the items in `itemIds`, as one card. With `onDelete` it offers Delete. */
export function DownloadCard({itemIds, icon, title, description, onDelete}) {
  const locale = useLocale();
  const {t} = locale;
  const {downloads} = useServices();
  const isOnline = useIsOnline();
  const itemsById = useServiceState('downloads', state => state.items);

  const items = itemIds.map(itemId => itemsById[itemId]);
  const summary = summarizeDownloads(items);
  const isDownloading = summary.state === 'downloading';
  const canStart =
    summary.state in START_LABEL_KEYS && summary.error?.code !== 'appOutdated';
  const canDelete =
    onDelete &&
    !isDownloading &&
    items.some(item => item.installed || item.downloadedBytes > 0);
  const getActionLabel = labelKey => `${t(labelKey)}: ${title}`;

  const controls = (
    <>
      {canDelete && (
        <IconButton
          icon="trash-can-outline"
          label={getActionLabel('common.delete')}
          onPress={onDelete}
        />
      )}
      {isDownloading && (
        <Button
          label={t('common.cancel')}
          aria-label={getActionLabel('common.cancel')}
          variant="tinted"
          isCompact
          onPress={() =>
            items
              .filter(item => item.state === 'downloading')
              .forEach(item => downloads.cancelDownload(item.id))
          }
        />
      )}
      {canStart && (
        <Button
          label={t(START_LABEL_KEYS[summary.state])}
          aria-label={getActionLabel(START_LABEL_KEYS[summary.state])}
          isCompact
          disabled={!isOnline}
          onPress={() => downloads.startAllDownloads(itemIds)}
        />
      )}
      {summary.state === 'downloaded' && !onDelete && (
        <Icon name="check-circle" size={28} color="success" />
      )}
    </>
  );

  return (
    <TaskCard
      testID={`download-${itemIds.join('-')}`}
      icon={icon}
      title={title}
      description={description}
      status={joinParts(
        describeDownloads(items, summary, locale),
        canStart && !isOnline && t('common.needsInternet'),
      )}
      statusColor={summary.error && !isDownloading ? 'error' : 'textMuted'}
      controls={controls}>
      {isDownloading && (
        <ProgressBar progress={summary.progress} label={title} />
      )}
    </TaskCard>
  );
}
