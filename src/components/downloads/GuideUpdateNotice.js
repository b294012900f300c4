import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ROUTES} from '../../navigation/routeNames';
import {Notice} from '../common/Notice';

export function GuideUpdateNotice() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasUpdate = useServiceState(
    'downloads',
    state => state.items.guide.state === 'update_available',
  );
  return (
    isOnline &&
    hasUpdate && (
      <Notice
        icon="update"
        message={t('downloads.guideUpdateNotice')}
        actionLabel={t('downloads.open')}
        onPress={() => navigation.navigate(ROUTES.downloads)}
      />
    )
  );
}
