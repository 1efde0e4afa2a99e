import {AddToCalendarButton} from '../Calendar/AddToCalendarButton';
import {Board, useWording} from '../controls';
import {Editor, FIELD_TYPES, Fields} from '../controls/form';
import {checkedText} from '../controls/form/checkedText';
import {doctorFields} from '../Doctor/doctorFields';
import {attachmentFields, AttachmentsBoard, saveWithAttachment} from '../Document/attachments';
import {KINDS} from '../journal/kinds';
import {DoctorInput, NEW_DOCTOR} from './Partials/DoctorInput';
import {QuestionsInput} from './Partials/QuestionsInput';

const questionList = {
  Input: QuestionsInput,
  toTyped: questions => questions ?? [],
  fromTyped: typed => ({value: typed.filter(({text}) => text.trim()).map((question, order) => ({...question, order}))}),
};

const newDoctorFields = t =>
  doctorFields(t).map(field => ({
    ...field,
    type: checkedText(KINDS.doctor.schema.shape[field.name]),
    when: ({doctorId}) => doctorId === NEW_DOCTOR,
  }));

const boardsOf = t => ({
  visit: [
    {name: 'startsAt', type: 'moment', label: t('appointment.startsAt')},
    {name: 'doctorId', type: {...FIELD_TYPES.choice, Input: DoctorInput}, label: t('codes.kind.doctor')},
    ...newDoctorFields(t),
    {name: 'type', label: t('appointment.type'), hint: t('appointment.typeHint')},
    {name: 'location', label: t('appointment.location')},
  ],
  questions: [{name: 'questions', type: questionList}],
  outcome: [{name: 'outcome', type: 'longText', label: t('appointment.outcome')}],
});

function toRecord(values, {name, specialty, practice, phone, ...appointment}) {
  const isNew = appointment.doctorId === NEW_DOCTOR;
  return {
    record: isNew ? {...appointment, doctorId: null, newDoctor: {name, specialty, practice, phone}} : appointment,
  };
}

export function AppointmentEditorScreen({route}) {
  const {t} = useWording();
  const id = route.params?.id;
  const boards = boardsOf(t);

  async function save(writer, {newDoctor, ...appointment}) {
    // A draft can outlive the doctor whom it names.
    const doctor = await (newDoctor ? writer.save('doctor', newDoctor) : writer.get('doctor', appointment.doctorId));
    return saveWithAttachment(writer, 'appointment', {...appointment, doctorId: doctor?.id ?? null});
  }

  return (
    <Editor
      kind="appointment"
      id={id}
      title={t('codes.kind.appointment')}
      fields={[...Object.values(boards).flat(), ...attachmentFields(t)]}
      toRecord={toRecord}
      save={save}>
      <Board>
        <Fields fields={boards.visit} />
        {id && <AddToCalendarButton id={id} />}
      </Board>
      <Board title={t('appointment.questions')}>
        <Fields fields={boards.questions} />
      </Board>
      <Board title={t('appointment.afterwards')}>
        <Fields fields={boards.outcome} />
      </Board>
      <AttachmentsBoard id={id} />
    </Editor>
  );
}
