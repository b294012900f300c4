import React from 'react';
import {StyleSheet} from 'react-native';
import {radii} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {fill: 'action', color: 'onAction'},
  tinted: {fill: 'actionTint', color: 'action'},
  text: {color: 'action'},
  destructive: {fill: 'error', color: 'onError'},
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {fill, color} = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        !isCompact && styles.regular,
        !fill && styles.unfilled,
        {backgroundColor: colors[fill]},
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText
        variant={isCompact ? 'control' : 'bodyStrong'}
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  regular: {minHeight: 52},
  unfilled: {paddingHorizontal: 0},
  label: {flexShrink: 1, textAlign: 'center', fontWeight: '700'},
});
