// The Sync card and loop on a phone, with real SQLite, a fake Keychain and the in-memory stand-in for the server.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SyncCard } from '~/components/sync/sync-card';
import { SyncLoop } from '~/components/sync/sync-loop';
import { editExtraction } from '~/lib/storage/extractions';
import { insertRecent } from '~/lib/storage/recent';
import { createHttpClient } from '~/lib/sync/http-client';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import { queryClient } from '~/stores/query-client';
import { useSettings } from '~/stores/settings';
import { pairThisDevice, unpairThisDevice } from '~/stores/sync';
import { makeExtraction } from '../factories/extraction';
import { setAppState } from '../support/app-state';
import { captureOf, tombstoneOf } from '../sync/support/records';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('~/platform/network', () => ({ useIsOffline: () => false }));
jest.mock('~/platform/picture-cache');
jest.mock('~/platform/services', () => ({
  platform: {
    sql: jest.requireActual('~/platform/sql').sql,
    fetch: jest.fn(),
    ...jest.requireActual('~/platform/files'),
  },
}));
jest.mock('~/lib/sync/http-client', () => {
  const client = jest.requireActual('../sync/support/memory-client').createMemoryClient();
  return { createHttpClient: () => client };
});

const deviceId = '00000000-0000-4000-8000-000000000001';
const token = [{ alg: 'HS256' }, { sub: deviceId }, 'signature']
  .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
  .join('.');
const server = createHttpClient();
const pull = jest.spyOn(server, 'pull');
const { fetch } = device.platform;

const letPass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000 + 5));

async function pair() {
  for (const reply of [{ status: 'ok' }, { deviceId, token }]) {
    const pieces = [Buffer.from(JSON.stringify(reply))];
    const headers = [{ name: 'sync-protocol', value: '2' }];
    fetch.mockResolvedValueOnce({ status: 200, headers, read: async () => pieces.pop() ?? null });
  }
  await act(() => pairThisDevice({ serverUrl: 'https://sync.example/', proof: { code: 'AAAAAAAA' } }));
  await letPass(0);
}

async function save() {
  const item = makeExtraction();
  await device.db.transaction((sql) => insertRecent(sql, item));
  await editExtraction(device, item.id, { fields: { saved: true } });
  return item.id;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server.release();
  pull.mockClear();
  clearPictureCaches.mockClear();
  fetch.mockReset().mockRejectedValue(new Error('The Internet connection appears to be offline.'));
  render(
    <QueryClientProvider client={queryClient}>
      <SyncLoop />
      <SyncCard />
    </QueryClientProvider>,
  );
  await letPass(0);
});
afterEach(async () => {
  await act(unpairThisDevice);
  queryClient.clear();
  jest.useRealTimers();
});

test('sync is off and silent at first, even with a token that an earlier install left', async () => {
  mockKeychain.set('sync-token', { value: token });
  await save();
  await letPass(600);
  expect(screen.getByLabelText('Cloud sync')).not.toBeChecked();
  expect([fetch.mock.calls, pull.mock.calls]).toEqual([[], []]);
});

test('pairing keeps the token in the Keychain for this device only, and syncs once', async () => {
  await pair();
  expect([...mockKeychain.values()]).toEqual([{ value: token, keychainAccessible: 'this device only' }]);
  expect(pull).toHaveBeenCalledTimes(1);
  expect(useSettings.getState().lastSyncAt).not.toBeNull();
});

test('it syncs soon after a change, every minute and on coming to the front, until it is turned off', async () => {
  await pair();
  const id = await save();
  await letPass(2);
  expect(server.changes.at(-1).id).toBe(id);
  await letPass(60);
  await setAppState('active');
  await letPass(0);
  expect(pull).toHaveBeenCalledTimes(4);

  fireEvent.press(screen.getByLabelText('Cloud sync'));
  await save();
  await letPass(600);
  expect(pull).toHaveBeenCalledTimes(4);
});

test('a delete from another device drops the pictures that are kept in memory', async () => {
  const id = await save();
  await pair();
  expect(clearPictureCaches).not.toHaveBeenCalled();
  server.changes.push(tombstoneOf(id, '2100-01-01T00:00:00.000Z'));
  await letPass(60);
  expect(clearPictureCaches).toHaveBeenCalledTimes(1);
});

test('a failure shows beside the last-sync time, and retries back off whatever is saved meanwhile', async () => {
  await pair();
  const { lastSyncAt } = useSettings.getState();
  server.behaviour = 'fail';
  pull.mockClear();
  fireEvent.press(screen.getByLabelText('Sync now'));
  await save();
  await letPass(2 + 4 + 8 + 16 + 32 + 60);
  expect(pull).toHaveBeenCalledTimes(6);
  expect(screen.getByText('The server is down.')).toBeOnTheScreen();
  expect(useSettings.getState().lastSyncAt).toBe(lastSyncAt);

  server.release();
  await setAppState('active');
  await letPass(0);
  expect(screen.queryByText('Sync failed')).toBeNull();
});

test('a 401 offers to pair again', async () => {
  server.behaviour = '401';
  await pair();
  expect(screen.getByLabelText('Pair again')).toBeOnTheScreen();
});

test('unpairing works offline and in mid-sync, and the late reply changes nothing', async () => {
  server.behaviour = 'delay';
  await pair();
  const late = makeExtraction();
  server.changes.push(captureOf(late));
  await act(unpairThisDevice);
  server.release();
  await letPass(600);

  expect(await device.db.read((sql) => sql.query('SELECT 1 FROM extractions WHERE id = ?', [late.id]))).toEqual([]);
  expect([mockKeychain.size, pull.mock.calls.length]).toEqual([0, 1]);
  expect(useSettings.getState()).toMatchObject({ syncEnabled: false, lastSyncAt: null });
  expect(screen.queryByText('Last sync')).toBeNull();
});
