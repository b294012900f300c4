import React from 'react';
import {Badge} from '../components/common/Badge';
import {EmptyState} from '../components/common/EmptyState';
import {Skeleton} from '../components/common/Skeleton';
import {StackScreen} from '../components/common/StackScreen';
import {DetailLayout} from '../components/detail/DetailLayout';
import {NearbyPlaces} from '../components/places/NearbyPlaces';
import {OpeningHoursSection} from '../components/places/OpeningHoursSection';
import {PlaceContacts} from '../components/places/PlaceContacts';
import {PlaceFactTiles} from '../components/places/PlaceFactTiles';
import {PlaceCover} from '../components/places/PlacePicture';
import {PlaceDescription} from '../components/places/PlaceDescription';
import {ReviewsSection} from '../components/reviews/ReviewsSection';
import {FavouriteButton} from '../components/saved/FavouriteButton';
import {NoteCard} from '../components/saved/NoteCard';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {usePlaceDetail} from '../hooks/usePlaceDetail';
import {usePlaceNavigation} from '../hooks/usePlaceNavigation';
import {getPlaceAppearance} from '../theme/placeAppearance';

function PlaceSections({detailQuery: {data: detail, isPending, refetch}}) {
  const {t} = useLocale();
  if (isPending) {
    return <Skeleton rowCount={1} />;
  }
  if (!detail) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t('detail.loadFailed')}
        actionLabel={t('common.tryAgain')}
        onAction={() => refetch()}
      />
    );
  }
  return (
    <>
      <PlaceDescription place={detail} />
      <OpeningHoursSection place={detail} />
      {detail.venueRef && <ReviewsSection place={detail} />}
      <PlaceContacts place={detail} />
      <NearbyPlaces place={detail} />
    </>
  );
}

export function PlaceDetailScreen({navigation, route}) {
  const {placeId} = route.params;
  const {t, getLocalized, formatSubcategory} = useLocale();
  const {editNote, openPhotos, showOnMap} = usePlaceNavigation();
  // The summary is already in memory, so the page appears before the database answers.
  const place = useServiceState('guide', guide =>
    guide.placesById.get(placeId),
  );
  const note = useServiceState('savedItems', state => state.notes.get(placeId));
  const detailQuery = usePlaceDetail(placeId);

  if (!place) {
    return (
      <StackScreen title={t('detail.title')}>
        <EmptyState
          icon="map-marker-off-outline"
          message={t('saved.unlisted')}
          actionLabel={t('common.back')}
          onAction={() => navigation.goBack()}
        />
      </StackScreen>
    );
  }

  const name = getLocalized(place, 'name');
  const {nameLocal, photos = []} = detailQuery.data ?? {};

  return (
    <DetailLayout
      picture={
        <PlaceCover
          subcategory={place.subcategory}
          photoPath={photos[0]?.path ?? place.thumbnailPath}
        />
      }
      onOpenPhotos={place.thumbnailPath && (() => openPhotos(place))}
      badges={
        <>
          <Badge
            icon={getPlaceAppearance(place.subcategory).icon}
            label={formatSubcategory(place.subcategory)}
            tone="onPhoto"
          />
          {photos.length > 0 && (
            <Badge
              icon="image-multiple-outline"
              label={t('gallery.photoCount', {count: photos.length})}
              tone="onPhoto"
            />
          )}
        </>
      }
      title={name}
      subtitle={nameLocal !== name && nameLocal}
      topAction={<FavouriteButton place={place} />}
      actions={[
        {
          icon: 'map-marker-radius',
          label: t('detail.showOnMap'),
          onPress: () => showOnMap(place),
        },
        {
          icon: 'pencil',
          label: t(note ? 'note.edit' : 'note.add'),
          variant: 'tinted',
          onPress: () => editNote(place),
        },
      ]}>
      <PlaceFactTiles place={place} />
      {note && <NoteCard note={note} onPress={() => editNote(place)} />}
      <PlaceSections detailQuery={detailQuery} />
    </DetailLayout>
  );
}
