import type { Device } from '~/lib/device';
import type { SyncClient } from '~/types/sync';
import { NotPaired } from './call';
import { pullAll } from './pull';
import { pushAll } from './push';
import { readPairing } from './state';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** One whole sync. Each step is stored as it ends, so a sync that fails or is stopped loses no ground. */
export async function syncLibrary(device: Device, client: SyncClient, signal?: AbortSignal): Promise<void> {
  const pairing = await readPairing(device);
  if (!pairing) throw new NotPaired();
  await pullAll(device, client, pairing, signal);
  if (await pushAll(device, client, pairing, signal)) await pullAll(device, client, pairing, signal);
}

/** The wait before the next try, after `earlierRetries` have failed too. */
export function retryDelay(earlierRetries: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** earlierRetries, LONGEST_RETRY_MS);
}
