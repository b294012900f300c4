import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {useCache} from '../../hooks/useCache';
import {useReportedAction} from '../../hooks/useReportedAction';
import {AppText} from '../common/AppText';
import {ListRow} from '../common/ListRow';

export function ClearCacheRow() {
  const {t, formatSize} = useLocale();
  const {sizeBytes, clearCache} = useCache();
  const runAction = useReportedAction();
  const showSnackbar = useSnackbar();

  async function handlePress() {
    if (await runAction(clearCache)) {
      showSnackbar(t('settings.cacheCleared'));
    }
  }

  return (
    <ListRow
      icon="broom"
      title={t('settings.clearCache')}
      subtitle={t('settings.clearCacheHint')}
      accessory={
        <AppText variant="metadataStrong" color="textMuted">
          {sizeBytes !== undefined && formatSize(sizeBytes)}
        </AppText>
      }
      onPress={handlePress}
    />
  );
}
