import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {useEnableLocation} from '../../hooks/useEnableLocation';
import {useDevicePosition, useLastKnownTime} from '../../hooks/useOrigin';
import {getDistanceKm} from '../../services/location/geometry';
import {toCoordinate} from '../../services/map/viewport';
import {fixedColors} from '../../theme/colors';
import {Button} from '../common/Button';
import {TaskCard} from '../common/TaskCard';

export function MeasurementLine({point}) {
  const {Polyline} = useServices().maps;
  const position = useDevicePosition();
  return (
    position && (
      <Polyline
        coordinates={[position, point].map(toCoordinate)}
        strokeColor={fixedColors.mapMeasure}
        strokeWidth={3}
      />
    )
  );
}

/** The straight-line distance from the device to `point`, or what to do to get one. */
export function MeasurementCard({point}) {
  const {t, formatDistance} = useLocale();
  const position = useDevicePosition();
  const isLastKnown = useLastKnownTime() !== null;
  const isGranted = useServiceState(
    'location',
    location => location.permission === 'granted',
  );
  const enableLocation = useEnableLocation();

  if (!position) {
    return (
      <TaskCard
        icon="ruler"
        title={t('map.measure')}
        status={t(
          isGranted ? 'map.measureAwaitsPosition' : 'map.measureNeedsLocation',
        )}
        controls={
          !isGranted && (
            <Button
              label={t('location.turnOn')}
              isCompact
              onPress={enableLocation}
            />
          )
        }
      />
    );
  }
  if (!point) {
    return (
      <TaskCard
        icon="ruler"
        title={t('map.measure')}
        status={t('map.measureHint')}
      />
    );
  }
  return (
    <TaskCard
      testID="measurement"
      icon="ruler"
      title={formatDistance(getDistanceKm(position, point))}
      status={t(
        isLastKnown ? 'map.measuredFromLastKnown' : 'map.measuredFromYou',
      )}
    />
  );
}
