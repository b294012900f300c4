import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {joinParts} from '../../localization/joinParts';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {summarizeDownloads} from './summarizeDownloads';

/** How much is ready, the free storage, and "Download everything". */
export function DownloadsOverview() {
  const {t, formatSize} = useLocale();
  const {downloads} = useServices();
  const isOnline = useIsOnline();
  const {items: itemsById, freeBytes} = useServiceState('downloads');

  const items = Object.values(itemsById);
  const readyCount = items.filter(item => item.installed).length;
  const remainingItems = items.filter(
    item => item.state !== 'downloaded' && item.state !== 'downloading',
  );
  const {remainingBytes} = summarizeDownloads(remainingItems);

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="rowTitle">
          {readyCount === items.length
            ? t('downloads.allReady')
            : t('downloads.readyCount', {readyCount, itemCount: items.length})}
        </AppText>
        {freeBytes !== null && (
          <AppText variant="metadata" color="textMuted">
            {t('downloads.freeStorage', {size: formatSize(freeBytes)})}
          </AppText>
        )}
      </View>
      {remainingItems.length > 0 && (
        <Button
          icon="download"
          label={
            isOnline
              ? joinParts(
                  t('downloads.downloadEverything'),
                  remainingBytes > 0 && formatSize(remainingBytes),
                )
              : t('common.needsInternet')
          }
          disabled={!isOnline}
          onPress={() => downloads.startAllDownloads()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 12}});
