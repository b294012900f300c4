import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useEnableLocation} from '../../hooks/useEnableLocation';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {TaskCard} from '../common/TaskCard';

export function LocationPermissionCard() {
  const {t} = useLocale();
  const enableLocation = useEnableLocation();
  const permission = useServiceState(
    'location',
    location => location.permission,
  );
  return (
    <TaskCard
      icon="crosshairs-gps"
      title={t('setup.useLocation')}
      status={t(
        permission === 'denied'
          ? 'setup.locationDenied'
          : 'setup.locationReason',
      )}
      controls={
        permission === 'granted' ? (
          <Icon name="check-circle" size={28} color="success" />
        ) : (
          <Button
            label={t(
              permission === 'denied' ? 'settings.title' : 'setup.allow',
            )}
            variant="tinted"
            isCompact
            onPress={enableLocation}
          />
        )
      }
    />
  );
}
