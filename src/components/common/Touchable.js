import React from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';

/** The base of every control: a role, a 44 dp target and feedback on press. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
