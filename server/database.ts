import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { logFailure } from './failures';

/** A database, or a transaction on one. */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Database;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const CONNECT_TIMEOUT_MS = 10_000;

export function openPostgres(url: string): OpenDatabase {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, these events would end the process when PostgreSQL restarts. The pool makes new connections by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (error) => logFailure('A database connection', error)));
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}

export async function runStatements(db: Database, statements: string[]): Promise<void> {
  for (const statement of statements) await db.execute(sql.raw(statement));
}
