import {useRef} from 'react';
import {Board, useWording} from '../controls';
import {Editor, Fields, useFormValue} from '../controls/form';
import {attachmentFields, AttachmentsBoard, saveWithAttachment} from '../Document/attachments';
import {futureProblem} from '../journal/fields';
import {today} from '../utilities/days';
import {EarlierLabs} from './Partials/EarlierLabs';
import {detailFields, heldFields, leadingFields} from './resultFields';

// One line of a lab sheet. The keyboard's Enter key leads from each to the next.
const LAB_LINE = ['title', 'labValue', 'unit', 'referenceRange'];

function ResultBoard({isNew}) {
  const {t} = useWording();
  const kind = useFormValue('kind').value;
  const boxes = useRef({});

  function inLabLine(field) {
    if (kind !== 'lab' || !LAB_LINE.includes(field.name)) return field;
    const next = LAB_LINE[LAB_LINE.indexOf(field.name) + 1];
    const leadsOn = {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => boxes.current[next].focus(),
    };
    return {...field, ...(next && leadsOn), ref: box => void (boxes.current[field.name] = box)};
  }

  return (
    <Board>
      <Fields fields={leadingFields(t)} />
      {isNew && kind === 'lab' && <EarlierLabs onChosen={() => boxes.current.labValue.focus()} />}
      <Fields fields={detailFields(t, kind).map(inLabLine)} />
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
