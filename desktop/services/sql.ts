import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import type { Sql, SqlValue } from '~/types/platform';

export function openSqlite(path: string): Sql & { close(): void } {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(path);
  return {
    exec: async (script) => void connection.exec(script),
    async query<Row>(text: string, parameters: SqlValue[] = []) {
      const statement = connection.prepare<SqlValue[], Row>(text);
      if (statement.reader) return statement.all(...parameters);
      statement.run(...parameters);
      return [];
    },
    gzip: (text) => promisify(gzip)(text),
    gunzip: async (bytes) => (await promisify(gunzip)(bytes)).toString(),
    close: () => void connection.close(),
  };
}
