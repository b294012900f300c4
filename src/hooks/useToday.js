import {useServiceState} from '../context/ServicesContext';

/** Today's date in Montenegro, as `YYYY-MM-DD`. */
export function useToday() {
  return useServiceState('time', time => time.today);
}
