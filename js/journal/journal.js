import {createSignal} from '../utilities/signal';
import {createDatabase} from './database';
import {ANY_RECORD, ANYTHING, createReader} from './reading';
import {createWriter} from './writing';

const hasWritten = ({kinds, localKeys}, source) =>
  source === ANYTHING || (source === ANY_RECORD && kinds.size > 0) || kinds.has(source) || localKeys.has(source);

/** The repository: every record is read and written through it. */
export function createJournal({storage, newId}) {
  const migrating = createSignal();
  const database = createDatabase(storage, migrating.emit);
  const changes = createSignal();
  const outdating = createSignal();

  /** `work` gets the repository's methods, and must use only those: the journal's own wait for it to end. */
  async function transaction(work) {
    const {result, change} = await database.transaction(async connection => {
      const writer = createWriter(connection.query, newId);
      return {result: await work(writer), change: writer.change};
    });
    // The write stands, whatever becomes of those who hear of it.
    outdating.emit(source => hasWritten(change, source)).catch(() => {});
    if (change.kinds.size > 0) changes.emit(change).catch(() => {});
    return result;
  }

  return {
    ...createReader(database.query),
    newId,
    open: database.open,
    async whileClosed(job) {
      const result = await database.whileClosed(job);
      outdating.emit(() => true).catch(() => {});
      return result;
    },
    transaction,
    save: (kind, values) => transaction(writer => writer.save(kind, values)),
    remove: (kind, id) => transaction(writer => writer.remove(kind, id)),
    setLocal: (key, value) => transaction(writer => writer.setLocal(key, value)),
    /** Listeners get `{kinds, droppedFiles}` after each committed change. */
    subscribe: changes.subscribe,
    /** Listeners get a function that says of a read's source whether it may have changed. */
    onOutdated: outdating.subscribe,
    /** Listeners get a number from 0 to 1 while an older database is being migrated. */
    onMigrating: migrating.subscribe,
  };
}
