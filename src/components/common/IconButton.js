import React from 'react';
import {StyleSheet} from 'react-native';
import {floatingShadow, radii} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  plain: {color: 'textMuted'},
  tinted: {fill: 'actionTint', color: 'action'},
  onHeader: {fill: 'translucentLight', color: 'onDark'},
  onHeaderActive: {fill: 'goldFill', color: 'onGoldFill'},
  onPhoto: {fill: 'translucentDark', color: 'onDark'},
  floating: {fill: 'card', color: 'text', isFloating: true},
  floatingActive: {fill: 'action', color: 'onAction', isFloating: true},
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {fill, color, isFloating} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isFloating && styles.floating,
        {backgroundColor: colors[fill]},
        style,
      ]}
      {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: {width: 48, height: 48, ...floatingShadow},
});
