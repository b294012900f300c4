import React, {memo} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useToday} from '../../hooks/useToday';
import {getConditionId} from '../../services/weather/weatherConditions';
import {radii} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {RowsCard} from '../common/Card';
import {Gradient} from '../common/Gradient';
import {Icon} from '../common/Icon';
import {createTemperatureScale, getTemperatureColor} from './temperatureScale';
import {WeatherIcon} from './WeatherIcon';

function ForecastDay({row, barExtent, isTypicalMarked}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t, formatTemperature, formatWeekdayAndDay} = useLocale();
  const day =
    row.date === useToday() ? t('time.today') : formatWeekdayAndDay(row.date);
  const conditionId = getConditionId(row.weatherCode);
  const [minimum, maximum] = [row.tMin, row.tMax].map(formatTemperature);
  const label = t('weather.dayLabel', {
    day,
    condition: t(`weather.conditions.${conditionId}`),
    minimum,
    maximum,
    chance: row.precipProb,
  });

  return (
    <View
      testID="forecast-day"
      accessible
      aria-label={label}
      style={styles.day}>
      <View style={styles.conditions}>
        <AppText variant="control" style={styles.dayName}>
          {day}
          {isTypicalMarked && '*'}
        </AppText>
        <WeatherIcon conditionId={conditionId} size={22} />
        <View style={styles.chance}>
          <Icon name="water" size={13} color="action" />
          <AppText variant="metadata" color="action">
            {row.precipProb}%
          </AppText>
        </View>
      </View>
      <View style={styles.temperatures}>
        <AppText variant="control" color="textMuted" style={styles.temperature}>
          {minimum}
        </AppText>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {marginLeft: barExtent.offset, width: barExtent.length},
            ]}>
            <Gradient
              startColor={colors[getTemperatureColor(row.tMin)]}
              endColor={colors[getTemperatureColor(row.tMax)]}
            />
          </View>
        </View>
        <AppText variant="bodyStrong" style={styles.temperature}>
          {maximum}
        </AppText>
      </View>
    </View>
  );
}

/** The days of a forecast. Rows computed from climate normals are labelled as typical weather. */
export const ForecastWeek = memo(function ForecastWeek({rows, climate}) {
  const {t, getLocalized} = useLocale();
  const getBarExtent = createTemperatureScale(rows);
  const typicalRowCount = rows.filter(row => row.source === 'climate').length;
  const isMixed = typicalRowCount < rows.length;

  return (
    <>
      <RowsCard>
        {rows.map(row => (
          <ForecastDay
            key={row.date}
            row={row}
            barExtent={getBarExtent(row)}
            isTypicalMarked={isMixed && row.source === 'climate'}
          />
        ))}
      </RowsCard>
      {typicalRowCount > 0 && (
        <AppText variant="metadata" color="textMuted">
          {isMixed && '* '}
          {t(
            climate.isElevationCorrected
              ? 'weather.typicalNoteCorrected'
              : 'weather.typicalNote',
            {station: getLocalized(climate, 'stationName')},
          )}
        </AppText>
      )}
    </>
  );
});

const useStyles = createStylesHook(colors => ({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    paddingVertical: 12,
  },
  conditions: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dayName: {minWidth: 60},
  chance: {minWidth: 42, flexDirection: 'row', alignItems: 'center'},
  temperatures: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  temperature: {minWidth: 30, textAlign: 'right'},
  track: {
    flexGrow: 1,
    minWidth: 28,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  bar: {minWidth: 6, height: 6, borderRadius: radii.round, overflow: 'hidden'},
}));
