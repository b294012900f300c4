import {useCallback} from 'react';
import {useLocale} from '../context/LocaleContext';
import {useSnackbar} from '../context/SnackbarContext';
import {logger} from '../services/logger';

/** Returns `runAction(action)`, which resolves to whether it succeeded and shows a failure in the snackbar. */
export function useReportedAction(failureMessageKey = 'errors.saveFailed') {
  const {t} = useLocale();
  const showSnackbar = useSnackbar();
  return useCallback(
    async action => {
      try {
        await action();
        return true;
      } catch (error) {
        logger.warn(
          `Action failed with messageKey=${failureMessageKey}`,
          error?.name,
        );
        showSnackbar(t(failureMessageKey));
        return false;
      }
    },
    [failureMessageKey, showSnackbar, t],
  );
}
