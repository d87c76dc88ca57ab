// A large record arrives in pieces, so that a slow link can carry it and a cut one can resume. A device has one upload.
import { and, desc, eq, ne } from 'drizzle-orm';
import { utf8Length } from '~/lib/text/utf8';
import { MAX_RECORD_BYTES, RECORD_TOO_LARGE, type Piece } from '~/types/sync';
import type { Database } from './database';
import { refusal } from './failures';
import { devices, pieces } from './schema';

/** Adds the piece if it is the next one, and returns how much of the upload is here. */
export function receivePiece(db: Database, deviceId: string, { upload, offset, text }: Piece): Promise<number> {
  const own = eq(pieces.deviceId, deviceId);
  return db.transaction(async (tx) => {
    // A request that the device gave up on may still arrive, beside its repeat.
    await tx.select().from(devices).where(eq(devices.id, deviceId)).for('no key update');
    await tx.delete(pieces).where(and(own, ne(pieces.upload, upload)));
    const [last = { endsAt: 0, bytesSoFar: 0 }] = await tx
      .select({ endsAt: pieces.endsAt, bytesSoFar: pieces.bytesSoFar })
      .from(pieces)
      .where(own)
      .orderBy(desc(pieces.endsAt))
      .limit(1);
    if (offset !== last.endsAt || !text) return last.endsAt;

    const piece = { endsAt: offset + text.length, bytesSoFar: last.bytesSoFar + utf8Length(text) };
    if (piece.bytesSoFar > MAX_RECORD_BYTES) throw refusal(413, RECORD_TOO_LARGE);
    await tx.insert(pieces).values({ deviceId, upload, ...piece, json: JSON.stringify(text) });
    return piece.endsAt;
  });
}

/** Removes an upload, and returns its text. */
export async function takeUpload(db: Database, deviceId: string, upload: string): Promise<string> {
  const rows = await db
    .delete(pieces)
    .where(and(eq(pieces.deviceId, deviceId), eq(pieces.upload, upload)))
    .returning({ endsAt: pieces.endsAt, json: pieces.json });
  if (!rows.length) throw refusal(409, 'The server does not have that upload. It must be sent again.');
  return rows
    .sort((a, b) => a.endsAt - b.endsAt)
    .map(({ json }) => JSON.parse(json) as string)
    .join('');
}
