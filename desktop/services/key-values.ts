import { join } from 'node:path';
import type { KeyValueStore } from '~/types/host';
import { openSqlite } from './sql';

/** Preferences are kept in the data folder and not in the browser, whose storage changes with the port. */
export function openKeyValues(dataFolder: string): KeyValueStore & { close(): void } {
  const sql = openSqlite(join(dataFolder, 'preferences.db'));
  void sql.exec(
    'PRAGMA secure_delete = ON; CREATE TABLE IF NOT EXISTS items (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  );
  return {
    getItem: async (key) =>
      (await sql.query<{ value: string }>('SELECT value FROM items WHERE key = ?', [key]))[0]?.value ?? null,
    setItem: async (key, value) => void (await sql.query('REPLACE INTO items VALUES (?, ?)', [key, value])),
    removeItem: async (key) => void (await sql.query('DELETE FROM items WHERE key = ?', [key])),
    close: sql.close,
  };
}
