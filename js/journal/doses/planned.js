// The doses that a medication's plans yield, whatever was recorded.
import {addDays, OPEN_END} from '../../utilities/days';
import {dayOf} from '../../utilities/moments';
import {doseTextAt, fallsOn} from './scheduleTypes';
import {earliest, latest, slotAt} from './slots';

/** `{slot, doseText}` of each dose on the days `from` to `to`. With no `to` they may never end. */
export function* plannedDoses({holding, endDate}, {from, to, newestFirst}) {
  const ordered = list => (newestFirst ? [...list].reverse() : list);
  const spans = holding.map((plan, index) => ({plan, until: holding[index + 1]?.from ?? OPEN_END}));
  for (const {plan, until} of ordered(spans)) {
    if (!plan.active || plan.times.length === 0) continue;
    const countBegins = plan.firstDose && earliest([plan.firstDose, ...Object.values(plan.movedDays)]);
    const [first, last] = [latest([from, dayOf(plan.from), countBegins]), earliest([to, dayOf(until), endDate])];
    for (let day = newestFirst ? last : first; day >= first && day <= last; day = addDays(day, newestFirst ? -1 : 1)) {
      if (!fallsOn(plan, day)) continue;
      for (const time of ordered(plan.times)) {
        const slot = slotAt(day, time);
        if (slot >= plan.from && slot < until) yield {slot, doseText: doseTextAt(plan, time)};
      }
    }
  }
}

/** The first that `plannedDoses` gives, if any. */
export const firstPlannedSlot = (medication, days) => plannedDoses(medication, days).next().value?.slot;

export const isPlanned = (medication, slot) =>
  [...plannedDoses(medication, {from: dayOf(slot), to: dayOf(slot)})].some(dose => dose.slot === slot);
