import {openTab, useWording} from '../controls';
import {Editor} from '../controls/form';
import {futureProblem} from '../journal/fields';
import {now} from '../utilities/moments';

export function NoteEditorScreen({route, navigation}) {
  const {id, medicationId} = route.params ?? {};
  const {t} = useWording();
  return (
    <Editor
      kind="note"
      id={id}
      draftName={medicationId}
      title={t('codes.kind.note')}
      defaults={{at: now(), medicationId}}
      fields={[
        {name: 'text', type: 'longText', label: t('note.text')},
        {name: 'at', type: 'moment', label: t('note.at')},
      ]}
      check={({at}) => ({at: futureProblem(at)})}
      onSaved={() => (medicationId ? navigation.goBack() : openTab(navigation, 'Timeline'))}
    />
  );
}
