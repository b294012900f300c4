import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import {useTheme} from '../../theme/useTheme';

/** A decorative icon; the control or text beside it carries the label. */
export function Icon({name, size = 20, color = 'textMuted', style}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      accessible={false}
      importantForAccessibility="no"
      aria-hidden
    />
  );
}
