import React from 'react';
import {useLocale} from '../../context/LocaleContext';
import {useServices, useServiceState} from '../../context/ServicesContext';
import {useReportedAction} from '../../hooks/useReportedAction';
import {IconButton} from '../common/IconButton';

export function FavouriteButton({place}) {
  const {t} = useLocale();
  const {savedItems} = useServices();
  const runAction = useReportedAction();
  const isFavourite = useServiceState('savedItems', state =>
    state.favourites.has(place.id),
  );
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'saved.removeFavourite' : 'saved.addFavourite')}
      variant={isFavourite ? 'onHeaderActive' : 'onPhoto'}
      onPress={() =>
        runAction(() =>
          isFavourite
            ? savedItems.removeFavourite(place.id)
            : savedItems.addFavourite(place),
        )
      }
    />
  );
}
