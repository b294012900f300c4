import React from 'react';
import {TextInput, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {AppText} from './AppText';
import {Group} from './Section';

/** A labelled input with its error and a character count. Text past `characterLimit` is kept, never cut. */
export function TextField({
  label,
  value,
  error,
  characterLimit,
  multiline,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const characterCount = value.trim().length;
  return (
    <Group label={label}>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        placeholderTextColor={colors.textMuted}
        style={[
          styles.input,
          multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      <View style={styles.footer}>
        <AppText
          accessibilityLiveRegion="polite"
          variant="metadata"
          color="error"
          style={styles.error}>
          {error}
        </AppText>
        <AppText
          variant="metadata"
          color={characterCount > characterLimit ? 'error' : 'textMuted'}>
          {characterCount} / {characterLimit}
        </AppText>
      </View>
    </Group>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    ...typography.body,
    minHeight: MIN_TOUCH_SIZE,
    padding: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
    color: colors.text,
  },
  multiline: {minHeight: 140, maxHeight: 240, textAlignVertical: 'top'},
  invalid: {borderColor: colors.error},
  footer: {flexDirection: 'row', gap: 12},
  error: {flex: 1},
}));
