import type { z } from 'zod';
import { MEGABYTE } from '~/types/limits';
import { MAX_REQUEST_BYTES } from '~/types/sync';
import { checkedJson, refusal } from './failures';

/** A body over the limit is dropped as it comes. Cutting the connection would keep the sender from seeing the refusal. */
export async function bodyOf<Value>(request: Request, schema: z.ZodType<Value>): Promise<Value> {
  const tooLarge = `A request may hold at most ${MAX_REQUEST_BYTES / MEGABYTE} MB.`;
  // Before `body` is touched: Node discards only a body that nobody has begun to read.
  if (Number(request.headers.get('content-length')) > MAX_REQUEST_BYTES) throw refusal(413, tooLarge);
  const pieces: Uint8Array[] = [];
  let size = 0;
  for await (const piece of (request.body ?? []) as AsyncIterable<Uint8Array>) {
    size += piece.length;
    if (size <= MAX_REQUEST_BYTES) pieces.push(piece);
  }
  if (size > MAX_REQUEST_BYTES) throw refusal(413, tooLarge);
  return checkedJson(schema, new TextDecoder().decode(Buffer.concat(pieces)));
}
