import { HTTPException } from 'hono/http-exception';
import type { ClientErrorStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';
import { describeIssue } from '~/types/sync';

/** A request that we turn down. Its message is for the user. */
export function refusal(status: ClientErrorStatusCode, message: string): HTTPException {
  return new HTTPException(status, { message });
}

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data, error } = schema.safeParse(value);
  if (error) throw refusal(400, `The request is not valid (${describeIssue(error)}).`);
  return data;
}

export function checkedJson<Value>(schema: z.ZodType<Value>, text: string): Value {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw refusal(400, 'The request is not valid JSON.');
  }
  return checked(schema, value);
}

/** Drizzle wraps the driver's error in one that quotes the query's parameters. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

/** Logs the kind of error and never its message, which can quote a record or a token. */
export function logFailure(what: string, error: unknown): void {
  const { name, code } = rootCause(error);
  console.error(`${what} failed: ${code ?? name}`);
}
