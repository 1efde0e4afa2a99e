import {useNavigation} from '@react-navigation/native';
import {Board} from './Board';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {useWording} from './services';
import {useRecordCards} from './useRecordList';

/**
 * A kind's records, with a pinned button that opens its `editor` on a new one.
 * Its words are `<kind>.add`, `<kind>.empty` and `<kind>.emptyHint`.
 */
export function ListScreen({kind, title, icon, editor, isEmpty, children}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const add = (
    <Button icon="plus" label={t(`${kind}.add`)} onPress={() => navigation.navigate(editor)} testID={`${kind}.add`} />
  );
  return (
    <Screen title={title} footer={add}>
      {isEmpty ? <EmptyState icon={icon} title={t(`${kind}.empty`)} text={t(`${kind}.emptyHint`)} /> : children}
    </Screen>
  );
}

/** The plainest list: all of a kind's records, newest first. */
export function NewestFirstScreen({kind, editor, ...screen}) {
  const navigation = useNavigation();
  const {count, cards} = useRecordCards(kind, {newestFirst: true}, ({id}) => navigation.navigate(editor, {id}));
  return (
    <ListScreen kind={kind} editor={editor} isEmpty={count === 0} {...screen}>
      {count > 0 && <Board>{cards}</Board>}
    </ListScreen>
  );
}
