import { createHash, randomBytes, randomInt } from 'node:crypto';
import { cleanSecret, SECRET_ALPHABET, SETUP_KEY_LENGTH } from '~/types/sync-pairing';
import type { Database } from './database';
import { server } from './schema';

/** A secret for people to type, in groups of four. */
export function newSecret(length: number): string {
  const characters = Array.from({ length }, () => SECRET_ALPHABET[randomInt(SECRET_ALPHABET.length)]);
  return characters.join('').replace(/.{4}(?=.)/g, '$&-');
}

export function hashOf(secret: string): string {
  return createHash('sha256').update(cleanSecret(secret)).digest('hex');
}

export interface Secrets {
  tokenSecret: string;
  /** Only its hash is stored, so it is known only when it has just been made. */
  newSetupKey: string | null;
}

/** Makes the server's secrets at the first start of any instance, and reads them at later ones. */
export async function loadSecrets(db: Database, replaceSetupKey: boolean): Promise<Secrets> {
  const setupKey = newSecret(SETUP_KEY_LENGTH);
  const setupKeyHash = hashOf(setupKey);
  await db
    .insert(server)
    .values({ tokenSecret: randomBytes(32).toString('hex'), setupKeyHash })
    .onConflictDoNothing();
  if (replaceSetupKey) await db.update(server).set({ setupKeyHash });
  const [stored] = await db.select().from(server);
  return { tokenSecret: stored!.tokenSecret, newSetupKey: stored!.setupKeyHash === setupKeyHash ? setupKey : null };
}
