import {useEffect, useState} from 'react';
import {Board} from './Board';
import {Icon} from './Icon';
import {useServices} from './services';
import {Text} from './Text';
import {makeStyles} from './theme/theme';
import {Touch} from './Touch';

/**
 * `[isFolded, unfold]`. What is finished folds when the app is next opened, and never under the finger.
 * `isFinished` is undefined until it is known.
 */
export function useFolded(isFinished) {
  const {opened} = useServices();
  const [staysOpen, setStaysOpen] = useState(false);
  if (isFinished === false && !staysOpen) setStaysOpen(true);
  useEffect(() => opened.subscribe(() => setStaysOpen(false)), [opened]);
  return [Boolean(isFinished) && !staysOpen, () => setStaysOpen(true)];
}

/** What is done takes one line and a tick. Pressing it opens it again. */
export function DoneLine({label, icon = 'check-bold', style, ...touch}) {
  const styles = useStyles();
  return (
    <Touch aria-expanded={false} style={[styles.line, style]} {...touch}>
      <Icon name={icon} size={20} />
      <Text style={styles.label}>{label}</Text>
      <Icon name={touch['aria-expanded'] ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Touch>
  );
}

/** A board that folds to its `summary`, as `useFolded` says. The line's test id is `<testID>.folded`. */
export function FoldingBoard({isFinished, summary, ...board}) {
  const styles = useStyles();
  const [isFolded, unfold] = useFolded(isFinished);
  if (!isFolded) return <Board {...board} />;
  return (
    <Board style={styles.folded} testID={board.testID}>
      <DoneLine label={summary} onPress={unfold} testID={board.testID && `${board.testID}.folded`} />
    </Board>
  );
}

const useStyles = makeStyles(({size, space}) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.touch,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  label: {flex: 1},
  folded: {padding: 0},
}));
