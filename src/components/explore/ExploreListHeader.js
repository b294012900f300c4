import React from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '../../context/LocaleContext';
import {useOrigin, useOriginTown} from '../../hooks/useOrigin';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';
import {PageContent} from '../common/PageContent';
import {Section} from '../common/Section';
import {GuideUpdateNotice} from '../downloads/GuideUpdateNotice';
import {LocationNotice} from '../places/LocationNotice';
import {ActiveFilters, hasActiveFilters} from './ActiveFilters';
import {FeaturedSights} from './FeaturedSights';
import {NearestEssentials} from './NearestEssentials';

/** Steps through the orders that apply: distance needs an origin, and relevance a query. */
function SortToggle({sort, isSearching, onChange}) {
  const {t} = useLocale();
  const hasOrigin = useOrigin() !== null;
  const sorts = [
    isSearching && 'relevance',
    hasOrigin && 'distance',
    'rating',
    'name',
  ].filter(Boolean);
  const appliedSort = sorts.includes(sort) ? sort : 'name';
  const label = t(`sort.${appliedSort}`);
  return (
    <Button
      icon="sort"
      label={label}
      aria-label={t('sort.label', {sort: label})}
      variant="text"
      isCompact
      onPress={() =>
        onChange(sorts[(sorts.indexOf(appliedSort) + 1) % sorts.length])
      }
    />
  );
}

/** Everything above the first row. `list` comes from `useExploreList`. */
export function ExploreListHeader({list, onOpenPlace, onChooseOrigin}) {
  const {t} = useLocale();
  const hasOriginTown = useOriginTown() !== null;
  const isBrowsingSights =
    !list.isSearching &&
    list.chipId === 'sights' &&
    !hasActiveFilters(list.filters);

  return (
    <PageContent style={styles.header}>
      {!hasOriginTown && <LocationNotice onChooseTown={onChooseOrigin} />}
      {isBrowsingSights && <GuideUpdateNotice />}
      {isBrowsingSights && <NearestEssentials onOpenPlace={onOpenPlace} />}
      {isBrowsingSights && <FeaturedSights onOpenPlace={onOpenPlace} />}
      {list.unknownHoursCount > 0 && (
        <Notice
          icon="clock-alert-outline"
          message={t('filters.unknownHours', {count: list.unknownHoursCount})}
        />
      )}
      <Section
        title={
          isBrowsingSights
            ? t('explore.allSights')
            : t('explore.placeCount', {count: list.places.length})
        }
        accessory={
          <SortToggle
            sort={list.sort}
            isSearching={list.isSearching}
            onChange={list.changeSort}
          />
        }>
        <ActiveFilters filters={list.filters} onChange={list.changeFilters} />
      </Section>
    </PageContent>
  );
}

const styles = StyleSheet.create({header: {gap: 6, paddingBottom: 0}});
