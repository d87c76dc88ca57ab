import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '~/types/platform';
import { viewGzip } from './web-views/gzip-view';

let opened: Promise<SQLiteDatabase> | undefined;

/** It is never closed: closing frees the search index's own statements, which can crash the app. */
function connection(): Promise<SQLiteDatabase> {
  return (opened ??= openDatabaseAsync('library.db', { finalizeUnusedStatementsBeforeClosing: false }));
}

export const sql: Sql = {
  ...viewGzip,
  exec: async (script) => (await connection()).execAsync(script),
  query: async (statement, parameters = []) => (await connection()).getAllAsync(statement, parameters),
};
