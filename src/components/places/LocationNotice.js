import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useEnableLocation} from '../../hooks/useEnableLocation';
import {useLastKnownTime, useStablePosition} from '../../hooks/useOrigin';
import {isInMontenegroBbox} from '../../services/location/geometry';
import {Notice} from '../common/Notice';

function LastKnownNotice({lastKnownAt}) {
  const {t, formatAge} = useLocale();
  const timestamp = useServiceState('time', time => time.timestamp);
  return (
    <Notice
      icon="map-marker-question-outline"
      tone="warning"
      message={t('location.lastKnownNotice', {
        age: formatAge(timestamp - lastKnownAt),
      })}
    />
  );
}

/** Says why there is no current position in Montenegro, and renders nothing when there is one. */
export function LocationNotice({onChooseTown}) {
  const {t} = useLocale();
  const enableLocation = useEnableLocation();
  const position = useStablePosition();
  const lastKnownAt = useLastKnownTime();
  const isGranted = useServiceState(
    'location',
    location => location.permission === 'granted',
  );
  const isUnavailable = useServiceState(
    'location',
    location => location.isUnavailable,
  );

  if (!isGranted) {
    return (
      <Notice
        icon="crosshairs-off"
        message={t('location.offNotice')}
        actionLabel={t('location.enable')}
        onPress={enableLocation}
      />
    );
  }
  if (!position) {
    return (
      <Notice
        icon="crosshairs-question"
        message={t(
          isUnavailable
            ? 'location.unavailableNotice'
            : 'location.searchingNotice',
        )}
      />
    );
  }
  return (
    <>
      {lastKnownAt !== null && <LastKnownNotice lastKnownAt={lastKnownAt} />}
      {!isInMontenegroBbox(position) && (
        <Notice
          icon="earth"
          message={t('location.abroadNotice')}
          actionLabel={t('location.chooseTown')}
          onPress={onChooseTown}
        />
      )}
    </>
  );
}
