import {useFormikContext} from 'formik';
import {DayInput, Labelled, TextBox, useWording} from '../../controls';
import {useFormValue} from '../../controls/form';
import {day} from '../../journal/fields';
import {lastDayOfCourse} from '../../journal/kinds/therapyCourse';
import {problem} from '../../journal/problems';
import {dayCount} from '../../utilities/days';

const isDay = typed => day.safeParse(typed).success;

/** `{durationDays}` or `{problem}` for a last day that was picked. It stays when the start is changed afterwards. */
export function pickedLength({startDate, lastDay}) {
  if (!lastDay || !isDay(startDate)) return {};
  if (!isDay(lastDay)) return {problem: problem('problem.day')};
  if (lastDay < startDate) return {problem: problem('medication.endBeforeStart')};
  return {durationDays: dayCount({from: startDate, to: lastDay})};
}

function countedLastDay({startDate, durationDays}) {
  const isCount = /^[1-9]\d{0,4}$/.test(durationDays.trim());
  return isCount && isDay(startDate) ? lastDayOfCourse({startDate, durationDays: Number(durationDays)}) : '';
}

/** A course's duration and its last day. Giving one fills in the other. */
export function CourseLength() {
  const {t} = useWording();
  const {values, setValues} = useFormikContext();
  const [duration, lastDay] = [useFormValue('durationDays'), useFormValue('lastDay')];
  const give = typed => void setValues({...values, durationDays: '', lastDay: '', ...typed});
  return (
    <>
      <Labelled
        label={t('course.durationDays')}
        hint={t('course.durationHint')}
        problem={duration.problem}
        testID="course.durationDays">
        <TextBox
          label={t('course.durationDays')}
          inputMode="numeric"
          value={String(pickedLength(values).durationDays ?? duration.value)}
          onChange={durationDays => give({durationDays})}
          invalid={Boolean(duration.problem)}
          testID="course.durationDays"
        />
      </Labelled>
      <Labelled label={t('course.lastDay')} problem={lastDay.problem} testID="course.lastDay">
        <DayInput
          label={t('course.lastDay')}
          clearable
          value={lastDay.value || countedLastDay(values)}
          onChange={picked => give({lastDay: picked})}
          invalid={Boolean(lastDay.problem)}
          testID="course.lastDay"
        />
      </Labelled>
    </>
  );
}
