import type { Sql, SqlValue } from '~/types/platform';
import { columnOf, toSqlValue } from './columns';

type Values = Record<string, unknown>;

export async function insertRow(sql: Sql, table: string, values: Values, onConflict = ''): Promise<void> {
  const fields = Object.keys(values);
  const statement = `INSERT INTO ${table} (${fields.map(columnOf).join()}) VALUES (${fields.map(() => '?').join()})`;
  await sql.query(`${statement} ${onConflict}`, Object.values(values).map(toSqlValue));
}

/** If the table has a row with the same key, its other columns stay as they are. */
export function upsertRow(sql: Sql, table: string, values: Values): Promise<void> {
  const changes = Object.keys(values).map((field) => `${columnOf(field)} = excluded.${columnOf(field)}`);
  return insertRow(sql, table, values, `ON CONFLICT DO UPDATE SET ${changes.join()}`);
}

export async function updateRow(sql: Sql, table: string, key: Values, values: Values): Promise<void> {
  const equalities = (record: Values): string[] => Object.keys(record).map((field) => `${columnOf(field)} = ?`);
  if (!Object.keys(values).length) return;
  const statement = `UPDATE ${table} SET ${equalities(values).join()} WHERE ${equalities(key).join(' AND ')}`;
  await sql.query(statement, [...Object.values(values), ...Object.values(key)].map(toSqlValue));
}

/** The column `value` of a query. It comes as one JSON array, which is many times quicker than a row for each. */
export async function selectList<Value>(sql: Sql, query: string, parameters: SqlValue[] = []): Promise<Value[]> {
  const [row] = await sql.query<{ list: string }>(`SELECT json_group_array(value) AS list FROM (${query})`, parameters);
  return JSON.parse(row?.list ?? '[]');
}

/** Like `selectList`, for the columns `key` and `value`. */
export async function selectPairs<Key, Value>(
  sql: Sql,
  query: string,
  parameters: SqlValue[] = [],
): Promise<[Key, Value][]> {
  const pairs = `SELECT json_group_array(json_array(key, value)) AS list FROM (${query})`;
  const [row] = await sql.query<{ list: string }>(pairs, parameters);
  return JSON.parse(row?.list ?? '[]');
}
