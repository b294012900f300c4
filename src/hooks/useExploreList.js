import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useLocale} from '../context/LocaleContext';
import {useServices, useServiceState} from '../context/ServicesContext';
import {EMPTY_FILTERS} from '../services/guide/chips';
import {useOrigin} from './useOrigin';

const INITIAL_BROWSE_SELECTION = {
  chipId: 'sights',
  filters: EMPTY_FILTERS,
  sort: 'distance',
};
const INITIAL_SEARCH_SELECTION = {
  chipId: null,
  filters: EMPTY_FILTERS,
  sort: 'relevance',
};

function useSearchMatches(query) {
  const {guide} = useServices();
  const version = useServiceState('guide', state => state.version);
  return useQuery({
    queryKey: ['search', version, query],
    queryFn: () => guide.searchPlaces(query),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}

/**
 * The query, chip, filters and sort of Explore, and the places that they select.
 * A search has a selection of its own: it starts across every category, and
 * clearing the query brings back the list that was being browsed.
 */
export function useExploreList() {
  const {guide} = useServices();
  const {language} = useLocale();
  const origin = useOrigin();
  const guidePlaces = useServiceState('guide', state => state.places);
  const [query, setQuery] = useState('');
  const [browseSelection, setBrowseSelection] = useState(
    INITIAL_BROWSE_SELECTION,
  );
  const [searchSelection, setSearchSelection] = useState(
    INITIAL_SEARCH_SELECTION,
  );

  const searchQuery = useSearchMatches(query.trim());
  const isSearching = searchQuery.data !== undefined || searchQuery.isError;
  const matches = searchQuery.data ?? null;
  const selection = isSearching ? searchSelection : browseSelection;
  const setSelection = isSearching ? setSearchSelection : setBrowseSelection;
  const localTime = useServiceState('time', time =>
    selection.filters.isOpenNow ? time.localTime : null,
  );

  const list = useMemo(
    () =>
      guidePlaces.length === 0 || (isSearching && !matches)
        ? {places: [], unknownHoursCount: 0}
        : guide.listPlaces({
            ...selection,
            matches,
            origin,
            language,
            localTime,
          }),
    [
      guide,
      guidePlaces,
      isSearching,
      selection,
      matches,
      origin,
      language,
      localTime,
    ],
  );

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    if (nextQuery.trim() === '') {
      setSearchSelection(INITIAL_SEARCH_SELECTION);
    }
  }

  /** The places that the query and chip select before any filter. */
  function listUnfilteredPlaces(chipId = selection.chipId) {
    return guide.listPlaces({
      chipId,
      filters: EMPTY_FILTERS,
      sort: 'name',
      matches,
      origin,
      language,
    }).places;
  }

  /** Removes the filters and a search's chip; when the query alone matches nothing, the query. */
  function clearRestrictions() {
    if (!isSearching) {
      setBrowseSelection({...browseSelection, filters: EMPTY_FILTERS});
    } else if (matches && listUnfilteredPlaces(null).length > 0) {
      setSearchSelection(INITIAL_SEARCH_SELECTION);
    } else {
      changeQuery('');
    }
  }

  return {
    ...list,
    ...selection,
    query,
    isSearching,
    changeQuery,
    // Subcategories, price and rating belong to one chip; "open now" carries over.
    selectChip: chipId =>
      setSelection({
        ...selection,
        chipId: isSearching && chipId === selection.chipId ? null : chipId,
        filters: {...EMPTY_FILTERS, isOpenNow: selection.filters.isOpenNow},
      }),
    changeFilters: filters => setSelection({...selection, filters}),
    changeSort: sort => setSelection({...selection, sort}),
    listUnfilteredPlaces,
    clearRestrictions,
  };
}
