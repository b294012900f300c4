import React from 'react';
import {View} from 'react-native';
import {radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';

/** `progress` is 0 to 1. */
export function ProgressBar({progress, label}) {
  const styles = useStyles();
  const percentage = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.actionTint,
    overflow: 'hidden',
  },
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.action},
}));
