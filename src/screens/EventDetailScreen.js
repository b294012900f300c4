import React from 'react';
import {AppText} from '../components/common/AppText';
import {Badge} from '../components/common/Badge';
import {RowsCard} from '../components/common/Card';
import {ListRow} from '../components/common/ListRow';
import {Notice} from '../components/common/Notice';
import {Section} from '../components/common/Section';
import {DetailLayout} from '../components/detail/DetailLayout';
import {
  DistanceTile,
  FactTile,
  FactTiles,
} from '../components/detail/FactTiles';
import {
  getEventBadge,
  PARTICIPATION_BADGES,
} from '../components/events/eventBadges';
import {PlaceCover} from '../components/places/PlacePicture';
import {PlaceRow} from '../components/places/PlaceRow';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {useEventTexts} from '../hooks/useEventTexts';
import {usePlaceDetail} from '../hooks/usePlaceDetail';
import {usePlaceNavigation} from '../hooks/usePlaceNavigation';

export function EventDetailScreen({route}) {
  const {event} = route.params;
  const {t, getLocalized} = useLocale();
  const {openPlace, openPhotos, showOnMap} = usePlaceNavigation();
  const {isApproximate, dates, location} = useEventTexts(event);
  const place = useServiceState('guide', guide =>
    guide.placesById.get(event.placeId),
  );
  const {data: placeDetail} = usePlaceDetail(event.placeId);

  const {lat, lon, participation} = event;
  const hasCoordinates = lat !== null;
  const mapAction = {
    icon: 'map-marker-radius',
    label: t('detail.showOnMap'),
    onPress: () => showOnMap(place ?? {lat, lon}),
  };

  return (
    <DetailLayout
      picture={
        <PlaceCover
          subcategory={event.kind === 'festival' ? 'old_town' : 'fortress'}
          photoPath={placeDetail?.photoPaths[0] ?? place?.thumbnailPath}
        />
      }
      onOpenPhotos={place?.thumbnailPath && (() => openPhotos(place))}
      badges={<Badge {...getEventBadge(event, t)} tone="onPhoto" />}
      title={getLocalized(event, 'title')}
      subtitle={location}
      actions={hasCoordinates ? [mapAction] : undefined}>
      <FactTiles>
        <FactTile
          label={t('events.when')}
          value={dates}
          detail={event.startDate.slice(0, 4)}
        />
        {hasCoordinates && <DistanceTile point={event} />}
      </FactTiles>
      {isApproximate && (
        <Notice
          icon="calendar-question"
          tone="warning"
          message={t('events.approximateNotice')}
        />
      )}
      <AppText color="textSecondary">{getLocalized(event, 'desc')}</AppText>
      <RowsCard>
        <ListRow
          icon={PARTICIPATION_BADGES[participation].icon}
          title={t(`events.participation.${participation}`)}
          subtitle={t(`events.participationHints.${participation}`)}
        />
        {event.isNationalHoliday && (
          <ListRow
            icon="store-clock-outline"
            title={t('events.dayOff')}
            subtitle={t('events.dayOffHint')}
          />
        )}
      </RowsCard>
      {place && (
        <Section title={t('events.where')}>
          <PlaceRow place={place} onPress={openPlace} />
        </Section>
      )}
    </DetailLayout>
  );
}
