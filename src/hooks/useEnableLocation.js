import {useServices} from '../context/ServicesContext';
import {useReportedAction} from './useReportedAction';

/** Returns a function that shows the permission prompt the first time, and the system settings after that. */
export function useEnableLocation() {
  const {location, openSystemSettings} = useServices();
  const runAction = useReportedAction('errors.locationFailed');
  return () =>
    runAction(
      location.getState().permission === 'undetermined'
        ? location.requestPermission
        : openSystemSettings,
    );
}
