import {useServices} from '../context/ServicesContext';
import {useReportedAction} from './useReportedAction';

export function useUpdateSettings() {
  const {settings} = useServices();
  const runAction = useReportedAction();
  return changes => runAction(() => settings.updateSettings(changes));
}
