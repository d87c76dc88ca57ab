import type { z } from 'zod';
import { TimedOut } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { utf8Length } from '~/lib/text/utf8';
import {
  MAX_RECORD_BYTES,
  pieceReplySchema,
  pullReplySchema,
  pushReplySchema,
  RECORD_TOO_LARGE,
  type Piece,
  type PushReply,
  type SyncClient,
} from '~/types/sync';
import { call, Refused, type Connection } from './call';

/** How many characters one request carries. A phone can't see how far a request has got, so each must fit the timeout. */
const PORTION = { min: 16_384, max: 262_144 };
const QUICK_MS = 2000;

interface Outgoing {
  /** The same for the same text, so that an upload can resume. */
  name: string;
  json: string;
}

/** Never cuts between the halves of a surrogate pair, which would not survive being sent. */
function cut(text: string, offset: number, length: number): string {
  return text.slice(offset, offset + length).replace(/[\ud800-\udbff]$/, '');
}

/** Keep one client for as long as the app runs: it learns how much the link can carry. */
export function createHttpClient(connect: (signal?: AbortSignal) => Promise<Connection>): SyncClient {
  let portion = PORTION.max;

  async function post<Reply>(to: Connection, path: string, schema: z.ZodType<Reply>, body: string): Promise<Reply> {
    const started = Date.now();
    try {
      const reply = await call(to, 'POST', path, schema, body);
      if (body.length > portion / 2 && Date.now() - started < QUICK_MS) portion = Math.min(portion * 2, PORTION.max);
      return reply;
    } catch (error) {
      if (error instanceof TimedOut) portion = Math.max(portion / 4, PORTION.min);
      throw error;
    }
  }

  async function upload(to: Connection, { name, json }: Outgoing, since: string): Promise<PushReply> {
    if (utf8Length(json) > MAX_RECORD_BYTES) throw new Refused(RECORD_TOO_LARGE);
    for (let offset = 0; offset < json.length;) {
      const piece: Piece = { upload: name, offset, text: cut(json, offset, portion) };
      const { received } = await post(to, 'sync/pieces', pieceReplySchema, JSON.stringify(piece));
      if (received <= offset) throw new PlainError('The server lost part of a large item. It will be sent again.');
      offset = received;
    }
    return call(to, 'POST', 'sync', pushReplySchema, JSON.stringify({ since, upload: name }));
  }

  async function send(to: Connection, records: Outgoing[], since: string): Promise<PushReply> {
    if (records.reduce((length, { json }) => length + json.length, 0) <= portion) {
      const body = `{"since":"${since}","records":[${records.map(({ json }) => json).join()}]}`;
      return post(to, 'sync', pushReplySchema, body);
    }
    if (records.length === 1) return upload(to, records[0]!, since);
    const half = Math.ceil(records.length / 2);
    const afterFirstHalf = await send(to, records.slice(0, half), since);
    return send(to, records.slice(half), afterFirstHalf.since);
  }

  return {
    pull: async (since, signal) => call(await connect(signal), 'GET', `sync?since=${since}`, pullReplySchema),
    async push(records, since, signal) {
      const outgoing = records.map((record): Outgoing => {
        const json = JSON.stringify(record);
        return { name: `${record.id}_${record.kind}_${record.updatedAt}_${json.length}`, json };
      });
      return send(await connect(signal), outgoing, since);
    },
  };
}
