import {addDays, dayCount, daysBetween, laterDay} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {readDoses} from '../doses/history';
import {scheduleAt} from '../doses/plans';
import {daysApart} from '../doses/scheduleTypes';
import {dayOfDose, outcomeOf} from '../doses/status';
import {byName} from '../doses/stored';
import {nameInWords} from '../doses/wording';

export const OUTCOMES = ['taken', 'skipped', 'missed'];
const MOST_SINGLE_DAYS = 31;

/** `total` leaves out as-needed and extra doses, and those that can still be taken in time. */
function tally(doses) {
  const counts = {taken: 0, skipped: 0, missed: 0, due: 0, asNeeded: 0, extra: 0};
  for (const dose of doses) counts[outcomeOf(dose)]++;
  return {...counts, total: counts.taken + counts.skipped + counts.missed};
}

/** `{day, status}` of those doses of one medication that are days apart, and no longer due. */
function spacedAmong(doses) {
  const [{medication}] = doses;
  const spacedPlans = medication.plans.filter(plan => daysApart(plan) > 1);
  if (spacedPlans.length === 0) return [];
  return doses
    .filter(({slot, status}) => slot && status !== 'due' && spacedPlans.includes(scheduleAt(medication, slot)))
    .map(dose => ({day: dayOf((dose.status === 'taken' && dose.actedAt) || dose.slot), status: dose.status}));
}

/** The counts of each medication that has any, with its `spacedDoses`. */
const byMedication = doses =>
  [...grouped(doses, ({medication}) => medication.id).values()]
    .map(own => {
      const {id, name, mark, form} = own[0].medication;
      return {id, name, mark, form, spacedDoses: spacedAmong(own), ...tally(own)};
    })
    .filter(({total, asNeeded, extra}) => total + asNeeded + extra > 0)
    .sort(byName);

/** The counts of each day or, in a long range, of each seven days back from its end. Oldest first. */
function overTime(doses, range) {
  const length = dayCount(range) > MOST_SINGLE_DAYS ? 7 : 1;
  const periodsBack = dose => Math.floor(daysBetween(dayOfDose(dose), range.to) / length);
  return [...grouped(doses, periodsBack)]
    .map(([back, own]) => {
      const to = addDays(range.to, -back * length);
      return {from: laterDay(range.from, addDays(to, 1 - length)), to, ...tally(own)};
    })
    .filter(({total}) => total > 0);
}

export async function readAdherence(journal, range) {
  const doses = await readDoses(journal, range);
  return {range, medications: byMedication(doses), periods: overTime(doses, range)};
}

export function tallyInWords({total, taken, skipped, missed, asNeeded, extra}, {t}) {
  return joinFilled(
    [
      total > 0 && t('adherence.counts', {count: total, taken, skipped, missed}),
      asNeeded > 0 && t('adherence.asNeeded', {count: asNeeded}),
      extra > 0 && t('adherence.extra', {count: extra}),
    ],
    '; ',
  );
}

export const doseObservation = (counts, wording) =>
  `${nameInWords(counts, wording)}: ${tallyInWords(counts, wording)}.`;
