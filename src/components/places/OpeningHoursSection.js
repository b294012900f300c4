import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {useToday} from '../../hooks/useToday';
import {getWeekSchedule} from '../../services/openingHours/getWeekSchedule';
import {MINUTES_PER_DAY} from '../../services/time/durations';
import {AppText} from '../common/AppText';
import {Card, RowsCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Notice} from '../common/Notice';
import {Section} from '../common/Section';

function describeIntervals(intervals, {t, formatTime}) {
  if (intervals === null) {
    return t('hours.unknown');
  }
  if (intervals.length === 0) {
    return t('hours.closed');
  }
  return intervals
    .map(([openMinute, closeMinute]) =>
      closeMinute - openMinute >= MINUTES_PER_DAY
        ? t('hours.allDay')
        : `${formatTime(openMinute)}–${formatTime(closeMinute)}`,
    )
    .join('\n');
}

function WeekCard({week}) {
  const locale = useLocale();
  return (
    <Card style={styles.week}>
      {week.map(({date, intervals}, index) => {
        const textProps =
          index === 0 ? {variant: 'bodyStrong'} : {color: 'textSecondary'};
        return (
          <View key={date} accessible style={styles.day}>
            <AppText {...textProps}>{locale.formatWeekday(date)}</AppText>
            <AppText {...textProps} style={styles.intervals}>
              {describeIntervals(intervals, locale)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

/** The week from today, or the hours as their source wrote them where they are not understood. */
export function OpeningHoursSection({place: {hours, openingSchedule}}) {
  const {t} = useLocale();
  const today = useToday();
  const holidayDates = useServiceState('guide', guide => guide.holidayDates);
  if (!hours) {
    return null;
  }
  const week = openingSchedule
    ? getWeekSchedule(openingSchedule, today, holidayDates)
    : [];
  const isWeekKnown = week.some(day => day.intervals !== null);
  const isWeekComplete =
    isWeekKnown && week.every(day => day.intervals !== null);

  return (
    <Section title={t('hours.title')}>
      {holidayDates.has(today) && (
        <Notice
          icon="flag-outline"
          tone="warning"
          message={t('hours.holidayWarning')}
        />
      )}
      {isWeekKnown && <WeekCard week={week} />}
      {!isWeekComplete && (
        <RowsCard>
          <ListRow
            icon="clock-outline"
            title={hours}
            subtitle={t('hours.sourceText')}
          />
        </RowsCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  week: {gap: 6},
  day: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  intervals: {flexGrow: 1, textAlign: 'right'},
});
