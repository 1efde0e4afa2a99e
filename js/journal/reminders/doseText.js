import {dayOf} from '../../utilities/moments';
import {fold, joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';
import {formInWords} from '../doses/wording';

/** A name's first letters: never all of them, and never the two that name the illness. */
function startOf(name, length) {
  const letters = [...name.normalize('NFC')];
  const most = /^ms/i.test(name) ? 1 : Math.max(1, letters.length - 1);
  return letters.slice(0, Math.min(length, most)).join('').trim();
}

/** The fewest letters, three at the most, that tell it from the others, and whether one of them still reads alike. */
function discreetName({id, name, form}, medications) {
  const sharing = length =>
    medications.filter(other => other.id !== id && fold(startOf(other.name, length)) === fold(startOf(name, length)));
  const length = [1, 2].find(count => sharing(count).length === 0) ?? 3;
  return {name: `${startOf(name, length)}…`, needsText: sharing(length).some(other => other.form === form)};
}

/**
 * Gives a function from a dose to its `{title, body}`. A locked phone shows those to anyone, so without `fullNames` they
 * say no more than tells the `medications` apart.
 */
export function doseWording(medications, fullNames, wording) {
  const {t, format} = wording;
  const names = new Map();
  // The form and the dose text may be the user's own words.
  const mayShow = words => fullNames || !/\bms\b/i.test(words);
  return ({medication, slot, scheduledAt, doseText}) => {
    if (!names.has(medication)) {
      names.set(
        medication,
        fullNames ? {name: medication.name, needsText: true} : discreetName(medication, medications),
      );
    }
    const {name, needsText} = names.get(medication);
    const day = `${format.weekday(dayOf(slot))} ${format.day(dayOf(slot))}`;
    return {
      title: t('reminder.title', {time: format.time(scheduledAt), day}),
      body: withUnitsAttached(
        joinFilled([name, needsText && doseText, formInWords(medication.form, wording)].filter(mayShow)),
      ),
    };
  };
}
