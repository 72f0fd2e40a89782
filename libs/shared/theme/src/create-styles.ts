import { StyleSheet } from 'react-native';
import { type AppTheme, useAppTheme } from './theme';

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const cache = new WeakMap<AppTheme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    if (!cache.has(theme))
      cache.set(theme, StyleSheet.create(buildStyles(theme)));
    return cache.get(theme)!;
  };
}
