import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useToday} from '../../hooks/useToday';
import {joinParts} from '../../localization/joinParts';
import {CARD_GAP} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Notice} from '../common/Notice';
import {Skeleton} from '../common/Skeleton';
import {ForecastWeek} from './ForecastWeek';

/** The week with its age, or the reason why there is none. `forecast` comes from `useTownForecast`. */
export function ForecastSection({forecast, climate}) {
  const {t, formatUpdateTime} = useLocale();
  const isOnline = useIsOnline();
  const today = useToday();
  const {
    rows,
    fetchedAt,
    isStale,
    isLoading,
    isRefreshing,
    hasRefreshFailed,
    refresh,
  } = forecast;

  if (rows.length === 0 && (isLoading || isRefreshing)) {
    return <Skeleton rowCount={3} />;
  }
  if (rows.length === 0) {
    return isOnline ? (
      <Notice
        icon="cloud-alert-outline"
        tone="warning"
        message={t('weather.refreshFailed')}
        actionLabel={t('common.tryAgain')}
        onPress={refresh}
      />
    ) : (
      <Notice icon="wifi-off" message={t('weather.offline')} />
    );
  }

  const problem = isOnline
    ? hasRefreshFailed && t('weather.refreshFailed')
    : t('common.needsInternet');
  return (
    <>
      <View style={styles.status}>
        {isStale && (
          <Badge
            icon="clock-alert-outline"
            label={t('weather.stale')}
            tone="warning"
          />
        )}
        <AppText
          accessibilityLiveRegion="polite"
          variant="metadata"
          color="textMuted"
          style={styles.statusText}>
          {isRefreshing
            ? t('common.updating')
            : joinParts(formatUpdateTime(fetchedAt, today), problem)}
        </AppText>
      </View>
      <ForecastWeek rows={rows} climate={climate} />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: CARD_GAP,
  },
  statusText: {flexShrink: 1},
});
