import {createQueue} from '../utilities/queue';
import {MIGRATIONS} from './migrations';

async function inTransaction(connection, work) {
  await connection.query('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and refuses to do it again.
    await connection.query('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(connection, version, onProgress) {
  if (version > MIGRATIONS.length) {
    throw Object.assign(new Error('A newer version wrote this journal'), {code: 'newerVersion'});
  }
  if (version === MIGRATIONS.length) return;
  await inTransaction(connection, async () => {
    for (const step of MIGRATIONS.slice(version).flat()) {
      await (typeof step === 'string' ? connection.query(step) : step(connection, {isNew: version === 0, onProgress}));
    }
    await connection.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function connect(storage, onMigrating) {
  const connection = await storage.open();
  try {
    const [[{user_version: version}]] = await Promise.all([
      connection.query('PRAGMA user_version'),
      // Otherwise deleted rows stay readable in the file.
      connection.query('PRAGMA secure_delete = ON'),
    ]);
    await migrate(connection, version, onMigrating);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** One connection, opened on first use, and one queue: no statement can stray into another's transaction. */
export function createDatabase(storage, onMigrating) {
  const enqueue = createQueue();
  let connection = null;
  let failure = null;

  function withConnection(job) {
    const earlierFailure = failure;
    return enqueue(async () => {
      // Those who waited for an opening share its failure, so that a screen's reads do not each run a migration anew.
      if (!connection && failure !== earlierFailure) throw failure.error;
      connection ??= await connect(storage, onMigrating).catch(error => {
        failure = {error};
        throw error;
      });
      return job(connection);
    });
  }

  let reads = null;

  return {
    open: () => withConnection(() => {}),
    async query(sql, values) {
      // Wrapped, so that the queue moves on: reads need not wait for each other's answers.
      const {rows} = await withConnection(open => {
        const answer = open.query(sql, values);
        reads = Promise.allSettled([reads, answer]).then(() => null);
        return {rows: answer};
      });
      return rows;
    },
    transaction: work =>
      withConnection(async open => {
        await reads;
        return inTransaction(open, work);
      }),
    /** Closes the file, and keeps it closed until `job` has finished. */
    whileClosed: job =>
      enqueue(async () => {
        await reads;
        await connection?.close();
        connection = null;
        return job();
      }),
  };
}
