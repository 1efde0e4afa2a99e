// In format 1 one editor held a saved medication and its schedule. What was typed of the schedule is now a plan's draft.
import {withoutSchedule} from '../doses/scheduleFields';
import {readMedications} from '../doses/stored';
import {draftKey} from '../drafts';
import {createWriter} from '../writing';

export async function upgradeMedicationDrafts(query) {
  const writer = createWriter(query);
  const keep = (key, values) => writer.setLocal(key, Object.keys(values).length > 0 ? {values} : null);
  for (const medication of await readMedications(writer)) {
    const key = draftKey('medication', medication.id);
    const {values} = (await writer.getLocal(key)) ?? {};
    if (!values) continue;
    const planKey = action => draftKey('medicationPlan', `${action}.${medication.id}`);
    const own = withoutSchedule(values);
    const {active, ...schedule} = Object.fromEntries(Object.entries(values).filter(([name]) => !(name in own)));
    await keep(key, own);
    if (active === false) await keep(planKey('stop'), {starts: 'now'});
    if (active) await keep(planKey('resume'), {...schedule, starts: null});
    else await keep(planKey(medication.plans.at(-1).isStop ? 'resume' : 'change'), schedule);
  }
}
