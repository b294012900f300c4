import {useServices} from '../context/ServicesContext';
import {useReportedAction} from './useReportedAction';

/** Returns `openUrl(url)`, which tells the traveller when no installed app can open it. */
export function useOpenUrl() {
  const {openUrl} = useServices();
  const runAction = useReportedAction('errors.linkFailed');
  return url => runAction(() => openUrl(url));
}
