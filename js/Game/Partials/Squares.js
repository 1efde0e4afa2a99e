import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, Text, Tile, TileGrid, useTheme} from '../../controls';

// The header, the score, the board's frame and the footer.
const ROOM_AROUND_BOARD = 290;
const TALLEST = 112;

/** A height for each of `rows` at which the board fits the window, with `besides` points left for other things. */
export function useRowHeight(rows, besides = 0) {
  const {size, space} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const fitting = (useWindowDimensions().height - top - bottom - ROOM_AROUND_BOARD - besides) / rows - space.m;
  return Math.round(Math.min(Math.max(fitting, size.control), TALLEST));
}

/** A grid that keeps its columns at any text size, since a game depends on what lies where. */
export function Squares(grid) {
  return <TileGrid tileWidth={useTheme().size.touch} maxScale={1} {...grid} />;
}

/** `look` is 'filled' or 'marked'. */
export function Square({height, look, ...tile}) {
  const styles = useStyles();
  return <Tile style={[{height}, styles[look]]} {...tile} />;
}

/** Type that is as large as its place allows, whatever the text size. */
export function Large({fontSize, style, ...text}) {
  return <Text bold centered style={[{fontSize, lineHeight: Math.round(fontSize * 1.2)}, style]} {...text} />;
}

const useStyles = makeStyles(({colors}) => ({
  filled: {backgroundColor: colors.fill, borderColor: colors.outline},
  marked: {backgroundColor: colors.selected, borderColor: colors.outline},
}));
