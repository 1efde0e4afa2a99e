// The reads of plans and recorded doses. Each walks an index over its own period only.
import {addDays, OPEN_END} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {parseRows} from '../reading';
import {toldApart} from './namesakes';
import {withPlans} from './plans';

export const byName = (one, other) => one.name.localeCompare(other.name);

// From the last schedule that began before the day. Older stops still count, since they override what follows them.
const PLANS_SINCE = `
  SELECT own.data FROM json_each(?) AS medication CROSS JOIN record AS own INDEXED BY record_by_parent
  WHERE own.kind = 'medicationPlan' AND own.parent_id = medication.value AND own.day >= coalesce((
    SELECT day FROM record INDEXED BY record_by_parent
    WHERE kind = 'medicationPlan' AND parent_id = medication.value AND day < ? AND data ->> 'active'
    ORDER BY day DESC LIMIT 1
  ), '')
  UNION SELECT data FROM record INDEXED BY record_by_topic WHERE kind = 'medicationPlan' AND topic = 'stopping'`;

/** All medications by name, as `withPlans` gives them. With a day `since`, plans that were over by then are left out. */
export async function readMedications(journal, since = '') {
  const medications = await journal.list('medication');
  if (medications.length === 0) return [];
  const plans = parseRows(await journal.query(PLANS_SINCE, [JSON.stringify(medications.map(({id}) => id)), since]));
  const byMedication = grouped(plans, plan => plan.medicationId);
  return toldApart(medications.map(one => withPlans(one, byMedication.get(one.id) ?? []))).sort(byName);
}

/** One medication with all its plans, or null. */
export async function readMedication(journal, id) {
  const medication = await journal.get('medication', id);
  return medication && withPlans(medication, await journal.list('medicationPlan', {parentId: id}));
}

function selectDoses(journal, medicationId, condition, values) {
  const [index, own] = medicationId ? ['parent', 'AND parent_id = ?'] : ['day', ''];
  const sql = `SELECT data FROM record INDEXED BY record_by_${index} WHERE kind = 'doseEvent' ${own} AND ${condition}`;
  return journal.query(sql, medicationId ? [medicationId, ...values] : values).then(parseRows);
}

/** A clock change at midnight can push a dose into the next day, so that day's are among them. */
export const readRecorded = (journal, {from, to}, medicationId) =>
  selectDoses(journal, medicationId, 'day BETWEEN ? AND ?', [from, to ? addDays(to, 1) : OPEN_END]);

const NEWEST = 'ORDER BY day DESC, instant DESC LIMIT 1';

export const readRecordedBefore = async (journal, day, medicationId) =>
  (await selectDoses(journal, medicationId, `day < ? ${NEWEST}`, [day]))[0] ?? null;

export const readLastTaken = async (journal, medicationId, lastDay) =>
  (await selectDoses(journal, medicationId, `day <= ? AND data ->> 'status' = 'taken' ${NEWEST}`, [lastDay]))[0] ??
  null;
