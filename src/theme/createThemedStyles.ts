import { StyleSheet } from 'react-native';

import { type Theme, themes, useTheme } from './useTheme';

/** Builds a style sheet once per scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
