import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useTownName} from '../../hooks/useTownName';
import {getDirectionsUrl} from '../../platform/getDirectionsUrl';
import {RowsCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

const getHostName = url =>
  url.replace(/^https?:\/\/(www\.)?/, '').split(/[/?#]/)[0];

export function PlaceContacts({place}) {
  const {t, getLocalized, formatCoordinates} = useLocale();
  const openUrl = useOpenUrl();
  const townName = useTownName(place.townId);
  const {address, phone, website, hasWifi, acceptsCards} = place;

  return (
    <Section title={t('detail.practical')}>
      <RowsCard>
        <ListRow
          icon="map-marker-outline"
          title={address || townName}
          subtitle={address && townName}
          selectable
        />
        <ListRow
          icon="crosshairs"
          title={formatCoordinates(place)}
          subtitle={t('detail.coordinates')}
          selectable
        />
        {hasWifi && <ListRow icon="wifi" title={t('detail.hasWifi')} />}
        {acceptsCards !== null && (
          <ListRow
            icon={acceptsCards ? 'credit-card-outline' : 'cash'}
            title={t(acceptsCards ? 'detail.acceptsCards' : 'detail.cashOnly')}
          />
        )}
        {phone && (
          <ListRow
            icon="phone-outline"
            title={t('detail.call')}
            subtitle={phone}
            onPress={() => openUrl(`tel:${phone.replace(/[^+\d]/g, '')}`)}
          />
        )}
        {website && (
          <ListRow
            role="link"
            icon="web"
            title={t('detail.website')}
            subtitle={getHostName(website)}
            onPress={() => openUrl(website)}
          />
        )}
        <ListRow
          role="link"
          icon="directions"
          title={t('detail.openInMaps')}
          subtitle={t('detail.openInMapsHint')}
          onPress={() =>
            openUrl(getDirectionsUrl(place, getLocalized(place, 'name')))
          }
        />
      </RowsCard>
    </Section>
  );
}
