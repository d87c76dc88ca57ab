import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import type { Device } from '~/lib/device';
import type { KeyValueStore } from '~/types/host';
import { codeReplySchema, devicesReplySchema, grantSchema, type PairedDevice } from '~/types/sync-pairing';
import { call, NotPaired, type Connection } from './call';
import { readPairing, replacePairing } from './state';

const TOKEN_KEY = 'sync-token';
const RENEW_AFTER_SECONDS = 7 * 24 * 60 * 60;

export interface PairingRequest {
  /** As `validateServerAddress` gives it. */
  serverUrl: string;
  deviceName: string;
  /** The server's set-up key creates a library, and a code joins one. Without `separate`, a second library is a `Conflict`. */
  proof: { setupKey: string; separate?: boolean } | { code: string };
}

/**
 * The way to this device's server. A token counts only with the pairing that it was made for,
 * since the Keychain keeps it when the app is uninstalled and a backup brings the database without it.
 */
async function connect(
  device: Device,
  secrets: KeyValueStore,
  signal?: AbortSignal,
): Promise<Connection & { token: string }> {
  const pairing = await readPairing(device);
  const token = pairing && (await secrets.getItem(TOKEN_KEY));
  if (!token || jwtDecode(token).sub !== pairing.deviceId) throw new NotPaired();
  return { fetch: device.platform.fetch, serverUrl: pairing.serverUrl, token, signal };
}

/** Whether the time left has moved a week from the token's whole life: down as it ages, or up if our clock is behind. */
function needsRenewing(token: string): boolean {
  const { iat = 0, exp = 0 } = jwtDecode(token);
  const secondsLeft = exp - Date.now() / 1000;
  return Math.abs(exp - iat - secondsLeft) > RENEW_AFTER_SECONDS;
}

export async function connectWithFreshToken(
  device: Device,
  secrets: KeyValueStore,
  signal?: AbortSignal,
): Promise<Connection> {
  const connection = await connect(device, secrets, signal);
  if (!needsRenewing(connection.token)) return connection;
  const { token } = await call(connection, 'POST', 'token', grantSchema, '{}');
  await secrets.setItem(TOKEN_KEY, token);
  return { ...connection, token };
}

export async function pair(device: Device, secrets: KeyValueStore, request: PairingRequest): Promise<void> {
  const { serverUrl, deviceName, proof } = request;
  const route = 'code' in proof ? 'devices' : 'libraries';
  const body = JSON.stringify({ ...proof, deviceName });
  const server = { fetch: device.platform.fetch, serverUrl };
  // A server that is too old is found out before it makes a library or uses the code up.
  await call(server, 'GET', 'health', z.object({}));
  const { deviceId, token } = await call(server, 'POST', route, grantSchema, body);
  await secrets.setItem(TOKEN_KEY, token);
  await replacePairing(device, { deviceId, serverUrl });
}

async function revoke(connection: Connection, deviceId: string): Promise<void> {
  await call(connection, 'DELETE', `devices/${deviceId}`, z.object({}));
}

/** Forgets the server, and deletes no item anywhere. The server is told if it can be reached, but is not waited for. */
export async function unpair(device: Device, secrets: KeyValueStore): Promise<void> {
  const pairing = await readPairing(device);
  const connection = await connect(device, secrets).catch(() => null);
  await secrets.removeItem(TOKEN_KEY);
  if (!pairing) return;
  if (connection) revoke(connection, pairing.deviceId).catch(() => undefined);
  await replacePairing(device, null);
}

export async function unpairOther(device: Device, secrets: KeyValueStore, deviceId: string): Promise<void> {
  await revoke(await connect(device, secrets), deviceId);
}

export async function requestCode(device: Device, secrets: KeyValueStore): Promise<string> {
  return (await call(await connect(device, secrets), 'POST', 'codes', codeReplySchema, '{}')).code;
}

export async function listDevices(device: Device, secrets: KeyValueStore): Promise<PairedDevice[]> {
  return (await call(await connect(device, secrets), 'GET', 'devices', devicesReplySchema)).devices;
}
