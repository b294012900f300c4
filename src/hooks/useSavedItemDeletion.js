import {useMemo} from 'react';
import {useLocale} from '../context/LocaleContext';
import {useServices} from '../context/ServicesContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useReportedAction} from './useReportedAction';

/** Functions that delete a saved item, offer Undo, and resolve to whether it was deleted. */
export function useSavedItemDeletion() {
  const {t} = useLocale();
  const {savedItems} = useServices();
  const runAction = useReportedAction();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    const createDeletion = (removeItem, restoreItem, message) => async item => {
      const isDeleted = await runAction(() => removeItem(item.placeId));
      if (isDeleted) {
        showSnackbar(message, {
          label: t('saved.undo'),
          onPress: () => runAction(() => restoreItem(item)),
        });
      }
      return isDeleted;
    };
    return {
      deleteFavourite: createDeletion(
        savedItems.removeFavourite,
        savedItems.restoreFavourite,
        t('saved.favouriteDeleted'),
      ),
      deleteNote: createDeletion(
        savedItems.removeNote,
        savedItems.restoreNote,
        t('saved.noteDeleted'),
      ),
    };
  }, [runAction, savedItems, showSnackbar, t]);
}
