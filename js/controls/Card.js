import {View} from 'react-native';
import {summaryOf} from '../journal/entries';
import {KINDS} from '../journal/kinds';
import {Icon} from './Icon';
import {ListRow} from './List';
import {Row} from './Row';
import {useWording} from './services';
import {Text} from './Text';
import {makeStyles, useTheme} from './theme/theme';
import {Touch} from './Touch';

const LINES_OF_A_PREVIEW = 3;
const CHEVRONS = {undefined: 'chevron-right', false: 'chevron-down', true: 'chevron-up'};

/**
 * Shows only what is filled in. With `onPress` it opens something, and its `text` is a preview.
 * `picture` stands in place of the icon, `extra` under the text, and `children` (its buttons) under it all.
 */
export function Card({icon, picture, title, detail, text, extra, onPress, children, testID, ...touch}) {
  const styles = useStyles();
  const {boardWidth, scale} = useTheme();
  // At large text sizes the words need the whole width.
  const isCrowded = boardWidth / scale < 200;
  const Face = isCrowded ? View : Row;
  const face = (
    <Face style={styles.face}>
      {picture ?? (icon && !isCrowded && <Icon name={icon} size={28} />)}
      <View style={!isCrowded && styles.words}>
        <Text bold>{title}</Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
        {text ? <Text numberOfLines={onPress ? LINES_OF_A_PREVIEW : undefined}>{text}</Text> : null}
        {extra}
      </View>
      {onPress && !isCrowded && <Icon name={CHEVRONS[touch['aria-expanded']]} tone="muted" style={styles.chevron} />}
    </Face>
  );
  return (
    <ListRow testID={onPress ? undefined : testID}>
      {onPress ? (
        <Touch onPress={onPress} testID={testID} {...touch}>
          {face}
        </Touch>
      ) : (
        face
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ListRow>
  );
}

/** A record as its kind's description sums it up. `dated` is for a card with no day's heading above it. */
export function RecordCard({kind, record, parent, all, dated, ...card}) {
  const words = summaryOf(kind, {record, parent, all}, useWording(), {dated});
  return <Card icon={KINDS[kind].timeline?.icon} {...words} {...card} />;
}

const useStyles = makeStyles(({size, space}) => ({
  face: {
    minHeight: size.control,
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    justifyContent: 'center',
  },
  words: {flex: 1},
  chevron: {marginHorizontal: -space.m},
  actions: {gap: space.m, padding: space.m, paddingTop: 0},
}));
