import React from 'react';
import {Icon} from '../common/Icon';

const CONDITION_ICONS = {
  sunny: 'white-balance-sunny',
  mostlySunny: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-partly-rainy',
  rain: 'weather-pouring',
  showers: 'weather-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning-rainy',
};

const SUNNY_CONDITION_IDS = ['sunny', 'mostlySunny', 'partlyCloudy'];

export function WeatherIcon({conditionId, size, isOnHeader = false}) {
  const [sunColor, cloudColor] = isOnHeader
    ? ['goldFill', 'onDarkMuted']
    : ['gold', 'action'];
  return (
    <Icon
      name={CONDITION_ICONS[conditionId]}
      size={size}
      color={SUNNY_CONDITION_IDS.includes(conditionId) ? sunColor : cloudColor}
    />
  );
}
