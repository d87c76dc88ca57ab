import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useIsOffline } from '~/platform/network';
import { goToBackground, setAppState } from '../support/app-state';

const mockNetwork = { state: {}, listeners: new Set() };
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockNetwork.state,
  addNetworkStateListener(listener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

const report = (state) => act(async () => mockNetwork.listeners.forEach((listener) => listener(state)));

test('only a plain "not connected" is offline', async () => {
  mockNetwork.state = { isConnected: false };
  const { result } = renderHook(useIsOffline);
  await waitFor(() => expect(result.current).toBe(true));
  for (const state of [{}, { isConnected: true, isInternetReachable: false }]) {
    await report(state);
    expect(result.current).toBe(false);
  }
});

test('being cut off in the background ends on return, though no event says so', async () => {
  mockNetwork.state = { isConnected: true };
  const { result } = renderHook(useIsOffline);
  await goToBackground();
  await report({ isConnected: false });
  expect(result.current).toBe(true);
  await setAppState('active');
  expect(result.current).toBe(false);
});
