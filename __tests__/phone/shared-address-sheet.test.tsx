import { PortalHost } from '@rn-primitives/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { SharedAddressSheet } from '~/components/shared-address/shared-address-sheet';
import { enqueue } from '~/lib/batch/queue';
import { useIsOffline } from '~/platform/network';
import { startRun } from '~/stores/runs';
import { setSharedText } from '~/stores/shared-text';

jest.mock('~/platform/network');
jest.mock('~/platform/device', () => ({ device: { onChange: () => undefined } }));
jest.mock('~/lib/library/saved-copy', () => ({ findSavedCopy: async () => undefined }));
jest.mock('~/stores/runs', () => ({ startRun: jest.fn(() => 'new') }));
jest.mock('~/lib/batch/queue', () => ({ enqueue: jest.fn(async () => ({ added: 2, merged: 0 })) }));

const client = new QueryClient();
const Blank = () => null;

function Root() {
  return (
    <QueryClientProvider client={client}>
      <Stack />
      <PortalHost />
      <SharedAddressSheet />
    </QueryClientProvider>
  );
}

/** The share finds the app running, with a Result open. */
function shareOverResult(text) {
  const tabs = { '(tabs)/_layout': () => <Tabs />, '(tabs)/index': Blank, '(tabs)/batch': Blank };
  renderRouter({ _layout: Root, ...tabs, 'result/[id]': Blank });
  act(() => router.push('/result/old'));
  act(() => setSharedText(text));
}

beforeEach(() => {
  jest.clearAllMocks();
  useIsOffline.mockReturnValue(false);
});

test('check 10: Add to Batch queue takes every shared address and goes back to the Batch tab', async () => {
  shareOverResult('Two pages: https://a.org/1 and https://b.org/2.');
  fireEvent.press(screen.getByRole('button', { name: 'Add to Batch queue' }));
  await waitFor(() => expect(screen).toHavePathname('/batch'));
  expect(enqueue).toHaveBeenCalledWith(expect.anything(), ['https://a.org/1', 'https://b.org/2']);
  expect(router.canDismiss()).toBe(false);
  expect(startRun).not.toHaveBeenCalled();
});

test('Extract now opens a new Result, and only then is anything fetched', () => {
  shareOverResult('https://a.org/1');
  expect(startRun).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Extract now' }));
  expect(startRun).toHaveBeenCalledWith('https://a.org/1', undefined);
  expect(screen).toHavePathname('/result/new');
  expect(screen.queryByText('Shared address')).toBeNull();
});

test('offline, the address can only be queued', () => {
  useIsOffline.mockReturnValue(true);
  shareOverResult('https://a.org/1');
  expect(screen.getByRole('button', { name: 'Extract now' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add to Batch queue' })).toBeEnabled();
});
