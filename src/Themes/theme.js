import { createTheme, useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';

export const THEMES = {
  light: createTheme({ mode: 'light', lightColors }),
  dark: createTheme({ mode: 'dark', darkColors }),
};

export const useColors = () => useTheme().theme.colors;

/** Returns 'light' or 'dark'. */
export const useColorMode = () => useTheme().theme.mode;

/** Returns a hook for the style sheet that buildStyles makes, built once per palette. */
export const createStyles = buildStyles => {
  const stylesByMode = {};
  const useStyles = () => {
    const { mode, colors } = useTheme().theme;
    stylesByMode[mode] ??= StyleSheet.create(buildStyles(colors));
    return stylesByMode[mode];
  };
  return useStyles;
};
