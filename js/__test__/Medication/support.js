import {saveMedication} from '../../journal/doses/editing';
import {readSchedule} from '../../journal/doses/history';
import {recordDose} from '../../journal/doses/recording';
import {readContents} from '../../journal/exchange/contents';
import {mergeInto} from '../../journal/merging/merge';
import {setNow, startServices} from '../support';

export const DAILY = {
  name: 'Tecfidera',
  doseText: '240 mg',
  form: 'capsule',
  scheduleType: 'daily',
  times: ['08:00'],
  startDate: '2027-01-01',
  remindersOn: true,
};

/** A time without an offset is on the phone's clock. */
export async function enterMedication(services, at, values) {
  setNow(at);
  const medication = await services.journal.transaction(writer => saveMedication(writer, {...DAILY, ...values}));
  await services.reminders.refresh();
  return medication;
}

/** A phone with no screen, on which one medication is entered at `at`. */
export async function phoneWith(at, values) {
  const services = await startServices();
  return handle(services, (await enterMedication(services, at, values)).id);
}

function handle(services, id) {
  const {journal, reminders} = services;
  return {
    ...services,
    id,
    scheduler: services.device.reminderScheduler,
    async open(at) {
      setNow(at);
      await services.opened.emit({isReturn: true});
    },
    async edit(at, changes) {
      setNow(at);
      await journal.transaction(writer => saveMedication(writer, {id, ...changes}));
      await reminders.refresh();
    },
    async record(slot, status, at = slot) {
      setNow(at);
      await recordDose(journal, {medicationId: id, slot}, status);
      await reminders.refresh();
    },
    doses: (from, to = from) => readSchedule(journal, {from, to}),
    /** The slots of the pending reminders, and 'notice' for the notice. */
    pending: async () => (await services.device.reminderScheduler.pending()).map(({slot}) => slot ?? 'notice'),
  };
}

export const briefly = doses => doses.map(({slot, status}) => `${slot} ${status}`);
export const inUtc = doses => doses.map(({scheduledAt}) => new Date(scheduledAt).toISOString().replace(':00.000', ''));

const send = async (from, to) => mergeInto(to.journal, await readContents(from.journal), {as: 'sync'});

export async function secondPhone(first) {
  const second = handle(await startServices(), first.id);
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
