import { createTheme, type Theme } from '@burger/theme';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext(createTheme('light', 'latin'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Turns a style sheet that depends on the theme into a hook. Each sheet is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
