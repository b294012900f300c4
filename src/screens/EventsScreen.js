import React, {useCallback, useMemo, useState} from 'react';
import {ChoiceChips} from '../components/common/ChoiceChips';
import {EmptyState} from '../components/common/EmptyState';
import {HeaderTitle} from '../components/common/Header';
import {IconButton} from '../components/common/IconButton';
import {
  getEntryKey,
  getEntryType,
  ListHeading,
} from '../components/common/ListHeading';
import {ListScreen} from '../components/common/ListScreen';
import {GuideUnavailable} from '../components/downloads/GuideUnavailable';
import {EventRow} from '../components/events/EventRow';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {useToday} from '../hooks/useToday';
import {ROUTES} from '../navigation/routeNames';
import {
  EVENT_FILTER_IDS,
  listEventsByMonth,
} from '../services/events/listEventsByMonth';

const FILTER_ICONS = {
  join: 'run',
  watch: 'eye-outline',
  holidays: 'flag-outline',
};

export function EventsScreen({navigation}) {
  const {t, formatMonthYear} = useLocale();
  const today = useToday();
  const {status, events} = useServiceState('guide');
  const [filterId, setFilterId] = useState('all');
  const [showPast, setShowPast] = useState(false);

  const entries = useMemo(
    () =>
      listEventsByMonth({events, filterId, showPast, today}).flatMap(
        ({month, events: monthEvents}) => [
          {key: month, heading: formatMonthYear(month)},
          ...monthEvents.map(event => ({
            key: `${month}/${event.id}`,
            month,
            event,
          })),
        ],
      ),
    [events, filterId, showPast, today, formatMonthYear],
  );

  const openEvent = useCallback(
    event => navigation.navigate(ROUTES.eventDetail, {event}),
    [navigation],
  );
  const renderEntry = useCallback(
    ({heading, event, month}) =>
      heading ? (
        <ListHeading heading={heading} />
      ) : (
        <EventRow event={event} month={month} onPress={openEvent} />
      ),
    [openEvent],
  );

  function showAllEvents() {
    setFilterId('all');
    setShowPast(true);
  }

  return (
    <ListScreen
      title={
        <HeaderTitle
          title={t('tabs.events')}
          subtitle={t(showPast ? 'events.subtitleWithPast' : 'events.subtitle')}
          actions={
            <IconButton
              icon="history"
              label={t('events.showPast')}
              role="switch"
              aria-checked={showPast}
              variant={showPast ? 'onHeaderActive' : 'onHeader'}
              onPress={() => setShowPast(!showPast)}
            />
          }
        />
      }
      chips={
        <ChoiceChips
          options={EVENT_FILTER_IDS.map(id => ({
            id,
            icon: FILTER_ICONS[id],
            label: t(`events.filters.${id}`),
          }))}
          selectedId={filterId}
          onSelect={setFilterId}
        />
      }
      emptyState={
        status === 'ready' ? (
          <EmptyState
            icon="calendar-blank-outline"
            scene="oldTown"
            message={t('events.empty')}
            actionLabel={t('events.showAll')}
            onAction={showAllEvents}
          />
        ) : (
          <GuideUnavailable scene="fortress" message={t('events.needsGuide')} />
        )
      }
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      renderItem={renderEntry}
      scrollResetKey={`${filterId}/${showPast}`}
    />
  );
}
