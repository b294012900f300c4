import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useDirection} from '../../hooks/useDirection';
import {useLastKnownTime, useOriginTown} from '../../hooks/useOrigin';
import {CARD_GAP} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

export function FactTiles({children}) {
  return <View style={styles.tiles}>{children}</View>;
}

export function FactTile({label, value, valueColor, detail}) {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant="rowTitle" color={valueColor}>
        {value}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="metadata" color="textMuted">
          {detail}
        </AppText>
      )}
    </Card>
  );
}

export function DistanceTile({point}) {
  const {t, getLocalized} = useLocale();
  const direction = useDirection(point);
  const originTown = useOriginTown();
  const isLastKnown = useLastKnownTime() !== null;

  if (!direction) {
    return (
      <FactTile
        label={t('detail.distance')}
        value="—"
        detail={t('detail.noPosition')}
      />
    );
  }
  const positionDetail = t(
    isLastKnown ? 'detail.fromLastKnown' : 'detail.straightLine',
  );
  return (
    <FactTile
      label={t('detail.distance')}
      value={`${direction.distance} ${direction.compassPoint}`}
      detail={
        originTown
          ? t('detail.fromTown', {town: getLocalized(originTown, 'name')})
          : positionDetail
      }
    />
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    gap: 2,
    paddingVertical: 10,
  },
});
