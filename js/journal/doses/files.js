// A file may say more about medications and doses than the journal stores.
import {today} from '../../utilities/days';
import {grouped, idOf, indexedBy} from '../../utilities/lists';
import {instantOf, isInFuture} from '../../utilities/moments';
import {medicationPlan} from '../kinds/medicationPlan';
import {isPlanned} from './planned';
import {firstPlanOf, isInterrupted, scheduleAt, withPlans} from './plans';
import {scheduleOf, withoutSchedule} from './scheduleFields';
import {isActedOn} from './status';
import {readMedications} from './stored';

// Older even than a record that has no stamp, so that whatever another phone recorded wins.
const BEFORE_ALL = '1900-01-01T00:00:00+01:00';

export async function withScheduleFields(reader, records) {
  const medications = indexedBy(await readMedications(reader, today()), idOf);
  return records.map(record => {
    const medication = medications.get(record.id);
    const schedule = medication && scheduleAt(medication);
    return schedule ? {...record, ...scheduleOf(schedule), active: !isInterrupted(medication)} : record;
  });
}

/** A medication's schedule fields are never merged. They make its first plan if there is no other. */
export async function withImpliedPlans(reader, {medication: medications = [], medicationPlan: plans = []}, isRestore) {
  const implied = [];
  const planned = new Set(plans.map(plan => plan.medicationId));
  for (const medication of medications.filter(one => isRestore && one.scheduleType && !planned.has(one.id))) {
    if ((await reader.count('medicationPlan', {parentId: medication.id})) > 0) continue;
    const {createdAt, updatedAt} = medication;
    implied.push(medicationPlan.schema.parse({...firstPlanOf(medication), createdAt, updatedAt}));
  }
  return {medication: medications.map(withoutSchedule), medicationPlan: [...plans, ...implied]};
}

/** The doses to store: those that were recorded, and as missed the past ones that no plan yields. */
export function dosesToKeep(doses, medications, plans) {
  const plansOf = grouped(indexedBy(plans, idOf).values(), plan => plan.medicationId);
  const planned = medications.map(medication => withPlans(medication, plansOf.get(medication.id) ?? []));
  const byId = indexedBy(planned, idOf);
  return doses.flatMap(dose => {
    if (isActedOn(dose)) return [dose];
    const {stamps, ...values} = dose;
    const medication = byId.get(dose.medicationId);
    const follows = isInFuture(dose.scheduledAt) || (medication && isPlanned(medication, dose.slot));
    return follows ? [] : [{...values, status: 'missed', updatedAt: BEFORE_ALL}];
  });
}

export async function withoutOpenDoses(reader, records, isRestore) {
  const {doseEvent = [], medication = [], medicationPlan: plans = []} = records;
  if (!isRestore || doseEvent.every(isActedOn)) return {};
  const own = await readMedications(reader);
  // Of a plan's two versions the last counts, so they are put in the order in which the merge weighs them.
  const versions = [...plans, ...own.flatMap(one => one.plans)];
  versions.sort((one, other) => instantOf(one.updatedAt) - instantOf(other.updatedAt));
  return {doseEvent: dosesToKeep(doseEvent, [...own, ...medication], versions)};
}
