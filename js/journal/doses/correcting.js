// Correcting a plan also corrects those of its recorded doses whose text is still the plan's.
import {clockOf, dayOf} from '../../utilities/moments';
import {scheduleAt} from './plans';
import {doseTextAt, isAsNeeded} from './scheduleTypes';
import {minutesApart, slotAt, slotOf} from './slots';
import {readMedication, readRecorded} from './stored';

/** The recorded doses that may be this plan's. Those from before the first plan are the first's. */
export function readRecordedUnder(journal, medication, plan) {
  const next = medication.holding.find(other => other.active && other.from > plan.from);
  const from = plan.id === medication.holding[0].id ? '' : dayOf(plan.from);
  return readRecorded(journal, {from, to: next && dayOf(next.from)}, medication.id);
}

/** If its time was corrected too, a dose goes with the nearest. */
function textFor(plan, slot) {
  const distance = time => minutesApart(slotAt(dayOf(slot), time), slot);
  const time = plan.times.includes(clockOf(slot))
    ? clockOf(slot)
    : [...plan.times].sort((one, other) => distance(one) - distance(other))[0];
  return doseTextAt(plan, time);
}

/** `{id, doseText}` for each recorded dose that gets a new text. */
export const correctedDoses = (recorded, before, after, planId) =>
  recorded.flatMap(dose => {
    const slot = dose.slot ?? slotOf(dose.actedAt);
    const plans = [before, after].map(medication => scheduleAt(medication, slot));
    if (plans.some(plan => plan?.id !== planId) || !(dose.slot || isAsNeeded(plans[0]))) return [];
    const [was, doseText] = plans.map(plan => textFor(plan, slot));
    return dose.doseText === was && doseText !== was ? {id: dose.id, doseText} : [];
  });

/** The start date that a corrected plan brings with it, since nothing is taken before the start. Else null. */
export function earlierStart({startDate, plans}, {id, active, from}) {
  const isBroughtForward = active && from < plans.find(plan => plan.id === id).from;
  return isBroughtForward && dayOf(from) < startDate ? dayOf(from) : null;
}

export async function correctPlan(writer, values) {
  const before = await readMedication(writer, values.medicationId);
  const saved = await writer.save('medicationPlan', values);
  const recorded = await readRecordedUnder(
    writer,
    before,
    before.plans.find(({id}) => id === saved.id),
  );
  const startDate = earlierStart(before, saved);
  if (startDate) await writer.save('medication', {id: before.id, startDate});
  const after = await readMedication(writer, saved.medicationId);
  for (const dose of correctedDoses(recorded, before, after, saved.id)) await writer.save('doseEvent', dose);
  return saved;
}
