import React from 'react';
import {Text} from 'react-native';
import {maxFontScales, typography} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';

const MAX_FONT_SCALE = 2;

/** `variant` names a type style and `color` a colour of the theme. */
export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}
