export { makeStyles, ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export { DISPLAY_FONT, hasSquareScript, radius, size, space, typeStyle, TYPE_SCALE, type TypeVariant } from './tokens';
