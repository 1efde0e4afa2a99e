import {useMemo, useState} from 'react';
import {Button} from '../Button';
import {ListRow} from '../List';
import {useWording} from '../services';
import {Text} from '../Text';
import {makeStyles, useTheme} from '../theme/theme';

// Larger labels would leave no room for what they label. A chart's text equivalent grows all the way.
const LARGEST_LABEL = 16;

/** The size of a drawing that fills a `ChartFrame` on a board. */
export function useChartSize(height) {
  const {boardWidth, font, scale, space} = useTheme();
  return useMemo(
    () => ({
      width: boardWidth - 2 * space.m - 2,
      height: height * Math.min(scale, 1.5),
      fontSize: Math.min(font('small').fontSize, LARGEST_LABEL),
    }),
    [boardWidth, font, scale, space, height],
  );
}

function TextEquivalent({label, lines, testID}) {
  const {t} = useWording();
  const [open, setOpen] = useState(false);
  const action = t(open ? 'chart.hideValues' : 'chart.showValues');
  return (
    <>
      <Button
        compact
        look="secondary"
        label={action}
        aria-label={`${action}: ${label}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID={testID && `${testID}.values`}
      />
      {open && <Text>{lines().join('\n')}</Text>}
    </>
  );
}

/** The card around any chart. `lines` gives its text equivalent: a function, since a year is only worded when asked for. */
export function ChartFrame({label, lines, children, testID}) {
  return (
    <ListRow style={useStyles().frame} testID={testID}>
      {children}
      {lines && <TextEquivalent label={label} lines={lines} testID={testID} />}
    </ListRow>
  );
}

const useStyles = makeStyles(({space}) => ({frame: {gap: space.m, padding: space.m}}));
