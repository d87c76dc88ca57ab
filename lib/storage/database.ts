import pLimit from 'p-limit';
import { messageOf, PlainError } from '~/lib/errors';
import type { Sql } from '~/types/platform';
import { completeIndex } from './extraction-rows';
import { FORMAT_VERSION, MIGRATIONS } from './migrations';

/** The one connection, behind one queue: phones' SQLite lets overlapping transactions roll each other back. */
export interface Database {
  /** Rejects if the database can't be opened, as does every other call then. */
  ready: Promise<void>;
  /** Runs `work` with no other query in between. It must use the `sql` that it is given. */
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Like `read`, and all of its changes land or none do. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

const SAFEGUARDS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

export function explainFullDisk(error: unknown): unknown {
  const isFull = /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space/i.test(messageOf(error));
  return isFull ? new PlainError('This device is out of storage. Free some space and try again.') : error;
}

async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some failures SQLite has already rolled back.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw explainFullDisk(error);
  }
}

async function migrate(sql: Sql): Promise<void> {
  const [stored] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > FORMAT_VERSION) {
    throw new PlainError('Your library was saved by a newer version of Page Extractor. Update the app to open it.');
  }
  await sql.exec(`PRAGMA journal_mode = WAL; ${SAFEGUARDS}`);
  for (const migration of MIGRATIONS) {
    if (migration.version <= version) continue;
    await inTransaction(sql, async () => {
      await sql.exec(`${migration.script}; PRAGMA user_version = ${migration.version}`);
      if (migration.version === FORMAT_VERSION) await completeIndex(sql);
    });
  }
}

/** Deleted rows are overwritten in the database file, but the write-ahead log keeps copies until it is emptied. */
export async function emptyLog(sql: Sql): Promise<void> {
  await sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Gives the space of dropped tables back to the device. */
export async function shrinkDatabase(sql: Sql): Promise<void> {
  await sql.exec('VACUUM');
  await emptyLog(sql);
}

/** Makes the tables anew, as on a fresh install. Their old text stays in the file until `shrinkDatabase`. */
export async function resetDatabase(sql: Sql): Promise<void> {
  const tables = await sql.query<{ name: string }>(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'`,
  );
  const script = [...tables.map(({ name }) => `DROP TABLE "${name}"`), ...MIGRATIONS.map(({ script }) => script)].join(
    ';',
  );
  // Overwriting the old rows would take as much free space again as they fill.
  await sql.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
  try {
    await inTransaction(sql, () => sql.exec(script));
  } finally {
    await sql.exec(SAFEGUARDS);
  }
}

export function openDatabase(sql: Sql): Database {
  const queue = pLimit(1);
  const ready = migrate(sql);
  ready.catch(() => undefined);
  const read = <T>(work: (sql: Sql) => Promise<T>): Promise<T> => queue(() => ready.then(() => work(sql)));
  return { ready, read, transaction: (work) => read(() => inTransaction(sql, work)) };
}
