// What a change would do, from the medication as it is and as it would be.
import {today} from '../../utilities/days';
import {DAY_MINUTES, dayOf} from '../../utilities/moments';
import {readDosesAround, readDosesOf} from './history';
import {scheduleAt} from './plans';
import {continued} from './scheduleFields';
import {daysApart} from './scheduleTypes';
import {earliest, latest, minutesApart, presentSlot, slotAt} from './slots';

const DOSES_AHEAD = 3;

const pairsIn = items => items.slice(1).map((item, index) => [items[index], item]);
const lackedBy = (items, others) => items.filter(item => !others.has(item));

/** The fewest minutes that a plan has between two doses. */
function closestIn(plan) {
  if (!plan?.times.length) return Infinity;
  const slots = plan.times.map(time => slotAt(today(), time));
  const overnight = daysApart(plan) * DAY_MINUTES - minutesApart(slots[0], slots.at(-1));
  return Math.min(overnight, ...pairsIn(slots).map(pair => minutesApart(...pair)));
}

const slotsIn = ({last, next}) => [last, ...next].filter(Boolean).map(({slot}) => slot);

function newlyClose(medication, before, after) {
  const known = pairsIn(slotsIn(before)).map(String);
  const isClose = pair => pair.every(slot => minutesApart(...pair) < closestIn(scheduleAt(medication, slot)));
  return pairsIn(slotsIn(after)).find(pair => isClose(pair) && !known.includes(String(pair))) ?? null;
}

/** The first day on which the two may have other doses. Texts do not count. */
function firstDayApart(before, after) {
  const timingOf = plan => `${plan.from} ${JSON.stringify({...continued(plan), doseText: '', doseTextAt: {}})}`;
  const [one, other] = [before, after].map(({holding}) => holding.map(timingOf));
  const plans = [...lackedBy(one, new Set(other)), ...lackedBy(other, new Set(one))];
  return earliest([...plans.map(dayOf), ...(before.endDate === after.endDate ? [] : [before.endDate, after.endDate])]);
}

async function readPastChanges(journal, before, after) {
  const [from, present] = [firstDayApart(before, after), presentSlot()];
  async function pastSlotsOf(medication) {
    const doses = from ? await readDosesOf(journal, [medication], {from, to: today()}) : [];
    return doses.map(({slot}) => slot).filter(slot => slot && slot < present);
  }
  const [were, willBe] = await Promise.all([before, after].map(pastSlotsOf));
  return {appearing: lackedBy(willBe, new Set(were)).length, going: lackedBy(were, new Set(willBe)).length};
}

/**
 * The `last` dose and the `next` three, seen from now or from a later `from`. `close` are the slots of two that fall
 * closer together than either plan has them. `appearing` and `going` count past doses.
 */
export async function readPreview(journal, {before, after, from}) {
  const around = medication => readDosesAround(journal, medication, latest([presentSlot(), from]), DOSES_AHEAD);
  const [were, willBe, past] = await Promise.all([
    around(before),
    around(after),
    readPastChanges(journal, before, after),
  ]);
  return {...willBe, ...past, close: newlyClose(after, were, willBe)};
}
