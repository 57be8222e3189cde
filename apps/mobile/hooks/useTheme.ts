import { StyleSheet, useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/constants/theme';

function useSchemeName(): keyof typeof THEMES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): Theme {
  return THEMES[useSchemeName()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(THEMES.light)),
    dark: StyleSheet.create(build(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useSchemeName()];
  };
}
