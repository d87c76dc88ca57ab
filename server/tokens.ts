import { eq } from 'drizzle-orm';
import { sign, verify } from 'hono/jwt';
import { idSchema } from '~/types/sync';
import type { Grant } from '~/types/sync-pairing';
import type { Database } from './database';
import { refusal } from './failures';
import { devices, type DeviceRow } from './schema';

/** Long, since a tablet can lie in a drawer for months. Unpairing ends a token at once. */
const TOKEN_SECONDS = 365 * 24 * 60 * 60;
const ALGORITHM = 'HS256';

export async function grantFor(deviceId: string, secret: string): Promise<Grant> {
  const iat = Math.floor(Date.now() / 1000);
  return { deviceId, token: await sign({ sub: deviceId, iat, exp: iat + TOKEN_SECONDS }, secret, ALGORITHM) };
}

/** The paired device that an Authorization header stands for. */
export async function authenticate(db: Database, secret: string, authorization = ''): Promise<DeviceRow> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';
  // The instance that made the token may have a clock that is ahead of ours.
  const claims = await verify(token, secret, { alg: ALGORITHM, iat: false }).catch(() => null);
  const id = idSchema.safeParse(claims?.sub).data;
  const [device] = id ? await db.select().from(devices).where(eq(devices.id, id)) : [];
  if (!device) throw refusal(401, 'This device is not paired with the server.');
  return device;
}
