import { act } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { resumeTimers, stopTimers } from './phone-timers';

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
  await act(async () => {
    // Android's overdue timers may come before the event does.
    if (state !== 'background') resumeTimers();
    [...listeners].forEach((listener) => listener(state));
  });
  if (state === 'background') stopTimers();
}

/** As the system reports it: iOS passes through "inactive". */
export async function goToBackground() {
  if (Platform.OS === 'ios') await setAppState('inactive');
  await setAppState('background');
}
