// Maps the fields of a zod schema to columns: `inArticle` is `in_article`, booleans are 0 or 1, lists and objects JSON.
import { z } from 'zod';
import type { SqlValue } from '~/types/platform';

type Values = Record<string, unknown>;

export interface Columns<Row> {
  fields: string[];
  /** For SELECT, with each column named as its field. */
  selection: string;
  /** Turns a row as `selection` gives it into the schema's type, in place. */
  decode(row: Values): Row;
}

export function columnOf(field: string): string {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

export function toSqlValue(value: unknown): SqlValue {
  // iOS cuts text at a NUL.
  if (typeof value === 'string') return value.includes('\0') ? value.replaceAll('\0', '') : value;
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'number') return value;
  if (ArrayBuffer.isView(value)) return value as Uint8Array;
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** Those of the fields that `source` has a value for. */
export function pick(source: object, fields: string[]): Values {
  const picked: Values = {};
  for (const field of fields) if ((source as Values)[field] !== undefined) picked[field] = (source as Values)[field];
  return picked;
}

function typeOf(declared: z.ZodType): string {
  const isWrapped = declared instanceof z.ZodNullable || declared instanceof z.ZodDefault;
  return isWrapped ? typeOf(declared.unwrap() as z.ZodType) : declared.type;
}

export function columnsOf<Schema extends z.ZodObject>(schema: Schema): Columns<z.infer<Schema>> {
  const fields = Object.keys(schema.shape);
  const fieldsOfType = (...types: string[]): string[] =>
    fields.filter((field) => types.includes(typeOf(schema.shape[field])));
  const booleans = fieldsOfType('boolean');
  const documents = fieldsOfType('array', 'object', 'record');

  return {
    fields,
    selection: fields.map((field) => `${columnOf(field)} AS "${field}"`).join(', '),
    decode(row) {
      for (const field of booleans) row[field] = row[field] === null ? null : row[field] === 1;
      for (const field of documents) row[field] = JSON.parse((row[field] as string | null) ?? 'null');
      return row as z.infer<Schema>;
    },
  };
}
