import {openTab, useWording} from '../controls';
import {Editor} from '../controls/form';
import {futureProblem} from '../journal/fields';
import {now} from '../utilities/moments';

export function NoteEditorScreen({route, navigation}) {
  const {t} = useWording();
  return (
    <Editor
      kind="note"
      id={route.params?.id}
      title={t('codes.kind.note')}
      defaults={{at: now()}}
      fields={[
        {name: 'text', type: 'longText', label: t('note.text')},
        {name: 'at', type: 'moment', label: t('note.at')},
      ]}
      check={({at}) => ({at: futureProblem(at)})}
      onSaved={() => openTab(navigation, 'Timeline')}
    />
  );
}
