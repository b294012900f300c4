import React from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Icon} from './Icon';

export function IconTile({icon, tone = 'info', size = 44, isRound = false}) {
  const {colors} = useTheme();
  const {fill, color} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: colors[fill]},
      ]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  round: {borderRadius: radii.round},
});
