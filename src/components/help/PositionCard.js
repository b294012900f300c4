import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useDevicePosition} from '../../hooks/useOrigin';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

/** The device's coordinates, large enough to read out to a dispatcher. */
export function PositionCard() {
  const {t, formatCoordinates} = useLocale();
  const position = useDevicePosition();
  return (
    position && (
      <Card>
        <AppText variant="label" color="textMuted">
          {t('help.coordinates')}
        </AppText>
        <AppText variant="figure" selectable>
          {formatCoordinates(position)}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {t('help.coordinatesHint')}
        </AppText>
      </Card>
    )
  );
}
