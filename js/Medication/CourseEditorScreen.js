import {THERAPY_KINDS, THERAPY_ROUTES} from '../codes/therapies';
import {Board, codeOptions, useWording} from '../controls';
import {Editor, Fields} from '../controls/form';
import {today} from '../utilities/days';
import {CourseLength, pickedLength} from './Partials/CourseLength';
import {doseTextField} from './Partials/doseTextField';
import {listedOrOwn} from './Partials/listedOrOwn';

function toRecord(values, typed) {
  const {durationDays = typed.durationDays, problem} = pickedLength(values);
  return {record: {...typed, durationDays}, problems: {lastDay: problem}};
}

export function CourseEditorScreen({route}) {
  const {t} = useWording();
  const what = [
    {name: 'kind', type: 'choice', label: t('course.kind'), options: codeOptions('therapyKind', THERAPY_KINDS, t)},
    {name: 'substance', label: t('course.substance'), autoCorrect: false},
    doseTextField(t),
    {name: 'route', type: listedOrOwn('therapyRoute', THERAPY_ROUTES, t), label: t('course.route')},
    {name: 'startDate', type: 'day', label: t('medication.startDate')},
  ];
  const notes = {name: 'notes', type: 'longText', label: t('common.optionalNote')};
  return (
    <Editor
      kind="therapyCourse"
      id={route.params?.id}
      title={t('codes.kind.therapyCourse')}
      defaults={{startDate: today()}}
      fields={[...what, {name: 'durationDays', type: 'wholeNumber'}, notes]}
      toValues={() => ({lastDay: ''})}
      toRecord={toRecord}
      testID="course">
      <Board>
        <Fields fields={what} />
        <CourseLength />
        <Fields fields={[notes]} />
      </Board>
    </Editor>
  );
}
