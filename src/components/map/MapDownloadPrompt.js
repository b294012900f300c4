import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServiceState} from '../../context/ServicesContext';
import {ROUTES} from '../../navigation/routeNames';
import {REGION_IDS} from '../../services/downloads/itemIds';
import {findRegionAt} from '../../services/map/findRegionAt';
import {Button} from '../common/Button';
import {TaskCard} from '../common/TaskCard';
import {DOWNLOAD_ICONS, DownloadCard} from '../downloads/DownloadCard';
import {GuideDownloadCard} from '../downloads/GuideDownloadCard';

/** Offers the region under the map's `centre` once the installed packs have no tiles for this `zoom` there. */
export function MapDownloadPrompt({packs, centre, zoom}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const itemsById = useServiceState('downloads', state => state.items);
  const item = findRegionAt(
    REGION_IDS.map(regionId => itemsById[regionId]),
    centre,
  );
  const isOverviewShown =
    packs.length > 0 && Math.round(zoom) <= packs[0].nativeZooms[0];

  if (item && !item.installed && !isOverviewShown) {
    return (
      <DownloadCard
        itemIds={[item.id]}
        icon={DOWNLOAD_ICONS[item.id]}
        title={t('map.downloadMap')}
        description={t(`downloads.items.${item.id}`)}
      />
    );
  }
  if (packs.length === 0) {
    return (
      <TaskCard
        icon="map-outline"
        title={t('map.downloadMap')}
        status={t('map.downloadMapHint')}
        controls={
          <Button
            label={t('map.chooseRegion')}
            isCompact
            onPress={() => navigation.navigate(ROUTES.downloads)}
          />
        }
      />
    );
  }
  // The pins come with the guide.
  return !itemsById.guide.installed && <GuideDownloadCard />;
}
