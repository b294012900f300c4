import {logger} from '../logger';
import {isInMontenegroBbox} from './geometry';

/**
 * A town chosen to plan from home would give wrong distances after landing, so
 * it is cleared when the device enters the country. Returns the unsubscribe function.
 */
export function clearOriginTownOnArrival({location, settings}) {
  let previousPosition = location.getState().stablePosition;

  return location.subscribe(() => {
    const {stablePosition} = location.getState();
    const hasArrived =
      previousPosition !== null &&
      !isInMontenegroBbox(previousPosition) &&
      isInMontenegroBbox(stablePosition);
    previousPosition = stablePosition;
    if (hasArrived) {
      settings
        .updateSettings({originTownId: null})
        .catch(error => logger.warn('Failed to store settings', error));
    }
  });
}
