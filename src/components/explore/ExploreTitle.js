import {useNavigation} from '@react-navigation/native';
import React, {memo} from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useNearestTown} from '../../hooks/useNearestTown';
import {
  useLastKnownTime,
  useOriginTown,
  useStablePosition,
} from '../../hooks/useOrigin';
import {joinParts} from '../../localization/joinParts';
import {ROUTES} from '../../navigation/routeNames';
import {HeaderSelector, HeaderTitle} from '../common/Header';
import {IconButton} from '../common/IconButton';

function OriginSelector({onPress}) {
  const {t, getLocalized} = useLocale();
  const originTown = useOriginTown();
  const position = useStablePosition();
  const isLastKnown = useLastKnownTime() !== null;
  const nearestTown = useNearestTown(position);

  if (originTown) {
    return (
      <HeaderSelector
        icon="map-marker"
        label={t('location.nearTown', {town: getLocalized(originTown, 'name')})}
        onPress={onPress}
      />
    );
  }
  if (!position) {
    return (
      <HeaderSelector
        icon="map-marker-outline"
        label={t('location.chooseTown')}
        onPress={onPress}
      />
    );
  }
  const label = joinParts(
    t(isLastKnown ? 'location.lastKnown' : 'location.nearYou'),
    nearestTown && getLocalized(nearestTown, 'name'),
  );
  return (
    <HeaderSelector icon="crosshairs-gps" label={label} onPress={onPress} />
  );
}

export const ExploreTitle = memo(function ExploreTitle({onChooseOrigin}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <HeaderTitle
      title={t('tabs.explore')}
      selector={onChooseOrigin && <OriginSelector onPress={onChooseOrigin} />}
      actions={
        <>
          <IconButton
            icon="lifebuoy"
            label={t('help.title')}
            variant="onHeader"
            onPress={() => navigation.navigate(ROUTES.help)}
          />
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            variant="onHeader"
            onPress={() => navigation.navigate(ROUTES.settings)}
          />
        </>
      }
    />
  );
});
