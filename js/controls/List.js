import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {makeStyles} from './theme/theme';

const InListContext = createContext(false);

/** Makes rows with hairlines of all `Card`s in it, as for a long list that has no card around it. */
export const ListRows = ({children}) => <InListContext value>{children}</InListContext>;

/** One card of rows with hairlines between them. Its rows are `Card`s and `ListRow`s, at any depth. */
export function List({children, style, ...rest}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]} {...rest}>
      <View style={styles.firstLineHidden}>
        <ListRows>{children}</ListRows>
      </View>
    </View>
  );
}

/** A row of the `List` that it is in, or else a card by itself. */
export function ListRow({style, ...rest}) {
  const styles = useStyles();
  return <View style={[useContext(InListContext) ? styles.row : styles.card, style]} {...rest} />;
}

const useStyles = makeStyles(({colors, radius}) => ({
  card: {borderRadius: radius.card, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.tile},
  clipped: {overflow: 'hidden'},
  firstLineHidden: {marginTop: -1},
  row: {borderTopWidth: 1, borderColor: colors.rule},
}));
