import {screen} from '@testing-library/react-native';
import {withUndo} from '../../journal/undo';
import {addExample, everythingIn, exportOf, fileWith, jsonBytes, restore} from '../Backup/support';
import {openApp, press, relaunch, setNow, setTimeZone, settle, startServices, type} from '../support';
import {syncAll, twoPhones} from './support';

const later = (minutes = 1) => setNow(Date.now() + minutes * 60000);
const question = (id, order) => ({id, text: `Question ${id}`, answered: false, order});
const restoreLists = (app, lists) => restore(app, jsonBytes(fileWith(lists)));

/** Two phones that sync, the second with its screens. */
async function phonesWithScreen(seed) {
  const [a, b] = await twoPhones();
  const seeded = await seed?.(a);
  await syncAll([a, b]);
  later();
  return [a, await openApp({device: b.device}), seeded];
}

async function expectOnBoth(phones, kind, records) {
  await syncAll(phones);
  const [one, other] = await Promise.all(phones.map(everythingIn));
  expect(one).toEqual(other);
  expect(one.records[kind]).toMatchObject(records);
}

describe('an editor that is open during a sync', () => {
  test.each([true, false])("keeps the other phone's allergy (the card was there before: %s)", async wasThere => {
    const [a, b] = await phonesWithScreen(
      ({journal}) => wasThere && journal.save('emergencyInfo', {diagnosisText: 'MS'}),
    );
    await press('tab.more', 'more.info', 'info.emergency', 'emergency.edit');
    await a.journal.save('emergencyInfo', {allergies: 'Penicillin'});
    await syncAll([a, b]);
    later();
    await type('emergencyInfo.contactName', 'Neighbour');
    await press('emergencyInfo.save');
    await expectOnBoth([a, b], 'emergencyInfo', [{allergies: 'Penicillin', contactName: 'Neighbour'}]);
  });

  test("keeps the other phone's question, also as a draft after a relaunch", async () => {
    const [a, b, visit] = await phonesWithScreen(phone => addExample(phone, 'appointment'));
    await press('tab.more', 'more.appointments', 'appointment.row', 'appointment.questions.add');
    await type('appointment.questions.1.text', 'From B');
    await a.journal.save('appointment', {id: visit.id, questions: [...visit.questions, question('a', 2)]});
    await syncAll([a, b]);
    later();
    const again = await relaunch(b);
    await press('tab.more', 'more.appointments', 'appointment.row', 'appointment.save');
    const questions = [{text: 'Is it the heat?'}, {text: 'From B'}, {text: 'Question a'}];
    await expectOnBoth([a, again], 'appointment', [{questions}]);
  });

  test('says that its document has been deleted, and keeps the input', async () => {
    const [a, b, {id}] = await phonesWithScreen(phone => addExample(phone, 'document'));
    await press('tab.more', 'more.documents', 'document.row');
    await a.journal.remove('document', id);
    await syncAll([a, b]);
    await settle();
    await type('document.title', 'Renamed');
    await press('document.save');
    expect(screen.getByText(/has been deleted on your other phone/)).toBeVisible();
    expect(screen.getByTestId('document.title')).toHaveDisplayValue('Renamed');
    await expectOnBoth([a, b], 'document', []);
  });
});

describe('edits made apart', () => {
  async function withVisit() {
    const [a, b] = await twoPhones();
    const doctor = await addExample(a, 'doctor');
    const {id} = await addExample(a, 'appointment', '');
    await a.journal.save('appointment', {id, questions: ['x', 'y', 'z'].map(question)});
    await syncAll([a, b]);
    later();
    return {a, b, id, doctor};
  }

  test.each([
    ['deletes its doctor', ({journal}, id, doctor) => journal.remove('doctor', doctor.id), {doctorId: null}],
    [
      'notes a calendar entry',
      ({journal}, id) => journal.save('appointment', {id, calendarEventId: '7'}),
      {calendarEventId: '7'},
    ],
  ])('an outcome stays when the other phone then %s', async (_, act, result) => {
    const {a, b, id, doctor} = await withVisit();
    await a.journal.save('appointment', {id, outcome: 'MRI in June'});
    later();
    await act(b, id, doctor);
    await expectOnBoth([a, b], 'appointment', [{outcome: 'MRI in June', ...result}]);
  });

  test('noting a calendar entry does not bring a deleted visit back', async () => {
    const {a, b, id} = await withVisit();
    await a.journal.remove('appointment', id);
    later();
    await b.journal.save('appointment', {id, calendarEventId: '7'});
    await expectOnBoth([a, b], 'appointment', []);
  });

  test('one phone removes a question and answers another, while the other reorders them', async () => {
    const {a, b, id} = await withVisit();
    await a.journal.save('appointment', {id, questions: [{...question('x', 0), answered: true}, question('y', 1)]});
    later();
    await b.journal.save('appointment', {id, questions: ['z', 'y', 'x'].map(question)});
    await expectOnBoth([a, b], 'appointment', [{questions: [{id: 'y'}, {id: 'x', answered: true}]}]);
  });

  test('a lab value keeps its own unit and range', async () => {
    const [a, b] = await twoPhones();
    const {id} = await addExample(a, 'result');
    await syncAll([a, b]);
    later();
    await a.journal.save('result', {id, labValue: 800, unit: '/µl', description: 'Fasting'});
    later();
    await b.journal.save('result', {id, labValue: 0.9});
    await expectOnBoth([a, b], 'result', [{labValue: 0.9, unit: '/nl', description: 'Fasting'}]);
  });

  test('where the two would leave no valid record, the later one stands', async () => {
    const [a, b] = await twoPhones();
    const {id} = await a.journal.save('checkIn', {date: '2027-01-06', fatigue: 6, mood: 3});
    await syncAll([a, b]);
    later();
    await a.journal.save('checkIn', {id, fatigue: null});
    later();
    await b.journal.save('checkIn', {id, mood: null});
    await expectOnBoth([a, b], 'checkIn', [{fatigue: 6, mood: null}]);
  });

  test('a check-in made after deleting that of the same day gets none of its values', async () => {
    const [a, b] = await twoPhones();
    const {id, date} = await a.journal.save('checkIn', {date: '2027-01-06', fatigue: 6, mood: 3, note: 'Private'});
    await syncAll([a, b]);
    later();
    await a.journal.remove('checkIn', id);
    await a.journal.save('checkIn', {date, fatigue: 2});
    await expectOnBoth([a, b], 'checkIn', [{fatigue: 2, mood: null, note: ''}]);
  });
});

describe('Undo', () => {
  test.each([
    ['before any sync', async () => {}],
    ['after the phones have synced', syncAll],
  ])("leaves the other phone's check-in, %s", async (_, between) => {
    const [b, a] = await phonesWithScreen();
    await b.journal.save('checkIn', {date: '2027-01-06', fatigue: 5, mood: 2});
    later();
    await press('checkIn.fatigue.7', 'checkIn.mood.4', 'checkIn.save');
    await between([a, b]);
    await press('message.undo');
    await expectOnBoth([a, b], 'checkIn', [{fatigue: 5, mood: 2}]);
  });

  test('takes back a whole group on both phones, a deletion with its children too', async () => {
    const [a, b] = await twoPhones();
    const {id} = await addExample(a, 'symptom');
    await addExample(a, 'symptomUpdate');
    const {date} = await addExample(a, 'checkIn');
    const {records} = await everythingIn(a);
    later();
    const {undo} = await withUndo(a.journal, async writer => {
      await writer.remove('symptom', id);
      await writer.save('checkIn', {date, fatigue: 9, note: ''});
      await writer.save('checkIn', {date: '2027-01-01', mood: 1});
    });
    await expectOnBoth([a, b], 'symptomUpdate', []);
    await undo();
    await syncAll([a, b]);
    for (const phone of [a, b]) expect((await everythingIn(phone)).records).toEqual(records);
  });
});

describe('a new phone on which only a contact was entered', () => {
  const whole = {diagnosisText: 'MS', allergies: 'Penicillin', contactName: 'Neighbour'};
  async function enter(old, fresh) {
    await old.journal.save('emergencyInfo', {diagnosisText: 'MS', allergies: 'Penicillin'});
    later();
    await fresh.journal.save('emergencyInfo', {contactName: 'Neighbour'});
  }

  test('gets the whole card by a restore', async () => {
    const [old, fresh] = [await startServices(), await startServices()];
    await enter(old, fresh);
    await restore(fresh, await exportOf(old));
    expect(await fresh.journal.list('emergencyInfo')).toMatchObject([whole]);
  });

  test('gets the whole card by sync', async () => {
    const phones = await twoPhones();
    await enter(...phones);
    await expectOnBoth(phones, 'emergencyInfo', [whole]);
  });
});

describe('a restore', () => {
  test('brings a deleted doctor and result back with their links, on both phones', async () => {
    const [a, b] = await twoPhones();
    const [doctor, result] = [await addExample(a, 'doctor'), await addExample(a, 'result')];
    const visit = await addExample(a, 'appointment');
    const letter = await addExample(a, 'document');
    await a.journal.save('document', {id: letter.id, linkedType: 'result', linkedId: result.id});
    const file = await exportOf(a);
    later();
    await a.journal.remove('doctor', doctor.id);
    await a.journal.remove('result', result.id);
    await a.journal.save('appointment', {id: visit.id, outcome: 'Written since'});
    await expectOnBoth([a, b], 'document', [{linkedType: null, linkedId: null}]);
    later();
    await restore(a, file);
    await expectOnBoth([a, b], 'appointment', [{doctorId: doctor.id, outcome: 'Written since'}]);
    await expectOnBoth([a, b], 'document', [{linkedType: 'result', linkedId: result.id}]);
  });

  test.each([
    ['older first', [0, 1]],
    ['newer first', [1, 0]],
  ])('of two format 1 versions leaves cleared what the later one cleared: %s', async (_, order) => {
    const createdAt = '2026-01-01T08:00:00+01:00';
    const versions = [
      {createdAt, updatedAt: createdAt, allergies: 'Entered by mistake', contactName: 'Neighbour'},
      {createdAt, updatedAt: '2026-02-01T08:00:00+01:00', allergies: '', contactName: 'Neighbour'},
    ];
    const app = await startServices();
    for (const index of order) {
      await restoreLists(app, {version: 1, emergencyInfo: versions[index]});
      await app.journal.save('emergencyInfo', {contactPhone: '112'});
    }
    expect(await app.journal.list('emergencyInfo')).toMatchObject([{allergies: '', contactPhone: '112'}]);
  });

  test.each(['', 'Penicillin'])(
    'of a later format 1 version leaves an edit made here (it was "%s")',
    async allergies => {
      const createdAt = '2026-01-01T08:00:00+01:00';
      const app = await startServices();
      await restoreLists(app, {version: 1, emergencyInfo: {createdAt, updatedAt: createdAt, allergies}});
      await app.journal.save('emergencyInfo', {allergies: 'Penicillin, latex'});
      const emergencyInfo = {createdAt, updatedAt: '2027-01-07T08:00:00+01:00', allergies, contactName: 'Neighbour'};
      await restoreLists(app, {version: 1, emergencyInfo});
      expect(await app.journal.list('emergencyInfo')).toMatchObject([
        {allergies: 'Penicillin, latex', contactName: 'Neighbour'},
      ]);
    },
  );

  test('takes the edit of a program that knows only `updatedAt`', async () => {
    const [a, b] = await twoPhones();
    const {id} = await addExample(a, 'doctor');
    const exported = await a.journal.save('doctor', {id, phone: '112'});
    const edits = {phone: '116 117', practice: 'Moved'};
    await restoreLists(a, {version: 2, doctors: [{...exported, ...edits, updatedAt: '2027-01-06T11:00:00+01:00'}]});
    await expectOnBoth([a, b], 'doctor', [edits]);
  });

  test('keeps fields from a newer version through an edit and a sync', async () => {
    const [a, b] = await twoPhones();
    const unknown = {video: {room: 7}, questions: [{...question('x', 0), isUrgent: true}]};
    await restoreLists(a, {
      version: 2,
      appointments: [{id: 'visit', startsAt: '2027-02-01T08:00:00+01:00', ...unknown}],
    });
    await a.journal.save('appointment', {id: 'visit', outcome: 'Fine'});
    await expectOnBoth([a, b], 'appointment', [{...unknown, outcome: 'Fine'}]);
  });

  test('refuses a kind from a newer version', async () => {
    const app = await startServices();
    await expect(restoreLists(app, {version: 2, meals: [{id: 'lunch'}]})).rejects.toThrow(/unknownLists.*meals/);
  });

  test.each(['id', 'unknown'])('refuses an "%s" that is nested 100,000 deep', async key => {
    const app = await openApp();
    const nested = `${'['.repeat(100000)}${']'.repeat(100000)}`;
    const file = JSON.stringify(fileWith({doctors: [{id: 'one', name: 'Neurology', [key]: 0}]}));
    app.device.sharing.chosen = new TextEncoder().encode(file.replace(':0', `:${nested}`));
    await press('tab.more', 'more.settings', 'settings.restore');
    expect(await screen.findByTestId('restore.error')).toHaveTextContent(/where an entry belongs.*number 1/s);
  });

  test('reads the oldest stamp in UTC west of Greenwich', async () => {
    setTimeZone('America/New_York');
    const app = await startServices();
    const doctors = [{id: 'one', name: 'Neurology', updatedAt: '1900-01-01T00:00:00Z'}];
    expect(await restoreLists(app, {doctors})).toMatchObject({added: 1});
    await app.journal.save('doctor', {id: 'one', phone: '112'});
    expect(await restore(await startServices(), await exportOf(app))).toMatchObject({added: 1});
  });
});
