import {useLocale} from '../context/LocaleContext';
import {useServiceState} from '../context/ServicesContext';

/** The town's name in the chosen language, or null when the guide has no such town. */
export function useTownName(townId) {
  const {getLocalized} = useLocale();
  const town = useServiceState('guide', guide => guide.townsById.get(townId));
  return town ? getLocalized(town, 'name') : null;
}
