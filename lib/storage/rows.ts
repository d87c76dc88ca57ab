import type { Sql, SqlValue } from '~/types/platform';
import { columnOf, toSqlValue } from './columns';

type Values = Record<string, unknown>;

const ROWS_PER_STATEMENT = 1000;

export async function insertRow(sql: Sql, table: string, values: Values): Promise<void> {
  const fields = Object.keys(values);
  const statement = `INSERT INTO ${table} (${fields.map(columnOf).join()}) VALUES (${fields.map(() => '?').join()})`;
  await sql.query(statement, Object.values(values).map(toSqlValue));
}

/** Rows travel as one JSON parameter, since on a phone each bound value is a native call. */
export async function insertRows(sql: Sql, table: string, fields: string[], rows: unknown[][]): Promise<void> {
  const values = fields.map((_, index) => `value ->> ${index}`);
  const statement = `INSERT INTO ${table} (${fields.map(columnOf).join()}) SELECT ${values.join()} FROM json_each(?)`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT).map((row) => row.map(toSqlValue));
    await sql.query(statement, [JSON.stringify(batch)]);
  }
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
