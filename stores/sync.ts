import { queryOptions } from '@tanstack/react-query';
import { createHttpClient } from '~/lib/sync/http-client';
import { connectWithFreshToken, pair, unpair, type PairingRequest } from '~/lib/sync/pairing';
import { applyKeptRecords } from '~/lib/sync/pull';
import { hasWaitingChanges } from '~/lib/sync/push';
import { retryDelay, syncLibrary } from '~/lib/sync/run';
import { forgetRefusals, readSyncStatus } from '~/lib/sync/state';
import { device } from '~/platform/device';
import { readDeviceName } from '~/platform/device-name';
import { secrets } from '~/platform/secrets';
import { LISTS_KEY, queryClient } from './query-client';
import { changeSettings, useSettings } from './settings';

const client = createHttpClient((signal) => connectWithFreshToken(device, secrets, signal));

/** The pairing, and what could not be synced. It is read from this device alone. */
export const syncStatusQuery = queryOptions({ queryKey: [LISTS_KEY, 'sync'], queryFn: () => readSyncStatus(device) });

function refreshStatus(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: syncStatusQuery.queryKey });
}

/** Fetching this query is a sync. While it waits to retry, `failureReason` says why. */
export const syncQuery = queryOptions({
  queryKey: ['sync'],
  async queryFn({ signal }) {
    await syncLibrary(device, client, signal).finally(refreshStatus);
    if (!signal.aborted) await changeSettings({ lastSyncAt: new Date().toISOString() });
    return { changedMeanwhile: await hasWaitingChanges(device) };
  },
  staleTime: 0,
  retry: true,
  retryDelay,
});

const SYNC = { queryKey: syncQuery.queryKey };

export function stopSync(): Promise<void> {
  return queryClient.cancelQueries(SYNC);
}

/** Starts a sync if sync is on, unless one is running or waiting to retry. */
function startSync(): void {
  void queryClient.refetchQueries({ ...SYNC, type: 'active' }, { cancelRefetch: false });
}

export async function syncIfChanged(): Promise<void> {
  if (await hasWaitingChanges(device)) startSync();
}

/** Cuts the wait before a retry short, for when the cause may have gone. */
export async function wakeSync(): Promise<void> {
  if (queryClient.getQueryState(syncQuery.queryKey)?.fetchFailureReason) await stopSync();
  startSync();
}

/** Also tries again the items that were refused or could not be read. */
export async function syncNow(): Promise<void> {
  await stopSync();
  await forgetRefusals(device);
  await applyKeptRecords(device);
  startSync();
}

export async function pairThisDevice(request: Omit<PairingRequest, 'deviceName'>): Promise<void> {
  await pair(device, secrets, { ...request, deviceName: await readDeviceName() });
  await stopSync();
  await refreshStatus();
  await changeSettings({ syncEnabled: true, lastSyncAt: null });
  startSync();
}

/** Works offline, and deletes no item here or anywhere else. */
export async function unpairThisDevice(): Promise<void> {
  // With nothing to undo, nothing is written, so that "Delete all data" can go on with a full disk.
  const { syncEnabled, lastSyncAt } = useSettings.getState();
  await Promise.all([
    stopSync(),
    (syncEnabled || lastSyncAt) && changeSettings({ syncEnabled: false, lastSyncAt: null }),
  ]);
  await unpair(device, secrets);
  await refreshStatus();
}
