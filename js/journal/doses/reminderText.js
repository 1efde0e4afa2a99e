import {fold, joinFilled} from '../../utilities/text';
import {formInWords} from './wording';

/** The shortest start of a name with which none of the others begins. */
function shortestStart(name, otherNames) {
  const letters = [...name.normalize('NFC')];
  for (let length = 1; length < letters.length; length++) {
    const start = letters.slice(0, length).join('');
    if (!otherNames.some(other => fold(other).startsWith(fold(start)))) return `${start}…`;
  }
  return name;
}

/** A locked phone shows this to anyone, so without `fullNames` it says no more than tells the medications apart. */
export function reminderText(dose, {medications, fullNames}, wording) {
  const {id, name, form} = dose.medication;
  const otherNames = medications.filter(other => other.id !== id && other.active).map(other => other.name);
  const unlike = otherNames.filter(other => fold(other) !== fold(name));
  const hasNamesake = unlike.length < otherNames.length;
  return {
    title: wording.t('reminder.title', {time: wording.format.time(dose.scheduledAt)}),
    body: joinFilled([
      fullNames ? name : shortestStart(name, unlike),
      (fullNames || hasNamesake) && dose.doseText,
      formInWords(form, wording),
    ]),
  };
}
