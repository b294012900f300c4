import React, {memo} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useToday} from '../../hooks/useToday';
import {getMonthIndex} from '../../services/time/localTime';
import {radii} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Gradient} from '../common/Gradient';
import {Section} from '../common/Section';
import {createTemperatureScale, getTemperatureColor} from './temperatureScale';

const FIGURE_HEIGHT = 16;

/** Twelve columns leave no room to scale; a screen reader gets each month's label instead. */
function ChartFigure({color, style, children}) {
  return (
    <AppText
      variant="caption"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={style}>
      {children}
    </AppText>
  );
}

function MonthColumn({normals, monthIndex, barExtent, isCurrent}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t, getMonthName, formatTemperature} = useLocale();
  const [minimum, maximum] = [normals.tMin, normals.tMax].map(
    formatTemperature,
  );
  const rainyDayCount = Math.round(normals.precipDays);
  const month = getMonthName(monthIndex);

  return (
    <View
      accessible
      aria-label={t('weather.monthLabel', {
        month,
        minimum,
        maximum,
        count: rainyDayCount,
      })}
      style={[styles.column, isCurrent && styles.currentColumn]}>
      <View style={styles.plot}>
        <View
          style={[
            styles.range,
            {bottom: barExtent.offset, height: barExtent.length},
          ]}>
          <ChartFigure style={styles.maximum}>
            {maximum.replace('°', '')}
          </ChartFigure>
          <View style={styles.bar}>
            <Gradient
              startColor={colors[getTemperatureColor(normals.tMax)]}
              endColor={colors[getTemperatureColor(normals.tMin)]}
              isVertical
            />
          </View>
          <ChartFigure color="textMuted" style={styles.minimum}>
            {minimum.replace('°', '')}
          </ChartFigure>
        </View>
      </View>
      <ChartFigure>{month[0]}</ChartFigure>
      <ChartFigure color="action">{rainyDayCount}</ChartFigure>
    </View>
  );
}

export const ClimateChart = memo(function ClimateChart({climate}) {
  const styles = useStyles();
  const {t, getLocalized} = useLocale();
  const currentMonthIndex = getMonthIndex(useToday());
  const getBarExtent = createTemperatureScale(climate.months);

  return (
    <Section title={t('weather.climateTitle')}>
      <Card testID="climate-chart" style={styles.chart}>
        {climate.months.map((normals, monthIndex) => (
          <MonthColumn
            key={monthIndex}
            normals={normals}
            monthIndex={monthIndex}
            barExtent={getBarExtent(normals)}
            isCurrent={monthIndex === currentMonthIndex}
          />
        ))}
      </Card>
      <AppText variant="metadata" color="textMuted">
        {t('weather.climateLegend', {
          station: getLocalized(climate, 'stationName'),
        })}
      </AppText>
    </Section>
  );
});

const useStyles = createStylesHook(colors => ({
  chart: {flexDirection: 'row', padding: 8},
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingBottom: 6,
    borderRadius: radii.thumbnail,
  },
  currentColumn: {backgroundColor: colors.actionTint},
  plot: {alignSelf: 'stretch', height: 130, marginVertical: FIGURE_HEIGHT + 2},
  range: {position: 'absolute', left: 0, right: 0, alignItems: 'center'},
  bar: {flex: 1, width: 8, borderRadius: radii.round, overflow: 'hidden'},
  maximum: {position: 'absolute', top: -FIGURE_HEIGHT},
  minimum: {position: 'absolute', bottom: -FIGURE_HEIGHT},
}));
