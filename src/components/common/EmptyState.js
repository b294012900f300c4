import React from 'react';
import {View} from 'react-native';
import {GUTTER, radii} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {Scene} from './Scene';

/** An empty or error state: a small illustration, one sentence and one action. */
export function EmptyState({
  icon,
  scene = 'bay',
  message,
  actionLabel,
  onAction,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View>
        <View style={styles.illustration}>
          <Scene name={scene} />
        </View>
        <View style={styles.icon}>
          <IconTile icon={icon} isRound />
        </View>
      </View>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 20,
  },
  illustration: {
    width: 112,
    height: 112,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  icon: {
    position: 'absolute',
    right: -12,
    bottom: -6,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  message: {maxWidth: 340, textAlign: 'center'},
  action: {paddingHorizontal: 24},
}));
