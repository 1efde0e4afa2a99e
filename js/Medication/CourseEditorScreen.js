import {THERAPY_KINDS, THERAPY_ROUTES} from '../codes/therapies';
import {codeOptions, useWording} from '../controls';
import {Editor} from '../controls/form';
import {today} from '../utilities/days';
import {doseTextField} from './Partials/doseTextField';
import {listedOrOwn} from './Partials/listedOrOwn';

export function CourseEditorScreen({route}) {
  const {t} = useWording();
  return (
    <Editor
      kind="therapyCourse"
      id={route.params?.id}
      title={t('codes.kind.therapyCourse')}
      defaults={{startDate: today()}}
      fields={[
        {name: 'kind', type: 'choice', label: t('course.kind'), options: codeOptions('therapyKind', THERAPY_KINDS, t)},
        {name: 'substance', label: t('course.substance'), autoCorrect: false},
        doseTextField(t),
        {name: 'route', type: listedOrOwn('therapyRoute', THERAPY_ROUTES, t), label: t('course.route')},
        {name: 'startDate', type: 'day', label: t('medication.startDate')},
        {name: 'durationDays', type: 'wholeNumber', label: t('course.durationDays'), hint: t('course.durationHint')},
        {name: 'notes', type: 'longText', label: t('common.optionalNote')},
      ]}
      testID="course"
    />
  );
}
