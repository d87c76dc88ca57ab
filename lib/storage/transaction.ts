import { messageOf, PlainError } from '~/lib/errors';
import type { Sql } from '~/types/platform';

export class OutOfStorage extends PlainError {
  constructor() {
    super('This device is out of storage. Free some space and try again.');
  }
}

export function explainFullDisk(error: unknown): unknown {
  const isFull = /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space/i.test(messageOf(error));
  return isFull ? new OutOfStorage() : error;
}

export async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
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
