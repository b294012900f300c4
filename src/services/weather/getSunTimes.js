import {getTimes} from 'suncalc';
import {getLocalTime} from '../time/localTime';

/** Sunrise and sunset on `date` over a flat horizon, as minutes of the day in Montenegro. */
export function getSunTimes(date, {lat, lon}) {
  const {sunrise, sunset} = getTimes(new Date(`${date}T11:00:00Z`), lat, lon);
  return {
    sunriseMinute: getLocalTime(sunrise.getTime()).minuteOfDay,
    sunsetMinute: getLocalTime(sunset.getTime()).minuteOfDay,
  };
}
