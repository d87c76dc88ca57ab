// Gives the database's unused space back to the device.
import type { Sql } from '~/types/platform';
import { explainFullDisk } from './transaction';

/** Moved pages pass through the log, so a step needs room for about this many. */
const PAGES_PER_STEP = 256;

export async function pragma(sql: Sql, name: string): Promise<number> {
  const [row] = await sql.query<Record<string, number>>(`PRAGMA ${name}`);
  return row?.[name] ?? 0;
}

/** Deleted rows are overwritten in the database file, but the write-ahead log keeps copies until it is emptied. */
export async function emptyLog(sql: Sql): Promise<void> {
  await sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Cuts some free pages off the file, and empties the log. Returns whether there are more. */
export async function releasePages(sql: Sql): Promise<boolean> {
  const before = await pragma(sql, 'freelist_count');
  if (before) await sql.exec(`PRAGMA incremental_vacuum(${PAGES_PER_STEP})`);
  await emptyLog(sql);
  const left = await pragma(sql, 'freelist_count');
  return left > 0 && left < before;
}

/** Writes the file anew, in the form that `releasePages` needs. It takes room for two copies of what is in use. */
export async function rebuildFile(sql: Sql): Promise<void> {
  const [main] = await sql.query<{ file: string }>('PRAGMA database_list');
  const folder = (main?.file ?? '').replace(/[^/\\]*$/, '').replaceAll("'", "''");
  try {
    // Phones would hold the temporary copy in memory, and Android has no temporary folder that SQLite knows.
    await sql.exec(`PRAGMA temp_store = FILE; PRAGMA temp_store_directory = '${folder}'`);
    await sql.exec('PRAGMA auto_vacuum = INCREMENTAL; VACUUM');
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    await sql.exec("PRAGMA temp_store = DEFAULT; PRAGMA temp_store_directory = ''");
    await emptyLog(sql);
  }
}
