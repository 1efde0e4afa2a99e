import fc from 'fast-check';
import {withUndo} from '../../journal/undo';
import {unique} from '../../utilities/lists';
import {MINUTE_MS} from '../../utilities/moments';
import {everythingIn, exportOf, restore} from '../Backup/support';
import {newDevice, setNow, startServices} from '../support';
import {unreliableFolder} from './unreliableFolder';
import {createUsersLog} from './usersLog';

const START = Date.parse('2027-01-06T10:00:00+01:00');
const EARLIER = '2027-01-01T08:00:00+01:00';

// For each kind: what a new record needs, and the texts that a user may type or clear.
const FORMS = {
  checkIn: {fixed: {id: 'checkIn-2027-01-01', date: '2027-01-01'}, texts: []},
  emergencyInfo: {fixed: {id: 'emergencyInfo'}, texts: ['allergies', 'contactName', 'diagnosisText']},
  doctor: {fixed: {name: 'Neurology'}, texts: ['practice', 'phone']},
  appointment: {fixed: {startsAt: EARLIER}, texts: ['outcome', 'location']},
  symptom: {fixed: {startedAt: EARLIER, type: 'pain', intensity: 3}, texts: ['note']},
  symptomUpdate: {fixed: {at: EARLIER, intensity: 4}, texts: ['note']},
};
const KINDS = Object.keys(FORMS);

/** A record as the log sees it: each question is a field, and all that is empty is null. */
function fieldsOf({questions = [], ...record} = {}) {
  const fields = [...Object.entries(record), ...questions.map(({id, text}) => [`question ${id}`, text])];
  return field => new Map(fields).get(field) || null;
}

function createUsers(stored, doubt) {
  const log = createUsersLog(doubt);
  const files = [];
  const users = {log, time: START};
  let count = 0;
  const text = () => `Text ${++count}`;
  const oneOf = (list, pick) => list[pick % list.length];
  const anyOf = async ({journal}, kind, pick) =>
    oneOf(
      (await journal.list(kind)).sort((one, other) => one.id.localeCompare(other.id)),
      pick,
    );

  async function changeTo(phone, kind, seen, pick) {
    if (kind === 'checkIn') return pick % 2 ? {fatigue: 1 + (++count % 10)} : {mood: 1 + (++count % 5)};
    const {questions = []} = seen ?? {};
    const question = oneOf(questions, pick >> 3);
    const typed = [{[oneOf(FORMS[kind].texts, pick >> 3)]: seen && pick % 5 === 0 ? '' : text()}];
    if (kind !== 'appointment') return typed[0];
    const doctorId = (await anyOf(phone, 'doctor', pick >> 3))?.id ?? null;
    if (!seen) return {...typed[0], doctorId};
    const lists = [
      [...questions, {id: `q${++count}`, text: text()}],
      [{id: `q${++count}`, text: text()}, ...questions],
      questions.map(one => (one === question ? {...one, text: text()} : one)),
      questions.filter(one => one !== question),
    ];
    const ordered = lists.map(list => ({questions: list.map((one, order) => ({...one, order}))}));
    return oneOf([...typed, {doctorId}, ...ordered], pick);
  }

  /** Saves as an editor does: all that it shows, of which one thing was changed. */
  async function save(phone, {kind, seen, parent}, pick) {
    const shown = seen ?? {id: `${kind}-${++count}`, ...FORMS[kind].fixed, ...parent};
    const changed = await changeTo(phone, kind, seen, pick);
    const held = await phone.journal.get(kind, shown.id);
    const saving = withUndo(phone.journal, writer => {
      writer.editFrom(kind, shown.id, seen);
      return writer.save(kind, {...shown, ...changed});
    });
    const isGone = seen ? !held : parent && !(await phone.journal.get('symptom', parent.symptomId));
    if (isGone) return void (await expect(saving).rejects.toThrow('deletedMeanwhile'));
    const {undo} = await saving;

    const [before, after, replaced] = [shown, {...shown, ...changed}, held ?? {}].map(fieldsOf);
    const questions = [...(shown.questions ?? []), ...(changed.questions ?? [])].map(({id}) => `question ${id}`);
    const writes = unique([...Object.keys(changed), ...questions])
      .filter(field => before(field) !== after(field))
      .map(field =>
        log.gave(kind, shown.id, {field, value: after(field), replaced: replaced(field), time: users.time}),
      );
    log.entryOf(kind, shown.id).parentId = shown.symptomId;
    return () => undo().then(() => writes.forEach(write => (write.isUndone = true)));
  }

  async function editorOn(phone, kind, pick, isNew) {
    const seen = (isNew && !FORMS[kind].fixed.id ? null : await anyOf(phone, kind, pick >> 4)) ?? null;
    if (seen || kind !== 'symptomUpdate') return {kind, seen};
    const symptom = await anyOf(phone, 'symptom', pick >> 4);
    return symptom ? {kind, seen, parent: {symptomId: symptom.id}} : {kind: 'symptom', seen};
  }

  users.acts = {
    add: async (phone, kind, pick) => save(phone, await editorOn(phone, kind, pick, true), pick),
    edit: async (phone, kind, pick) => save(phone, await editorOn(phone, kind, pick), pick),
    openEditor: async (phone, kind, pick) => (phone.editor = await editorOn(phone, kind, pick)),
    async saveEditor(phone, kind, pick) {
      if (phone.editor) await save(phone, phone.editor, pick);
      phone.editor = null;
    },
    async quickSave(phone, kind, pick) {
      phone.undo = await save(phone, await editorOn(phone, pick % 3 ? 'checkIn' : 'symptomUpdate', pick, true), pick);
    },
    async undo(phone) {
      await phone.undo?.();
      phone.undo = null;
    },
    async delete(phone, kind, pick) {
      const record = kind !== 'emergencyInfo' && (await anyOf(phone, kind, pick));
      if (!record) return;
      await phone.journal.remove(kind, record.id);
      log.entryOf(kind, record.id).deletions.push({time: users.time});
    },
    // The app's own doing, and so not in the log.
    async addToCalendar(phone, kind, pick) {
      const {id} = (await anyOf(phone, 'appointment', pick)) ?? {};
      if (id) await phone.journal.save('appointment', {id, calendarEventId: text()});
    },
    export: async phone => files.push({bytes: await exportOf(phone), ...(await everythingIn(phone))}),
    async restore(phone, kind, pick) {
      const file = oneOf(files, pick);
      if (!file) return;
      await restore(phone, file.bytes);
      for (const one of KINDS)
        for (const {id} of file.records[one]) log.entryOf(one, id).restores.push({time: users.time});
    },
    sync: ({sync}) => sync.now(),
    leave: ({sync}) => sync.push(),
    async outage({sync, device: {cloudFolder}}, kind, pick) {
      cloudFolder.failsAt = pick % 6;
      await sync.now();
      cloudFolder.failsAt = -1;
    },
    async lateFiles({sync, device: {cloudFolder}}, kind, pick) {
      cloudFolder.isLate = index => (pick >> (index % 10)) % 2 === 1;
      await sync.now();
      cloudFolder.isLate = () => false;
    },
    cutOff(phone, kind, pick) {
      const name = oneOf([...stored.keys()], pick);
      if (name) stored.set(name, stored.get(name).slice(0, pick % 50));
    },
  };
  return users;
}

function expectLastValues(log, {records}) {
  const find = id => KINDS.flatMap(kind => records[kind]).find(record => record.id === id);
  const wasEverGone = id => log.records.get(id).deletions.length > 0 || log.shouldExist(id) !== true;
  for (const {id, writes, parentId} of log.records.values()) {
    if (parentId && !find(parentId)) expect(find(id)).toBeUndefined();
    if (parentId && wasEverGone(parentId)) continue;
    expect({id, exists: Boolean(find(id))}).toEqual({id, exists: log.shouldExist(id) ?? Boolean(find(id))});
    if (!find(id)) continue;
    for (const field of unique(writes.map(write => write.field))) {
      const last = log.lastValues(id, field);
      if (!last) continue;
      const mayBeEmpty = last.length === 0 || (field === 'doctorId' && last.filter(Boolean).some(wasEverGone));
      const allowed = [...last, ...(mayBeEmpty ? [null] : [])].map(value => ({id, field, value}));
      expect(allowed).toContainEqual({id, field, value: fieldsOf(find(id))(field)});
    }
  }
}

async function threePhones(stored) {
  const phones = [];
  while (phones.length < 3) {
    const phone = await startServices({...newDevice(), cloudFolder: unreliableFolder(stored)});
    await phone.sync.turnOn({place: 'folder', code: await phones[0]?.sync.code()});
    await phone.sync.now();
    phones.push({...phone});
  }
  return phones;
}

const OFTEN = ['edit', 'edit', 'edit', 'sync', 'sync', 'sync', 'sync', 'quickSave', 'openEditor', 'saveEditor'];
const step = fc.record({
  phone: fc.nat(2),
  act: fc.constantFrom(...OFTEN, ...Object.keys(createUsers().acts)),
  kind: fc.constantFrom('appointment', 'appointment', ...KINDS),
  pick: fc.nat(9999),
  minutes: fc.constantFrom(2, 10, 200),
});

test('three phones end equal, and every field holds the last value that a user gave it', async () => {
  const steps = fc.noBias(fc.array(step, {minLength: 60, maxLength: 120, size: 'max'}));
  const clocks = fc.constantFrom([0, 0, 0], [0, 0, 0], [5, 0, 2], [0, 180, 60]);
  const property = fc.asyncProperty(steps, clocks, async (played, minutesAhead) => {
    setNow(START);
    const stored = new Map();
    const phones = await threePhones(stored);
    const users = createUsers(stored, (Math.max(...minutesAhead) + 1) * MINUTE_MS);
    for (const {phone, act, kind, pick, minutes} of played) {
      // No two phones write in the same millisecond.
      users.time += minutes * MINUTE_MS + 7;
      setNow(users.time + minutesAhead[phone] * MINUTE_MS);
      await users.acts[act](phones[phone], kind, pick);
    }

    const syncAll = () => phones.reduce((before, {sync}) => before.then(sync.now), Promise.resolve());
    for (let round = 0; round < 4; round++) await syncAll();
    const [first, ...others] = await Promise.all(phones.map(everythingIn));
    for (const other of others) expect(other).toEqual(first);
    expectLastValues(users.log, first);

    const names = [...stored.keys()];
    await syncAll();
    expect([...stored.keys()]).toEqual(names);
  });
  await fc.assert(property, {seed: 14, numRuns: 25, endOnFailure: true});
});
