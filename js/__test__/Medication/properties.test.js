import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {readSummary} from '../../journal/report/summary';
import {addDays, today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {now} from '../../utilities/moments';
import {everythingIn} from '../Backup/support';
import {press, relaunch, setNow, textsOf, type} from '../support';
import {openAt, openMedication, phoneWith, secondPhone, syncPhones} from './support';

const START = '2027-03-20T07:00';
const CLOCKS = ['00:00', '02:30', '08:00', '13:15', '20:00', '23:00'];

const present = () => now().slice(0, 16);
const wait = minutes => setNow(Date.now() + minutes * 60000);
const minutes = fc.constantFrom(1, 59, 300, 700, 1500, 9000);
const allDoses = phone => phone.doses('2027-03-01', '2028-12-31');

const change = fc.record({
  minutes,
  action: fc.constantFrom('change', 'change', 'change', 'move', 'pause', 'stop'),
  scheduleType: fc.constantFrom('daily', 'weekdays', 'interval', 'monthly', 'asNeeded', null, null),
  count: fc.integer({min: 2, max: 4}),
  time: fc.constantFrom(...CLOCKS),
  starts: fc.constantFrom('now', 'tomorrow', 'date'),
  days: fc.integer({min: -2, max: 6}),
  takes: fc.boolean(),
  isDeleted: fc.boolean(),
});

const isOffered = testID => screen.queryAllByTestId(testID).length > 0;
const typeIfAsked = (testID, text) => isOffered(testID) && type(testID, text);

/** Answers an editor as far as it asks. Gives its test id and the "from" that was chosen. */
async function answer({action, scheduleType, count, time, starts, days}, number) {
  const offered = [action, 'change', 'resume'].find(name => isOffered(`medication.${name}`));
  await press(screen.getAllByTestId(`medication.${offered}`).at(-1));
  if (offered === 'move') {
    await type('move.to', addDays(today(), count));
    if (isOffered('move.others.stay')) await press(days % 2 ? 'move.others.stay' : 'move.others.follow');
    return {editor: 'move', from: present()};
  }
  await typeIfAsked('plan.doseText', `${number} mg`);
  if (scheduleType && isOffered('plan.doseText')) await press(`plan.scheduleType.${scheduleType}`);
  if (isOffered('plan.weekdays.1')) await press(`plan.weekdays.${count}`);
  for (const field of ['intervalDays', 'intervalMonths']) await typeIfAsked(`plan.${field}`, `${count}`);
  await typeIfAsked('plan.times.0', time);
  if (isOffered(`plan.starts.${starts}`)) await press(`plan.starts.${starts}`);
  const day = isOffered('plan.from.day') ? addDays(today(), days) : starts === 'tomorrow' && addDays(today(), 1);
  await typeIfAsked('plan.from.day', day);
  await typeIfAsked('plan.firstDose', addDays(today(), 7));
  return {editor: 'plan', from: day ? `${day}T00:00` : present()};
}

async function expectListsToAgree({journal}) {
  await press('tab.medications');
  const onTab = textsOf('medications.current').length > 0 ? textsOf('medication.row') : [];
  await press('tab.more', 'more.info', 'info.emergency');
  expect(textsOf('medication.current')).toEqual(onTab);
  const {parts} = await readSummary(journal, {from: today(), to: today()}, ['medications']);
  expect(parts.medications.current.medications).toHaveLength(onTab.length);
}

test('a change saves the doses that it listed, leaves all before it alone, and deleting it restores all', async () => {
  let saves = 0;
  const property = fc.asyncProperty(fc.array(change, {minLength: 6, maxLength: 6}), async steps => {
    const phone = await openAt(START, START, {scheduleType: 'interval', intervalDays: 2, remindersOn: false});
    const {format} = phone.language.wording();
    const inWords = ({slot, doseText}) => `${format.weekday(slot.slice(0, 10))} ${format.moment(slot)} | ${doseText}`;
    const read = async () => (await allDoses(phone)).map(({slot, doseText, status}) => ({slot, doseText, status}));

    for (const [number, step] of steps.entries()) {
      wait(step.minutes);
      await relaunch(phone);
      if (step.takes && isOffered('dose.taken')) await press('dose.taken');
      await openMedication();
      const [before, plansBefore] = [await read(), await phone.journal.list('medicationPlan')];
      const {editor, from} = await answer(step, number);
      const [last, next] = ['last', 'next'].map(part =>
        textsOf(`preview.${part}`).map(text => text.split(' | ').slice(-2).join(' | ')),
      );
      await press(`${editor}.save`);
      const after = await read();
      if (isOffered(`${editor}.save`)) {
        expect([next, after]).toEqual([[], before]);
        await press('screen.back');
        if (isOffered('confirm.discard')) await press('confirm.discard');
        continue;
      }

      saves++;
      const open = after.filter(({slot, status}) => slot >= from && slot >= present() && status === 'due');
      expect(next).toEqual(open.slice(0, 3).map(inWords));
      expect(after.map(inWords)).toEqual(expect.arrayContaining(last));
      expect(after.filter(({slot}) => slot < from)).toEqual(before.filter(({slot}) => slot < from));

      const plans = await phone.journal.list('medicationPlan');
      const added = plans.find(plan => !plansBefore.some(({id}) => id === plan.id));
      if (step.isDeleted && added) {
        const place = plans.filter(plan => plan.from > added.from).length;
        await press(screen.getAllByTestId('plan.row')[place], 'plan.delete', 'confirm.delete');
        expect(await read()).toEqual(before);
      } else await expectListsToAgree(phone);
    }
    await screen.unmount();
  });
  await fc.assert(property, {seed: 15, numRuns: 4, endOnFailure: true});
  expect(saves).toBeGreaterThan(15);
}, 300000);

test('the reminders are the soonest open doses, within the cap and the window, and never just run out', async () => {
  const step = fc.record({minutes, times: fc.subarray(CLOCKS, {minLength: 1}), skips: fc.boolean()});
  const property = fc.asyncProperty(fc.array(step, {maxLength: 5}), async steps => {
    const phone = await phoneWith(START);
    for (const {times, skips, ...rest} of steps) {
      wait(rest.minutes);
      await phone.change(present(), {times});
      if (skips) await phone.record((await phone.pending())[0], 'skipped', now());
      const open = (await phone.doses(today(), addDays(today(), 13))).filter(
        ({status, scheduledAt}) => status === 'due' && Date.parse(scheduledAt) > Date.now(),
      );
      expect(await phone.pending()).toEqual([...open.slice(0, 59).map(({slot}) => slot), 'notice']);
    }
  });
  await fc.assert(property, {seed: 15, numRuns: 15});
});

test('two phones that move a daily dose and record it apart end equal, keep all that was recorded, and add no dose', async () => {
  const step = fc.record({minutes, phone: fc.nat(1), time: fc.option(fc.constantFrom(...CLOCKS), {freq: 2})});
  const property = fc.asyncProperty(fc.array(step, {maxLength: 10, size: 'max'}), async steps => {
    const first = await phoneWith(START, {remindersOn: false});
    const phones = [first, await secondPhone(first)];
    const taken = [];
    for (const {time, phone: index, ...rest} of steps) {
      wait(rest.minutes);
      const phone = phones[index];
      const [{slot}] = await phone.doses(today());
      if (time) await phone.change(present(), {times: [time], from: `${addDays(today(), 1)}T00:00`});
      else await phone.record(slot, 'taken', now()).then(() => taken.push(slot));
    }
    await syncPhones(...phones);
    expect(await everythingIn(phones[1])).toEqual(await everythingIn(first));
    const doses = await first.doses('2027-03-20', addDays(today(), 2));
    expect(new Set(doses.filter(({status}) => status === 'taken').map(({slot}) => slot))).toEqual(new Set(taken));
    const crowded = [...grouped(doses, ({slot}) => slot.slice(0, 10)).values()].filter(own => own.length > 1);
    expect(crowded.flat().filter(({status}) => status !== 'taken')).toEqual([]);
  });
  await fc.assert(property, {seed: 15, numRuns: 25});
});
