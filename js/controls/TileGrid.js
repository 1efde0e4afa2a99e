import {Children} from 'react';
import {View} from 'react-native';
import {toggled} from '../utilities/lists';
import {makeStyles, useTheme} from './theme/theme';
import {Tile} from './Tile';

/** Equal columns: as many as hold `tileWidth` at the user's text size, up to `columns`. */
export function TileGrid({tileWidth = 104, columns = Infinity, maxScale = Infinity, children, ...rest}) {
  const styles = useStyles();
  const {boardWidth, scale, space} = useTheme();
  const tiles = Children.toArray(children);
  const fitting = Math.floor((boardWidth + space.m) / (tileWidth * Math.min(Math.max(scale, 1), maxScale) + space.m));
  const width = `${Math.floor(10000 / Math.max(1, Math.min(fitting, columns))) / 100}%`;
  return (
    <View style={styles.grid} {...rest}>
      {tiles.map(tile => (
        <View key={tile.key} style={[styles.cell, {width}]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

/** Tiles for `options`, each `{value, label, caption?, icon?}`. With `multiple`, `value` is a list. */
export function ChoiceTiles({label, options, value, onChange, multiple, size, testID, ...grid}) {
  return (
    <TileGrid role={multiple ? 'group' : 'radiogroup'} aria-label={label} columns={options.length} {...grid}>
      {options.map(({value: option, ...tile}) => (
        <Tile
          key={option}
          role={multiple ? 'checkbox' : 'radio'}
          selected={multiple ? value.includes(option) : value === option}
          onPress={() => onChange(multiple ? toggled(value, option) : option)}
          size={size}
          testID={testID && `${testID}.${option}`}
          {...tile}
        />
      ))}
    </TileGrid>
  );
}

/** Options for `ChoiceTiles` from codes, labelled by `codes.<vocabulary>.<code>`. */
export const codeOptions = (vocabulary, codes, t) =>
  codes.map(value => ({value, label: t(`codes.${vocabulary}.${value}`)}));

const useStyles = makeStyles(({space}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -space.s},
  cell: {padding: space.s},
}));
