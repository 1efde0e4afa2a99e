import {createContext, useContext, useMemo} from 'react';
import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {useSystemTextScale} from '../../../src/components/TextScale';
import {COLORS, FONTS, RADIUS, SIZE, SPACE, TEXT_SIZES} from './tokens';

const ThemeContext = createContext(null);
const NARROW_WIDTH = 360;
const LARGEST_SCALE = 2.6;

function themeFor({dark, scale: wanted, width}) {
  const scale = Math.min(wanted, LARGEST_SCALE);
  const colors = COLORS[dark ? 'dark' : 'light'];
  function font(name, bold = TEXT_SIZES[name].bold) {
    const {size, maxScale = scale} = TEXT_SIZES[name];
    const fontSize = Math.round(size * Math.min(scale, maxScale));
    return {fontFamily: bold ? FONTS.bold : FONTS.regular, fontSize, lineHeight: Math.round(fontSize * 1.25)};
  }
  const space = width < NARROW_WIDTH ? {...SPACE, l: SPACE.m} : SPACE;
  // The room inside a board, from which tiles work out how many fit a row.
  const boardWidth = Math.min(width, SIZE.column) - 4 * space.l - 2 * SIZE.outline;
  return {dark, scale, width, boardWidth, colors, font, space, radius: RADIUS, size: SIZE};
}

export function ThemeProvider({children}) {
  const dark = useColorScheme() === 'dark';
  const scale = useSystemTextScale();
  const {width} = useWindowDimensions();
  const theme = useMemo(() => themeFor({dark, scale, width}), [dark, scale, width]);
  const paperTheme = useMemo(() => {
    const {outline: primary, page: surface, text: onSurface, backdrop, error} = theme.colors;
    return {
      isV3: true,
      dark,
      animation: {scale: 0},
      colors: {primary, surface, onSurface, backdrop, error, shadow: backdrop, elevation: {}},
    };
  }, [theme, dark]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

/** Multiplies the one scale factor for all that is inside. */
export function LargerText({by, children}) {
  const outer = useTheme();
  const theme = useMemo(() => (by === 1 ? outer : themeFor({...outer, scale: outer.scale * by})), [outer, by]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Gives a hook for styles that are made once for each theme. */
export function makeStyles(stylesFor) {
  const made = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!made.has(theme)) made.set(theme, StyleSheet.create(stylesFor(theme)));
    return made.get(theme);
  };
}
