import {joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';
import {ownNameOfResult} from '../kinds/result';
import {lastDayOfCourse} from '../kinds/therapyCourse';
import {feverInWords} from './fever';

const MOST_SPELLS = 3;

/** What a doctor asks first, each `{label, value, text}`. A part that was not read says nothing. */
export function lastDates({symptoms, courses, results}, wording) {
  const {t, format} = wording;
  const fact = (code, found, inWords) => ({
    label: t(`report.last.${code}`),
    ...(found ? inWords(found) : {value: t('report.last.none')}),
  });
  const steroids = courses?.within.filter(({kind}) => kind === 'corticosteroid').length;
  return [
    courses &&
      fact('steroids', courses.lastSteroids, course => ({
        value: format.days({from: course.startDate, to: lastDayOfCourse(course)}),
        text: joinFilled([
          course.substance,
          withUnitsAttached(course.doseText),
          steroids > 1 && t('report.last.courses', {number: steroids}),
        ]),
      })),
    results && fact('mri', results.lastMri, mri => ({value: format.dayWithYear(mri.date), text: ownNameOfResult(mri)})),
    results && fact('labs', results.lastLab, ({date}) => ({value: format.dayWithYear(date)})),
    symptoms &&
      fact('fever', symptoms.fever.length > 0, () => ({value: feverInWords(symptoms.fever, MOST_SPELLS, wording)})),
  ].filter(Boolean);
}
