import uuid from 'react-native-uuid';
import {createSignal} from '../utilities/signal';
import {createDatabase} from './database';
import {createReader} from './reading';
import {createWriter} from './writing';

/** The repository: every record is read and written through it. */
export function createJournal({storage, randomBytes}) {
  const migrating = createSignal();
  const database = createDatabase(storage, migrating.emit);
  const changes = createSignal();
  // Left alone, the library would draw on Math.random.
  const newId = () => uuid.v4({random: Array.from(randomBytes(16))});

  /** `work` gets the repository's methods, and must use only those: the journal's own wait for it to end. */
  async function transaction(work) {
    const change = {kinds: new Set(), droppedFiles: []};
    const result = await database.transaction(connection => work(createWriter(connection.query, newId, change)));
    // The write stands, whatever becomes of those who hear of it.
    if (change.kinds.size > 0) changes.emit(change).catch(() => {});
    return result;
  }

  return {
    ...createReader(database.query),
    newId,
    open: database.open,
    whileClosed: database.whileClosed,
    transaction,
    save: (kind, values) => transaction(writer => writer.save(kind, values)),
    remove: (kind, id) => transaction(writer => writer.remove(kind, id)),
    setLocal: (key, value) => transaction(writer => writer.setLocal(key, value)),
    /** Listeners get `{kinds, droppedFiles}` after each committed change. */
    subscribe: changes.subscribe,
    /** Listeners get a number from 0 to 1 while an older database is being migrated. */
    onMigrating: migrating.subscribe,
  };
}
