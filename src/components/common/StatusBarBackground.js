import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/useTheme';

/** Keeps the status bar readable on a screen whose header scrolls away. */
export function StatusBarBackground() {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.background,
        {height: useSafeAreaInsets().top, backgroundColor: colors.headerStart},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  background: {position: 'absolute', top: 0, left: 0, right: 0},
});
