import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, lightColors} from './colors';

export const lightTheme = {isDark: false, colors: lightColors};
export const darkTheme = {isDark: true, colors: darkColors};

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `createStyles(colors)` for the current scheme. */
export function createStylesHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
