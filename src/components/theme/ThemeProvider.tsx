import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '#domain/palette';
import { useTextScale } from '../../utils/device/textScale';
import { useReducedMotion } from '../../utils/hooks/useReducedMotion';

const LARGE_TEXT_FROM = 1.3;

export interface Theme {
  dark: boolean;
  colors: Palette;
  /** True when text is so large that rows should stack. */
  largeText: boolean;
  /** For `typeStyle`: the growth that the platform does not apply to text by itself. */
  typeScale: number;
  reducedMotion: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  const { wanted, unapplied } = useTextScale();
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({
      dark,
      colors: dark ? PALETTES.dark : PALETTES.light,
      largeText: wanted >= LARGE_TEXT_FROM,
      typeScale: unapplied,
      reducedMotion,
    }),
    [dark, wanted, unapplied, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}

/** Makes a hook that gives a style sheet, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
