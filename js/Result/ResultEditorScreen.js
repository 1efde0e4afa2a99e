import {Board, useWording} from '../controls';
import {Editor, Fields, useFormValue} from '../controls/form';
import {attachmentFields, AttachmentsBoard, saveWithAttachment} from '../Document/attachments';
import {futureProblem} from '../journal/fields';
import {today} from '../utilities/days';
import {defaultTitle, heldFields, resultFields} from './resultFields';

function ResultBoard() {
  const {t} = useWording();
  return (
    <Board>
      <Fields fields={resultFields(t, useFormValue('kind').value)} />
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
      fields={[...resultFields(t), ...attachmentFields(t)]}
      // A title that nobody typed stays empty here, and so follows a corrected vaccine or kind.
      toValues={stored => ({
        held: heldFields(stored),
        ...(stored && stored.title === defaultTitle(stored, t) && {title: ''}),
      })}
      toRecord={(values, read) => ({record: {...read, title: read.title.trim() || defaultTitle(read, t)}})}
      check={({date}) => ({date: futureProblem(date)})}
      save={(writer, result) => saveWithAttachment(writer, 'result', result, result.title)}>
      <ResultBoard />
      <AttachmentsBoard id={id} />
    </Editor>
  );
}
