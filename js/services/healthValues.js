import {HEALTH_KINDS, healthSample} from '../journal/kinds/healthSample';
import {addDays, laterDay, today} from '../utilities/days';
import {indexedBy} from '../utilities/lists';

// A watch may hand its values to the phone days late.
const DAYS_READ_AGAIN = 14;

async function rangeToRead(kind, {store, journal}) {
  const earliest = addDays(today(), 1 - store.daysOfHistory);
  // Today's steps are still being counted, and would pull the average down.
  const to = kind === 'steps' ? addDays(today(), -1) : today();
  const [newest] = await journal.list('healthSample', {topic: kind, to, newestFirst: true, limit: 1});
  return {from: newest ? laterDay(earliest, addDays(newest.date, -DAYS_READ_AGAIN)) : earliest, to};
}

// Nothing is ever removed: a store that refuses looks the same as one that is empty.
async function writeChanged(writer, samples) {
  const ids = samples.map(({id}) => id);
  const stored = indexedBy(await writer.getMany('healthSample', ids), ({id}) => id);
  for (const sample of samples) {
    if (stored.get(sample.id)?.value !== sample.value) await writer.save('healthSample', sample);
  }
}

async function copyKind(kind, {store, journal, isOn}) {
  const values = await store.read(kind, await rangeToRead(kind, {store, journal}));
  const samples = values.map(({date, value}) => ({id: healthSample.naturalId({kind, date}), kind, date, value}));
  // The switch may have been turned off, or all data deleted, while the store was being read.
  await journal.transaction(writer => isOn() && writeChanged(writer, samples));
  return samples.length > 0;
}

/** Resolves to whether the store had any value. A kind that fails does not stop the others. */
export async function copyHealthValues(context) {
  const copies = HEALTH_KINDS.map(kind => copyKind(kind, context));
  await Promise.allSettled(copies);
  return (await Promise.all(copies)).includes(true);
}
