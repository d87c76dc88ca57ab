import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { messageOf, PlainError } from '~/lib/errors';
import type { Platform, Sql } from '~/types/platform';
import { FORMAT_VERSION, MIGRATIONS } from './migrations';
import { countItems, upgradeItems, type UpgradeProgress } from './migrations/007/upgrade';
import { releaseReserve } from './reserve';
import { inTransaction, OutOfStorage } from './transaction';
import { pragma, rebuildFile } from './vacuum';

/** The one connection, behind one queue: phones' SQLite lets overlapping transactions roll each other back. */
export interface Database {
  /** Rejects if the database can't be opened, as does every other call then. */
  ready: Promise<void>;
  /** Tries again if `ready` has rejected. An upgrade goes on from where it stopped. */
  reopen(): void;
  /** Null unless the items of an older version are being upgraded. */
  upgrade: StoreApi<UpgradeProgress | null>;
  /** Runs `work` with no other query in between. It must use the `sql` that it is given. */
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Like `read`, and all of its changes land or none do. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

type Storage = Pick<Platform, 'sql' | 'files'>;

const SAFEGUARDS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

/** Runs a script that drops tables. Overwriting their rows would take as much free space again as they fill. */
async function changeTables(sql: Sql, script: string): Promise<void> {
  await sql.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');
  try {
    await inTransaction(sql, () => sql.exec(script));
  } finally {
    await sql.exec(SAFEGUARDS);
  }
}

async function readVersion({ sql, files }: Storage): Promise<number> {
  try {
    return await pragma(sql, 'user_version');
  } catch (error) {
    // This is all that SQLite says when there is no room for the log's index file.
    if (!messageOf(error).includes('disk I/O error')) throw error;
  }
  await releaseReserve(files);
  return pragma(sql, 'user_version').catch(() => Promise.reject(new OutOfStorage()));
}

async function migrate(storage: Storage, onProgress: (progress: UpgradeProgress) => void): Promise<void> {
  const { sql } = storage;
  const stored = await readVersion(storage);
  if (stored > FORMAT_VERSION) {
    throw new PlainError('Your library was saved by a newer version of Page Extractor. Update the app to open it.');
  }
  if (!stored) await sql.exec('PRAGMA auto_vacuum = INCREMENTAL');
  else if (stored < FORMAT_VERSION) onProgress({ done: 0, total: await countItems(sql) });
  await sql.exec(`PRAGMA journal_mode = WAL; ${SAFEGUARDS}`);
  for (const { version, script } of MIGRATIONS) {
    if (version > stored) await changeTables(sql, `${script}; PRAGMA user_version = ${version}`);
  }
  await upgradeItems(sql, onProgress);
  if (await pragma(sql, 'auto_vacuum')) return;
  await rebuildFile(sql).catch((error: unknown) => {
    // The library works meanwhile, and fills its free pages first. The next start tries again.
    if (!(error instanceof OutOfStorage)) throw error;
  });
}

/** Makes the tables anew, as on a fresh install. Their old text stays in the file until `rebuildFile`. */
export async function resetDatabase(sql: Sql): Promise<void> {
  const tables = await sql.query<{ name: string }>(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'`,
  );
  const drops = tables.map(({ name }) => `DROP TABLE "${name}"`);
  await changeTables(sql, [...drops, ...MIGRATIONS.map(({ script }) => script)].join(';'));
  await upgradeItems(sql);
}

export function openDatabase(storage: Storage): Database {
  const { sql } = storage;
  const queue = pLimit(1);
  const upgrade = createStore<UpgradeProgress | null>(() => null);
  const open = (): Promise<void> => migrate(storage, (progress) => upgrade.setState(progress, true));
  const db: Database = {
    ready: open(),
    reopen: () => void (db.ready = db.ready.catch(open)).catch(() => undefined),
    upgrade,
    read: (work) => queue(() => db.ready.then(() => work(sql))),
    transaction: (work) => db.read(() => inTransaction(sql, work)),
  };
  db.ready.catch(() => undefined);
  return db;
}
