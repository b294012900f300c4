import React, {useCallback, useMemo} from 'react';
import {EmptyState} from '../components/common/EmptyState';
import {HeaderTitle} from '../components/common/Header';
import {
  getEntryKey,
  getEntryType,
  ListHeading,
} from '../components/common/ListHeading';
import {ListScreen} from '../components/common/ListScreen';
import {SavedRow} from '../components/saved/SavedRow';
import {useLocale} from '../context/LocaleContext';
import {useServices, useServiceState} from '../context/ServicesContext';
import {usePlaceNavigation} from '../hooks/usePlaceNavigation';
import {useSavedItemDeletion} from '../hooks/useSavedItemDeletion';
import {ROUTES} from '../navigation/routeNames';

/** A heading and its items, newest first, each with `rowProps`; nothing when there are no items. */
function listEntries(heading, itemsByPlaceId, rowProps) {
  const items = [...itemsByPlaceId.values()].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  return items.length === 0
    ? []
    : [
        {key: heading, heading},
        ...items.map(item => ({key: item.id, item, rowProps})),
      ];
}

const renderEntry = ({heading, item, rowProps}) =>
  heading ? (
    <ListHeading heading={heading} />
  ) : (
    // The key stops a recycled row from inheriting the swipe of a deleted one.
    <SavedRow key={item.id} item={item} {...rowProps} />
  );

export function SavedScreen({navigation}) {
  const {t} = useLocale();
  const {guide} = useServices();
  const {favourites, notes} = useServiceState('savedItems');
  const {openPlace, editNote, showOnMap} = usePlaceNavigation();
  const {deleteFavourite, deleteNote} = useSavedItemDeletion();

  // A place that the guide does not list has no page, but its coordinates were saved.
  const openFavourite = useCallback(
    place =>
      guide.getState().placesById.has(place.id)
        ? openPlace(place)
        : showOnMap(place),
    [guide, openPlace, showOnMap],
  );

  const entries = useMemo(
    () => [
      ...listEntries(t('saved.favourites'), favourites, {
        onOpen: openFavourite,
        onDelete: deleteFavourite,
      }),
      ...listEntries(t('saved.notes'), notes, {
        onOpen: editNote,
        onDelete: deleteNote,
      }),
    ],
    [
      t,
      favourites,
      notes,
      openFavourite,
      editNote,
      deleteFavourite,
      deleteNote,
    ],
  );

  return (
    <ListScreen
      title={
        <HeaderTitle title={t('tabs.saved')} subtitle={t('saved.subtitle')} />
      }
      emptyState={
        <EmptyState
          icon="heart"
          scene="beach"
          message={t('saved.empty')}
          actionLabel={t('saved.explore')}
          onAction={() => navigation.navigate(ROUTES.explore)}
        />
      }
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      renderItem={renderEntry}
    />
  );
}
