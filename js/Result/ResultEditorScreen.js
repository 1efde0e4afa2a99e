import {useRef} from 'react';
import {Board, useWording} from '../controls';
import {Editor, Fields, useFormValue} from '../controls/form';
import {attachmentFields, AttachmentsBoard, saveWithAttachment} from '../Document/attachments';
import {futureProblem} from '../journal/fields';
import {today} from '../utilities/days';
import {EarlierLabs} from './Partials/EarlierLabs';
import {detailFields, heldFields, leadingFields} from './resultFields';

function ResultBoard({isNew}) {
  const {t} = useWording();
  const kind = useFormValue('kind').value;
  const valueBox = useRef(null);
  return (
    <Board>
      <Fields fields={leadingFields(t)} />
      {isNew && kind === 'lab' && <EarlierLabs onChosen={() => valueBox.current.focus()} />}
      <Fields fields={detailFields(t, kind, valueBox)} />
    </Board>
  );
}

export function ResultEditorScreen({route}) {
  const {t} = useWording();
  const id = route.params?.id;
  return (
    <Editor
      kind="result"
      id={id}
      title={t('codes.kind.result')}
      defaults={{date: today()}}
      fields={[...leadingFields(t), ...detailFields(t), ...attachmentFields(t)]}
      toValues={stored => ({held: heldFields(stored)})}
      check={({date}) => ({date: futureProblem(date)})}
      save={(writer, result) => saveWithAttachment(writer, 'result', result)}
      addAnother={{
        label: t('result.saveAndAdd'),
        besideSave: true,
        when: ({kind}) => kind === 'lab',
        keep: ({kind, date}) => ({kind, date}),
      }}>
      <ResultBoard isNew={!id} />
      <AttachmentsBoard id={id} />
    </Editor>
  );
}
