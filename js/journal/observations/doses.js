import {addDays, dayCount, daysBetween, laterDay} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {byName} from '../doses/current';
import {readDoses} from '../doses/history';
import {dayOfDose} from '../doses/status';

export const OUTCOMES = ['taken', 'skipped', 'missed'];
const MOST_SINGLE_DAYS = 31;

/** `total` leaves out extra doses, and those that can still be taken in time. */
function tally(doses) {
  const counts = {taken: 0, skipped: 0, missed: 0, due: 0, extra: 0};
  for (const {scheduledAt, status} of doses) counts[scheduledAt ? status : 'extra']++;
  return {...counts, total: counts.taken + counts.skipped + counts.missed};
}

/** The counts of each medication that has any. */
const byMedication = doses =>
  [...grouped(doses, ({medication}) => medication.id).values()]
    .map(own => ({name: own[0].medication.name, ...tally(own)}))
    .filter(({total, extra}) => total + extra > 0)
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

export function tallyInWords({total, taken, skipped, missed, extra}, {t}) {
  return joinFilled(
    [
      total > 0 && t('adherence.counts', {count: total, taken, skipped, missed}),
      extra > 0 && t('adherence.extra', {count: extra}),
    ],
    '; ',
  );
}

export const doseObservation = (counts, wording) => `${counts.name}: ${tallyInWords(counts, wording)}.`;
