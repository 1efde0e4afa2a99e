import {screen} from '@testing-library/react-native';
import {readSchedule} from '../../journal/doses/history';
import {firstPlanOf, planAt, scheduleAt} from '../../journal/doses/plans';
import {changeOf} from '../../journal/doses/proposals';
import {recordDose} from '../../journal/doses/recording';
import {addPlan, pauseOf, stopOf} from '../../journal/doses/saving';
import {scheduleOf} from '../../journal/doses/scheduleFields';
import {readMedication} from '../../journal/doses/stored';
import {readContents} from '../../journal/exchange/contents';
import {mergeInto} from '../../journal/merging/merge';
import {openApp, press, setNow, startServices, textsOf} from '../support';

export const DAILY = {
  name: 'Tecfidera',
  doseText: '240 mg',
  form: 'capsule',
  scheduleType: 'daily',
  times: ['08:00'],
  startDate: '2027-01-01',
  remindersOn: true,
};

/** Saves a medication, and the schedule fields among `values` as its first plan. */
export const addMedication = (journal, values) =>
  journal.transaction(async writer => {
    const medication = await writer.save('medication', values);
    await writer.save('medicationPlan', firstPlanOf({...values, ...medication}));
    return medication;
  });

/** A time without an offset is on the phone's clock. */
export async function enterMedication(services, at, values) {
  setNow(at);
  const medication = await addMedication(services.journal, {...DAILY, ...values});
  await services.reminders.refresh();
  return medication;
}

/** A phone with no screen, on which one medication is entered at `at`. */
export async function phoneWith(at, values) {
  const services = await startServices();
  return phoneOf(services, (await enterMedication(services, at, values)).id);
}

export function phoneOf(services, id) {
  const {journal, reminders} = services;
  async function add(at, planFor) {
    setNow(at);
    const plan = await journal.transaction(async writer => addPlan(writer, planFor(await readMedication(writer, id))));
    await reminders.refresh();
    return plan;
  }
  return {
    ...services,
    id,
    scheduler: services.device.reminderScheduler,
    async open(at) {
      setNow(at);
      await services.opened.emit({isReturn: true});
    },
    /** Also resumes. */
    change: (at, {from = at, firstDose, ...changes} = {}) =>
      add(at, medication => ({
        ...changeOf(medication, {...scheduleOf(scheduleAt(medication)), ...changes}, from, firstDose),
        resumes: planAt(medication, from)?.isStop,
      })),
    pause: (at, from = at) => add(at, medication => pauseOf(medication, from)),
    stop: (at, from = at) => add(at, medication => stopOf(medication, from)),
    async record(slot, status, at = slot) {
      setNow(at);
      await recordDose(journal, {medicationId: id, slot}, status);
      await reminders.refresh();
    },
    doses: (from, to = from) => readSchedule(journal, {from, to}, [id]),
    /** The slots of the pending reminders, and the id of each that is no dose's. */
    pending: async () => (await services.device.reminderScheduler.pending()).map(one => one.slot ?? one.id),
  };
}

export const briefly = doses => doses.map(({slot, status}) => `${slot} ${status}`);
export const inUtc = doses => doses.map(({scheduledAt}) => new Date(scheduledAt).toISOString().replace(':00.000', ''));

const send = async (from, to) => mergeInto(to.journal, await readContents(from.journal), {as: 'sync'});

export async function secondPhone(first) {
  const second = phoneOf(await startServices(), first.id);
  await send(first, second);
  await second.reminders.refresh();
  return second;
}

export async function syncPhones(one, other) {
  await send(one, other);
  await send(other, one);
  await send(one, other);
  await Promise.all([one.reminders.refresh(), other.reminders.refresh()]);
}

/** The app at `at`, with medications that were entered at `enteredAt`. Gives the phone of the first. */
export async function openAt(at, enteredAt, ...medications) {
  const ids = [];
  const services = await openApp({
    async seed(before) {
      for (const values of medications.length > 0 ? medications : [{}]) {
        ids.push((await enterMedication(before, enteredAt, values)).id);
      }
      setNow(at);
    },
  });
  return phoneOf(services, ids[0]);
}

export const openMedication = (...then) => press('tab.medications', 'medication.row', ...then);

/** The row with this test id whose text begins with `start`. */
export const rowOf = (start, testID = 'medication.row') =>
  screen.getAllByTestId(testID)[textsOf(testID).findIndex(text => text.startsWith(start))];
