import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useToday} from '../../hooks/useToday';
import {joinParts} from '../../localization/joinParts';
import {getMonthIndex} from '../../services/time/localTime';
import {getSunTimes} from '../../services/weather/getSunTimes';
import {getConditionId} from '../../services/weather/weatherConditions';
import {AppText} from '../common/AppText';
import {WeatherIcon} from './WeatherIcon';

/** Today's forecast `row`, or this month's normals when there is none, with sunrise and sunset. */
export const TodayWeather = memo(function TodayWeather({town, row, climate}) {
  const {t, formatTemperature, formatTime, getMonthName} = useLocale();
  const today = useToday();
  const monthIndex = getMonthIndex(today);
  const {tMax, tMin} = row ?? climate.months[monthIndex];
  const conditionId = row && getConditionId(row.weatherCode);
  const {sunriseMinute, sunsetMinute} = getSunTimes(today, town);

  return (
    <View accessible style={styles.today}>
      <View style={styles.figures}>
        <View style={styles.temperatures}>
          <AppText variant="display" color="onDark">
            {formatTemperature(tMax)}
          </AppText>
          <AppText
            variant="figure"
            color="onDarkMuted"
            maxFontSizeMultiplier={1.3}
            style={styles.minimum}>
            / {formatTemperature(tMin)}
          </AppText>
        </View>
        {row && <WeatherIcon conditionId={conditionId} size={76} isOnHeader />}
      </View>
      <AppText variant="rowTitle" color="onDark">
        {row
          ? joinParts(
              t(`weather.conditions.${conditionId}`),
              row.source === 'climate' && t('weather.typicalDay'),
            )
          : t('weather.typicalMonth', {month: getMonthName(monthIndex)})}
      </AppText>
      <AppText variant="metadata" color="onDarkMuted">
        {joinParts(
          row && t('weather.precipitationChance', {chance: row.precipProb}),
          t('weather.sunrise', {time: formatTime(sunriseMinute)}),
          t('weather.sunset', {time: formatTime(sunsetMinute)}),
        )}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  today: {gap: 2, paddingBottom: 12},
  figures: {flexDirection: 'row', alignItems: 'center'},
  temperatures: {flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 8},
  minimum: {fontWeight: '300'},
});
