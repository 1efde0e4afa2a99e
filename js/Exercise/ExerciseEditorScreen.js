import {canBeDaily, EXERCISE_CATEGORIES} from '../codes/exerciseCategories';
import {codeOptions, useWording} from '../controls';
import {Editor} from '../controls/form';
import {PictureInput} from '../Document/PictureInput';

export function ExerciseEditorScreen({route}) {
  const {t} = useWording();
  const id = route.params?.id;
  return (
    <Editor
      kind="exercise"
      id={id}
      title={t(id ? 'exercise.edit' : 'exercise.add')}
      fields={[
        {name: 'name', label: t('exercise.name')},
        {
          name: 'category',
          type: 'choice',
          label: t('exercise.category'),
          options: codeOptions('exerciseCategory', EXERCISE_CATEGORIES, t),
          columns: 1,
        },
        {
          name: 'isDaily',
          type: 'toggle',
          label: t('exercise.isDaily'),
          hint: t('exercise.isDailyHint'),
          when: ({category}) => canBeDaily(category),
        },
        {name: 'machine', label: t('exercise.usualMachine')},
        {name: 'instructions', type: 'longText', label: t('exercise.instructions')},
        {name: 'photoPath', type: PictureInput, label: t('exercise.photo')},
      ]}
    />
  );
}
