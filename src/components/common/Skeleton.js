import React, {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLocale} from '../../context/LocaleContext';
import {CARD_GAP, radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {Card} from './Card';

const PULSE_DURATION_MS = 700;

/** Placeholder cards shaped like list rows. They pulse, except under reduced motion. */
export function Skeleton({rowCount = 5}) {
  const styles = useStyles();
  const {t} = useLocale();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, {opacity}]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: {gap: CARD_GAP},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10},
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.track,
  },
  lines: {flex: 1, gap: 10},
  line: {
    width: '75%',
    height: 13,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  shortLine: {width: '45%'},
}));
