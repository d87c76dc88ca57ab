import { and, eq, gt } from 'drizzle-orm';
import { CODE_LENGTH, CODE_MINUTES, type PairedDevice } from '~/types/sync-pairing';
import type { Database } from './database';
import { refusal } from './failures';
import { requireGuessesLeft } from './guesses';
import { devices, libraries, pairingCodes, server, wrongGuesses } from './schema';
import { hashOf, newSecret } from './secrets';

const MINUTE_MS = 60_000;

export interface Applicant {
  deviceName: string;
  /** As `senderOf` gives it. */
  sender: string;
}

/**
 * Pairs a device with the library that `findLibrary` names, and returns the device's id. If it names none, that is a
 * wrong guess. The server's row is locked meanwhile, so that guesses made at once, on any instance, all count.
 */
async function admit(
  db: Database,
  { deviceName: name, sender }: Applicant,
  wrongGuess: string,
  findLibrary: (tx: Database, setupKeyHash: string) => Promise<{ id: string }[]>,
): Promise<string> {
  const device = await db.transaction(async (tx) => {
    const [row] = await tx.select().from(server).for('update');
    const now = Date.now();
    await requireGuessesLeft(tx, sender, now);
    const [library] = await findLibrary(tx, row!.setupKeyHash);
    if (library)
      return (await tx.insert(devices).values({ libraryId: library.id, name, pairedAt: now }).returning())[0];
    await tx.insert(wrongGuesses).values({ sender, madeAt: now });
    return null;
  });
  if (!device) throw refusal(403, wrongGuess);
  return device.id;
}

export function createLibrary(
  db: Database,
  { setupKey, separate }: { setupKey: string; separate: boolean },
  applicant: Applicant,
): Promise<string> {
  return admit(db, applicant, 'That is not this server’s set-up key.', async (tx, setupKeyHash) => {
    if (hashOf(setupKey) !== setupKeyHash) return [];
    if (!separate && (await tx.$count(libraries))) throw refusal(409, 'This server already has a library.');
    return tx.insert(libraries).values({ createdAt: Date.now() }).returning();
  });
}

export function joinLibrary(db: Database, code: string, applicant: Applicant): Promise<string> {
  return admit(db, applicant, 'That code is wrong, used or expired. Get a new one on a paired device.', (tx) =>
    tx
      .delete(pairingCodes)
      .where(and(eq(pairingCodes.codeHash, hashOf(code)), gt(pairingCodes.expiresAt, Date.now())))
      .returning({ id: pairingCodes.libraryId }),
  );
}

/** Replaces the library's pairing code. It ends early if the device that made it is unpaired. */
export async function newPairingCode(db: Database, libraryId: string, madeBy: string | null): Promise<string> {
  const code = newSecret(CODE_LENGTH);
  const values = { madeBy, codeHash: hashOf(code), expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS };
  await db
    .insert(pairingCodes)
    .values({ libraryId, ...values })
    .onConflictDoUpdate({ target: pairingCodes.libraryId, set: values });
  return code;
}

export async function listDevices(db: Database, libraryId: string): Promise<PairedDevice[]> {
  const rows = await db.select().from(devices).where(eq(devices.libraryId, libraryId)).orderBy(devices.pairedAt);
  return rows.map(({ id, name, pairedAt }) => ({ id, name, pairedAt: new Date(pairedAt).toISOString() }));
}

/** The library's records stay, even if this was its last device. */
export async function removeDevice(db: Database, libraryId: string, id: string): Promise<void> {
  await db.delete(devices).where(and(eq(devices.libraryId, libraryId), eq(devices.id, id)));
}
