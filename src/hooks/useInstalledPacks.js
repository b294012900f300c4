import {useMemo} from 'react';
import {useServiceState} from '../context/ServicesContext';
import {REGION_IDS} from '../services/downloads/itemIds';

/** The installed map packs, and a `packsKey` that changes whenever one is added, updated or deleted. */
export function useInstalledPacks() {
  const serializedPacks = useServiceState('downloads', ({items}) =>
    JSON.stringify(
      REGION_IDS.map(regionId => items[regionId].installed)
        .filter(Boolean)
        .map(({sha256, directory, nativeZooms, maxZoom}) => ({
          sha256,
          directory,
          nativeZooms,
          maxZoom,
        })),
    ),
  );
  return useMemo(
    () => ({packs: JSON.parse(serializedPacks), packsKey: serializedPacks}),
    [serializedPacks],
  );
}
