import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {KINDS} from '../../journal/kinds';
import {instantOf} from '../../utilities/moments';
import {addExample, everythingIn, EXAMPLES} from '../Backup/support';
import {newDevice, setNow} from '../support';
import {syncAll, twoPhones} from './support';

const HOUR_MS = 3600000;
const SYNCED = Object.keys(KINDS).filter(kind => kind !== 'healthSample');

/** A folder on this computer's disk, in which the `failsAt`-th call from now fails, a write halfway through. */
function realFolder() {
  const isFailing = () => folder.failsAt-- === 0;
  function mayFail() {
    if (isFailing()) throw new Error('No connection');
  }
  const folder = {
    failsAt: -1,
    async list(place) {
      mayFail();
      const describe = async (name, file = path.join(place, name)) => ({name, file, size: (await fs.stat(file)).size});
      return Promise.all((await fs.readdir(place)).map(name => describe(name)));
    },
    read: async ({file}) => mayFail() ?? new Uint8Array(await fs.readFile(file)),
    remove: async ({file}) => mayFail() ?? fs.rm(file),
    async write(place, name, bytes) {
      const isCutOff = isFailing();
      await fs.writeFile(path.join(place, name), isCutOff ? bytes.subarray(0, bytes.length >> 1) : bytes, {flag: 'wx'});
      if (isCutOff) throw new Error('No connection');
    },
  };
  return folder;
}

const step = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'edit', 'delete', 'sync', 'sync', 'sync', 'outage', 'cutOff'),
  pick: fc.nat(999),
  hours: fc.constantFrom(0, 0, 1, 9),
});

/** Plays steps on two phones, and notes in `acts` what the users last did to each record, by its stamp. */
function createPlayers(place) {
  const acts = new Map();
  const everDeleted = new Set();
  let texts = 0;
  function note(kind, id, stamp, record) {
    const act = acts.get(`${kind} ${id}`);
    const at = instantOf(stamp);
    if (!record) everDeleted.add(id);
    if (!act || at > act.at) acts.set(`${kind} ${id}`, {kind, id, at, versions: [record]});
    else if (at === act.at) act.versions.push(record);
  }
  async function pickRecord(phone, pick) {
    const {records} = await everythingIn(phone);
    const all = SYNCED.flatMap(kind => records[kind].filter(({slot}) => !slot).map(record => ({kind, record})));
    // By what a replay repeats: ids are random.
    const orderOf = ({kind, record}) => `${kind} ${record.createdAt} ${record[EXAMPLES[kind][0]]}`;
    return all.sort((one, other) => orderOf(one).localeCompare(orderOf(other)))[pick % all.length] ?? {};
  }

  const play = {
    add: (phone, pick) => addExample(phone, SYNCED[pick % SYNCED.length], `Text ${++texts}`, Uint8Array.of(texts)),
    async edit(phone, pick) {
      const {kind, record} = await pickRecord(phone, pick);
      if (EXAMPLES[kind]?.[0]) await phone.journal.save(kind, {id: record.id, [EXAMPLES[kind][0]]: `Text ${++texts}`});
    },
    async delete(phone, pick) {
      const {kind, record} = await pickRecord(phone, pick);
      if (kind && KINDS[kind].list) await phone.journal.remove(kind, record.id);
    },
    sync: ({sync}) => sync.now(),
    async outage({sync, device}, pick) {
      device.cloudFolder.failsAt = pick % 6;
      await sync.now();
      device.cloudFolder.failsAt = -1;
    },
    async cutOff(phone, pick) {
      const names = await fs.readdir(place);
      const copies = names.filter(name => name.includes('-copy-'));
      if (copies.length > 0) await fs.truncate(path.join(place, copies[pick % copies.length]), pick % 50);
    },
  };

  async function act(phone, action, pick) {
    const isUsers = ['add', 'edit', 'delete'].includes(action);
    const before = isUsers && JSON.stringify(await everythingIn(phone));
    await play[action](phone, pick);
    if (!isUsers) return;
    const {records, deletions} = await everythingIn(phone);
    const isNew = item => !before.includes(JSON.stringify(item));
    for (const kind of SYNCED) for (const one of records[kind].filter(isNew)) note(kind, one.id, one.updatedAt, one);
    for (const {kind, id, deletedAt} of deletions.filter(isNew)) note(kind, id, deletedAt, null);
  }
  return {acts, everDeleted, act};
}

function expectNothingLost({acts, everDeleted}, {records, pictures}) {
  for (const {kind, id, versions} of acts.values()) {
    const [textField] = EXAMPLES[kind];
    const {parent, files} = KINDS[kind];
    const kept = records[kind].find(record => record.id === id);
    if (!kept) {
      const wentWithParent = parent && !parent.whenGone && everDeleted.has(versions[0]?.[parent.field]);
      expect(versions.includes(null) || wentWithParent).toBe(true);
      continue;
    }
    expect(versions.map(version => version && version[textField])).toContain(kept[textField]);
    // A page goes for good if one phone deletes it before the other has fetched it.
    if (files && !everDeleted.has(id)) for (const name of files(kept)) expect(pictures).toHaveProperty([name]);
  }
}

test('two journals end up equal, and lose only what was deleted or overwritten by a later edit', async () => {
  const skew = fc.integer({min: -48, max: 48});
  const property = fc.asyncProperty(
    fc.array(step, {minLength: 20, maxLength: 60, size: 'max'}),
    skew,
    async (steps, hoursAhead) => {
      const place = await fs.mkdtemp(path.join(tmpdir(), 'journal-sync-'));
      try {
        let time = Date.parse('2027-01-06T10:00:00+01:00');
        setNow(time);
        const [first, second] = [0, 1].map(() => ({...newDevice(), cloudFolder: realFolder()}));
        const phones = await twoPhones({first, second, place});
        const players = createPlayers(place);
        for (const {phone, action, pick, hours} of steps) {
          time += hours * HOUR_MS;
          setNow(time + phone * hoursAhead * HOUR_MS);
          await players.act(phones[phone], action, pick);
        }

        // Both phones generate the same doses only once both clocks have passed them.
        setNow(time + 72 * HOUR_MS);
        await syncAll(phones);
        const [one, other] = await Promise.all(phones.map(everythingIn));
        expect(one).toEqual(other);
        expectNothingLost(players, one);

        const names = await fs.readdir(place);
        expect(names.filter(name => name.includes('-copy-'))).toHaveLength(2);
        await syncAll(phones);
        expect(await fs.readdir(place)).toEqual(names);
      } finally {
        await fs.rm(place, {recursive: true});
      }
    },
  );
  await fc.assert(property, {seed: 9, numRuns: 20, endOnFailure: true});
});
