import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type Theme = { isDark: boolean; colors: Colors; shadow: { boxShadow: string } };

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadow: { boxShadow: '0 6px 14px rgba(82, 64, 154, 0.07)' },
};

const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadow: { boxShadow: '0 6px 14px rgba(0, 0, 0, 0.2)' },
};

/** For a footer: fades the content that scrolls under it into `backgroundColor`. */
export function getScrollEdgeFade(backgroundColor: string): ViewStyle {
  return { backgroundColor, boxShadow: `0 -4px 8px ${backgroundColor}` };
}

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
