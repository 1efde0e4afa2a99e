import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useState} from 'react';
import {draftKey} from '../../journal/drafts';
import {withParents} from '../../journal/entries';
import {Banner} from '../Banner';
import {Board} from '../Board';
import {Button} from '../Button';
import {useFeedback} from '../feedback';
import {AttemptContext} from '../inputs/Labelled';
import {Screen} from '../Screen';
import {useJournal, useServices, useWording} from '../services';
import {makeStyles} from '../theme/theme';
import {useRemove} from '../useRemove';
import {Fields, TestPrefixContext} from './Fields';
import {useDraft} from './useDraft';
import {useRecordForm} from './useRecordForm';

function LoadedEditor(props) {
  const {kind, title, fields, stored, parent, storageKey, savedDraft, summary, children, testID = kind} = props;
  const {save = (writer, record) => writer.save(kind, record), deletable = true, onSaved, onDelete, onDiscard} = props;
  const styles = useStyles();
  const {t} = useWording();
  const {journal} = useServices();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const remove = useRemove();
  const [isResumed] = useState(savedDraft !== null);
  const {formik, draft} = useRecordForm({...props, onValid: commit});
  const finished = useDraft(storageKey, draft, onDiscard);

  async function commit(record) {
    const saved = await journal.transaction(async writer => {
      await writer.setLocal(storageKey, null);
      return save(writer, record);
    });
    finished.current = true;
    feedback.say(t('common.saved'));
    await (onSaved ? onSaved(saved) : navigation.goBack());
  }

  async function removeAndClose() {
    if (!(await (onDelete ? onDelete(stored) : remove(kind, stored, parent)))) return;
    finished.current = true;
    navigation.goBack();
  }

  const footer = (
    <>
      {summary}
      <Button label={t('common.save')} onPress={formik.submitForm} testID={`${testID}.save`} />
    </>
  );
  return (
    <FormikProvider value={formik}>
      <TestPrefixContext value={testID}>
        <AttemptContext value={formik.isSubmitting ? 0 : formik.submitCount}>
          <Screen title={title} footer={footer}>
            {isResumed && <Banner text={t('editor.resumed')} />}
            {children ?? (
              <Board>
                <Fields fields={fields} />
              </Board>
            )}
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
  const loaded = useJournal(['editor', storageKey], async journal => {
    const [stored, savedDraft] = await Promise.all([id ? journal.get(kind, id) : null, journal.getLocal(storageKey)]);
    const [entry] = stored ? await withParents(journal, kind, [stored]) : [];
    return {stored, savedDraft, parent: entry?.parent, storageKey};
  });
  if (loaded?.storageKey !== storageKey) return <Screen title={title} />;
  return <LoadedEditor key={storageKey} fields={fields} defaults={defaults} {...props} {...loaded} />;
}

const useStyles = makeStyles(({size, space}) => ({
  farFromSave: {alignSelf: 'flex-start', marginTop: space.l, marginBottom: size.control},
}));
