import React, {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {EmptyState} from '../components/common/EmptyState';
import {ListScreen} from '../components/common/ListScreen';
import {TownSheet} from '../components/common/TownSheet';
import {GuideUnavailable} from '../components/downloads/GuideUnavailable';
import {hasActiveFilters} from '../components/explore/ActiveFilters';
import {ExploreListHeader} from '../components/explore/ExploreListHeader';
import {ExploreTitle} from '../components/explore/ExploreTitle';
import {FilterSheet} from '../components/explore/FilterSheet';
import {SearchBar} from '../components/explore/SearchBar';
import {CategoryChips} from '../components/places/CategoryChips';
import {PlaceRow} from '../components/places/PlaceRow';
import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';
import {useExploreList} from '../hooks/useExploreList';
import {useOriginTown} from '../hooks/useOrigin';
import {usePlaceNavigation} from '../hooks/usePlaceNavigation';
import {useUpdateSettings} from '../hooks/useUpdateSettings';

const AD_CATEGORY_BY_CHIP_ID = {
  sights: 'sight',
  food: 'food',
  money: 'exchange',
  pharmacy: 'pharmacy',
  wifi: 'wifi',
  other: 'other',
};

const getPlaceId = place => place.id;

export function ExploreScreen() {
  const {t} = useLocale();
  const list = useExploreList();
  const {openPlace} = usePlaceNavigation();
  const updateSettings = useUpdateSettings();
  const originTown = useOriginTown();
  const isGuideReady = useServiceState(
    'guide',
    guide => guide.status === 'ready',
  );
  const towns = useServiceState('guide', guide => guide.towns);
  const [openSheet, setOpenSheet] = useState(null);

  const renderPlace = useCallback(
    place => <PlaceRow place={place} onPress={openPlace} />,
    [openPlace],
  );
  const chooseOrigin = useCallback(() => setOpenSheet('origin'), []);
  const closeSheet = () => setOpenSheet(null);

  function openFilters() {
    Keyboard.dismiss();
    setOpenSheet('filters');
  }

  return (
    <>
      <ListScreen
        title={
          <ExploreTitle
            onChooseOrigin={isGuideReady ? chooseOrigin : undefined}
          />
        }
        toolbar={
          <SearchBar
            query={list.query}
            hasFilters={hasActiveFilters(list.filters)}
            isEnabled={isGuideReady}
            onChangeQuery={list.changeQuery}
            onOpenFilters={openFilters}
          />
        }
        chips={
          <CategoryChips
            selectedChipId={list.chipId}
            onSelect={list.selectChip}
          />
        }
        listHeader={
          isGuideReady && (
            <ExploreListHeader
              list={list}
              onOpenPlace={openPlace}
              onChooseOrigin={chooseOrigin}
            />
          )
        }
        emptyState={
          isGuideReady ? (
            <EmptyState
              icon="magnify"
              scene="peak"
              message={t('explore.noMatches')}
              actionLabel={t('explore.clearFilters')}
              onAction={list.clearRestrictions}
            />
          ) : (
            <GuideUnavailable
              scene="oldTown"
              message={t('explore.needsGuide')}
            />
          )
        }
        data={list.places}
        keyExtractor={getPlaceId}
        renderItem={renderPlace}
        scrollResetKey={JSON.stringify([
          list.query,
          list.chipId,
          list.sort,
          list.filters,
          originTown?.id,
        ])}
        adCategory={AD_CATEGORY_BY_CHIP_ID[list.chipId]}
      />
      <FilterSheet
        isVisible={openSheet === 'filters'}
        filters={list.filters}
        listPlaces={list.listUnfilteredPlaces}
        onApply={list.changeFilters}
        onClose={closeSheet}
      />
      <TownSheet
        isVisible={openSheet === 'origin'}
        title={t('location.originTitle')}
        defaultLabel={t('location.myLocation')}
        towns={towns}
        selectedTownId={originTown?.id}
        onSelect={originTownId => updateSettings({originTownId})}
        onClose={closeSheet}
      />
    </>
  );
}
