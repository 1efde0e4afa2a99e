// Doses whose time has come are stored, for the timeline and the export, also those of days when the app was closed.
import {addDays, earlierDay, laterDay, today} from '../../utilities/days';
import {indexedBy} from '../../utilities/lists';
import {dayOf, isInFuture, momentOf, offsetOf} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {matchDoses} from './matching';
import {missedFrom} from './status';

// For each medication, the day on which it was last filled in, and the version of it that was used.
const MARKS = 'doses.filled';

// Stamped with their own time, so that two phones write the same record.
function stamped(dose) {
  const changedAt =
    dose.status === 'missed' ? momentOf(missedFrom(dose), offsetOf(dose.scheduledAt)) : dose.scheduledAt;
  return {...dose, createdAt: dose.scheduledAt, updatedAt: changedAt};
}

/** With no `from`, it goes through the medication's whole life. */
async function fillMedication(writer, medication, from) {
  const listed = await writer.list('doseEvent', {parentId: medication.id, from});
  const stored = listed.filter(({slot}) => slot && (!from || dayOf(slot) >= from));
  const days = stored.map(dose => dayOf(dose.slot));
  const range = {
    from: from ?? days.reduce(earlierDay, dayOf(medication.createdAt)),
    to: days.reduce(laterDay, today()),
  };
  const doses = matchDoses(medication, stored, range).filter(
    dose => dose.origin !== 'schedule' || !isInFuture(dose.scheduledAt),
  );

  const [before, after] = [stored, doses].map(list => indexedBy(list, dose => dose.id));
  const differs = dose => ['status', 'doseText'].some(field => dose[field] !== before.get(dose.id)?.[field]);
  const outdated = stored.filter(dose => !after.has(dose.id));
  await writer.drop('doseEvent', outdated);
  const renewed = doses.filter(dose => dose.origin !== null && differs(dose));
  await writer.store(
    'doseEvent',
    renewed.map(dose => KINDS.doseEvent.schema.parse(dose.origin === 'schedule' ? stamped(dose) : dose)),
  );
}

/**
 * Stores the doses that have come due, and takes out those that nobody acted on and the schedule does not hold.
 * It goes back to where it last stopped, or to the day `since`. A second run writes nothing.
 */
export async function fillInDoses(writer, since = today()) {
  const marks = (await writer.getLocal(MARKS)) ?? {};
  const renewed = {};
  for (const medication of await writer.list('medication')) {
    const mark = marks[medication.id];
    // The day before is looked at again, since its last doses may have become missed.
    const from = mark?.updatedAt === medication.updatedAt ? addDays(earlierDay(mark.day, since), -1) : undefined;
    await fillMedication(writer, medication, from);
    renewed[medication.id] = {day: today(), updatedAt: medication.updatedAt};
  }
  if (JSON.stringify(renewed) !== JSON.stringify(marks)) await writer.setLocal(MARKS, renewed);
}

/** For an edit that reaches back to yesterday at the most: spares the next run from going through it again. */
export async function keepFilled(writer, {id, updatedAt}) {
  await writer.setLocal(MARKS, {...(await writer.getLocal(MARKS)), [id]: {day: today(), updatedAt}});
}
