import {useLocale} from '../context/LocaleContext';
import {useServices} from '../context/ServicesContext';
import {useSnackbar} from '../context/SnackbarContext';
import {isInMontenegroBbox} from '../services/location/geometry';
import {useEnableLocation} from './useEnableLocation';

/** The locate button's action: centres `camera` on the device, or says why it cannot. */
export function useLocateOnMap(camera) {
  const {t} = useLocale();
  const {location} = useServices();
  const showSnackbar = useSnackbar();
  const enableLocation = useEnableLocation();

  return function locateDevice() {
    const {permission, position, isUnavailable} = location.getState();
    if (permission !== 'granted') {
      showSnackbar(t('location.offNotice'), {
        label: t('location.turnOn'),
        onPress: enableLocation,
      });
    } else if (!position) {
      showSnackbar(
        t(
          isUnavailable
            ? 'location.unavailableNotice'
            : 'location.searchingNotice',
        ),
      );
    } else if (isInMontenegroBbox(position)) {
      camera.moveCamera(position, Math.max(camera.zoom, camera.locateZoom));
    } else {
      showSnackbar(t('map.abroad'));
      camera.showCountry();
    }
  };
}
