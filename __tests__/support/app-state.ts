import { act } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => (
    listeners.add(listener),
    { remove: () => listeners.delete(listener) }
  );
});

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}

/** As the system reports it: iOS passes through "inactive". */
export async function goToBackground() {
  if (Platform.OS === 'ios') await setAppState('inactive');
  await setAppState('background');
}
