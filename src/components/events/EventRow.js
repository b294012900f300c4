import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useDirection} from '../../hooks/useDirection';
import {useEventTexts} from '../../hooks/useEventTexts';
import {useToday} from '../../hooks/useToday';
import {joinParts} from '../../localization/joinParts';
import {getDayOfMonth} from '../../services/time/localTime';
import {tones} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {getEventBadge} from './eventBadges';

/** The day on which the event starts; only the listed month when that day is not known. */
function DateBlock({event, month, isApproximate}) {
  const {colors} = useTheme();
  const {formatShortMonth} = useLocale();
  const {fill, color} = tones[event.kind === 'festival' ? 'gold' : 'error'];
  return (
    <View
      aria-hidden
      style={[styles.dateBlock, {backgroundColor: colors[fill]}]}>
      {isApproximate ? (
        <Icon name="calendar-question" size={26} color={color} />
      ) : (
        <AppText variant="figure" color={color} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(event.startDate)}
        </AppText>
      )}
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {formatShortMonth(isApproximate ? month : event.startDate)}
      </AppText>
    </View>
  );
}

export const EventRow = memo(function EventRow({event, month, onPress}) {
  const {t, getLocalized} = useLocale();
  const {isApproximate, dates, location} = useEventTexts(event);
  const direction = useDirection(event);
  const isPast = event.endDate < useToday();
  return (
    <Card testID="event-row" onPress={() => onPress(event)} style={styles.row}>
      <DateBlock event={event} month={month} isApproximate={isApproximate} />
      <View style={styles.texts}>
        <AppText testID="event-title" variant="rowTitle">
          {getLocalized(event, 'title')}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {joinParts(dates, isPast && t('events.past'))}
          {'\n'}
          {joinParts(location, direction?.distance)}
        </AppText>
        <Badge {...getEventBadge(event, t)} />
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10},
  dateBlock: {
    minWidth: 58,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.thumbnail,
  },
  texts: {flex: 1, gap: 3},
});
