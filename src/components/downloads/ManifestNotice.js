import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Notice} from '../common/Notice';

/** Shown while the phone is online but the list of downloads could not be fetched. */
export function ManifestNotice() {
  const {t} = useLocale();
  const {downloads} = useServices();
  const isOnline = useIsOnline();
  const hasFailed = useServiceState(
    'downloads',
    state => state.manifestStatus === 'error',
  );
  return (
    isOnline &&
    hasFailed && (
      <Notice
        icon="cloud-alert-outline"
        tone="warning"
        message={t('downloads.manifestFailed')}
        actionLabel={t('common.tryAgain')}
        onPress={() => downloads.refreshManifest()}
      />
    )
  );
}
