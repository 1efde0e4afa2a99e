import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useRef, useState} from 'react';
import {draftKey} from '../../journal/drafts';
import {withParents} from '../../journal/entries';
import {withUndo} from '../../journal/undo';
import {Board} from '../Board';
import {Button} from '../Button';
import {useFeedback} from '../feedback';
import {AttemptContext} from '../inputs/Labelled';
import {Row} from '../Row';
import {Screen} from '../Screen';
import {useJournal, useServices, useWording} from '../services';
import {makeStyles, useTheme} from '../theme/theme';
import {useRemove} from '../useRemove';
import {datingOf, DraftNotice} from './DraftNotice';
import {Fields, TestPrefixContext} from './Fields';
import {useDraft} from './useDraft';
import {useRecordForm} from './useRecordForm';

// In points, at normal text size.
const ROOM_FOR_TWO_BUTTONS = 240;

function LoadedEditor(props) {
  const {kind, title, fields, stored, parent, storageKey, savedDraft, summary, children, testID = kind} = props;
  const {save = (writer, record) => writer.save(kind, record), deletable = true, onSaved, onDelete, onDiscard} = props;
  const {addAnother, onAnother, footer = saveButton => saveButton, dating = datingOf(fields, props.defaults)} = props;
  const styles = useStyles();
  const {boardWidth, scale} = useTheme();
  const {t} = useWording();
  const {journal} = useServices();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const remove = useRemove();
  const [isResumed] = useState(savedDraft !== null);
  const wantsAnother = useRef(false);
  const {formik, submitValues, draft, begunOn} = useRecordForm({...props, onValid: commit});
  const finished = useDraft(storageKey, draft, onDiscard);

  async function commit(record, seen, values) {
    const {result: saved, undo} = await withUndo(journal, async writer => {
      await writer.setLocal(storageKey, null);
      writer.editFrom(kind, record.id, seen);
      return save(writer, record);
    });
    finished.current = true;
    feedback.say(t('common.saved'));
    if (wantsAnother.current) onAnother(addAnother.keep(values, saved));
    else await (onSaved ? onSaved(saved, undo) : navigation.goBack());
  }

  function submit(thenAnother, values) {
    wantsAnother.current = thenAnother;
    return submitValues(values);
  }

  async function removeAndClose() {
    if (!(await (onDelete ? onDelete(stored) : remove(kind, stored, parent)))) return;
    finished.current = true;
    navigation.goBack();
  }

  const offersAnother = addAnother && !stored && (addAnother.when?.(formik.values) ?? true);
  const isPair = offersAnother && addAnother.besideSave && boardWidth / scale >= ROOM_FOR_TWO_BUTTONS;
  const saveButton = (
    <Button
      label={t('common.save')}
      onPress={() => submit(false)}
      style={isPair && styles.half}
      testID={`${testID}.save`}
    />
  );
  const anotherButton = offersAnother && (
    <Button
      look="secondary"
      {...(isPair ? {compact: true, style: styles.half} : {icon: 'plus'})}
      label={addAnother.label}
      onPress={() => submit(true)}
      testID={`${testID}.saveAndAdd`}
    />
  );
  const pinned = (
    <>
      {summary}
      {footer(
        isPair ? (
          <Row>
            {anotherButton}
            {saveButton}
          </Row>
        ) : (
          saveButton
        ),
        values => submit(false, values),
      )}
    </>
  );
  return (
    <FormikProvider value={formik}>
      <TestPrefixContext value={testID}>
        <AttemptContext value={formik.isSubmitting ? 0 : formik.submitCount}>
          <Screen title={title} footer={pinned}>
            <DraftNotice isResumed={isResumed} begunOn={begunOn} dating={stored ? null : dating} />
            {children ?? (
              <Board>
                <Fields fields={fields} />
              </Board>
            )}
            {!isPair && anotherButton}
            {stored && deletable && (
              <Button
                look="danger"
                icon="delete-outline"
                label={t('common.delete')}
                onPress={removeAndClose}
                style={styles.farFromSave}
                testID={`${testID}.delete`}
              />
            )}
          </Screen>
        </AttemptContext>
      </TestPrefixContext>
    </FormikProvider>
  );
}

/** The screen that edits one record. README.md in `controls` lists its props. */
export function Editor({id, draftName, fields = [], defaults = {}, ...props}) {
  const {kind, title} = props;
  const storageKey = draftKey(kind, id ?? draftName);
  const [{turn, carriedOver}, setTurn] = useState({turn: 0});
  const key = `${storageKey} ${turn}`;
  // Not through the read's own journal, which would read it again at every keystroke.
  const {getLocal: readDraft} = useServices().journal;
  const loaded = useJournal(['editor', key], async journal => {
    const [stored, savedDraft] = await Promise.all([id ? journal.get(kind, id) : null, readDraft(storageKey)]);
    const [entry] = stored ? await withParents(journal, kind, [stored]) : [];
    return {stored, savedDraft, parent: entry?.parent, loadedFor: key};
  });
  if (loaded?.loadedFor !== key) return <Screen title={title} />;
  return (
    <LoadedEditor
      key={key}
      storageKey={storageKey}
      fields={fields}
      defaults={defaults}
      carriedOver={carriedOver}
      onAnother={kept => setTurn({turn: turn + 1, carriedOver: kept})}
      {...props}
      {...loaded}
    />
  );
}

const useStyles = makeStyles(({size, space}) => ({
  half: {flex: 1, minHeight: size.control},
  farFromSave: {alignSelf: 'flex-start', marginTop: space.l, marginBottom: size.control},
}));
