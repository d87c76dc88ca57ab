import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { AppState, BackHandler, Platform, Text } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { LockGate, WhileUncovered } from '~/components/lock/lock-gate';
import { LockRow } from '~/components/lock/lock-row';
import { useLock } from '~/stores/lock';
import { useSettings } from '~/stores/settings';
import { goToBackground, setAppState } from '../support/app-state';
import { renderOnPhone } from '../support/phone-screen';

const mockPhone = {};
jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => ({
  enableAppSwitcherProtection: async (strength) => void (mockPhone.protection = `blur ${strength}`),
  preventScreenCapture: async () => void (mockPhone.protection = 'secure window'),
  disableAppSwitcherProtection: async () => void (mockPhone.protection = null),
  allowScreenCapture: async () => void (mockPhone.protection = null),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  isEnrolledAsync: async () => mockPhone.hasBiometrics,
  getEnrolledLevelAsync: async () => (mockPhone.hasBiometrics ? 3 : Number(mockPhone.hasPasscode)),
  authenticateAsync: (options) => new Promise((resolve) => mockPhone.prompts.push({ options, resolve })),
}));

const isIos = Platform.OS === 'ios';
const HIDDEN_TOO = { includeHiddenElements: true };
let secondsPassed;

beforeEach(() => {
  Object.assign(mockPhone, { hasBiometrics: true, hasPasscode: true, prompts: [], protection: null });
  useLock.setState(useLock.getInitialState());
  useSettings.setState({ lockEnabled: true });
  const now = Date.now;
  secondsPassed = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + secondsPassed * 1000);
});
afterEach(() => Date.now.mockRestore());

const launch = () =>
  renderOnPhone(
    <LockGate>
      <Text>Saved page</Text>
      <LockRow />
      <WhileUncovered>
        <Text>A toast</Text>
      </WhileUncovered>
    </LockGate>,
  );

/** Face ID makes the app inactive, and Android's passcode screen sends it to the background. */
async function answerPrompt(result, seconds = 2) {
  await waitFor(() => expect(mockPhone.prompts).toHaveLength(1));
  await setAppState(isIos ? 'inactive' : 'background');
  secondsPassed += seconds;
  await act(async () => mockPhone.prompts.pop().resolve(result));
  await setAppState('active');
}

async function launchAndUnlock() {
  await launch();
  await answerPrompt({ success: true });
}

test('at launch it asks with the passcode as fallback, and mounts nothing before success', async () => {
  await launch();
  expect(mockPhone.prompts).toMatchObject([{ options: { disableDeviceFallback: false } }]);
  await answerPrompt({ success: false, error: 'user_cancel' });
  expect(mockPhone.prompts).toEqual([]);
  expect(screen.queryByText(/could not confirm/)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await answerPrompt({ success: false, error: 'lockout' });
  expect(await screen.findByText(/could not confirm/)).toBeVisible();
  expect(screen.queryByText('Saved page', HIDDEN_TOO)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await answerPrompt({ success: true }, 90);
  expect(screen.getByText('Saved page')).toBeVisible();
});

test('an app that the system starts in the background asks only once it is in front', async () => {
  AppState.currentState = 'background';
  await launch();
  expect(mockPhone.prompts).toEqual([]);
  await setAppState('active');
  await waitFor(() => expect(mockPhone.prompts).toHaveLength(1));
});

test('check 11: it locks after 60 seconds in the background, and keeps the screen behind it', async () => {
  await launchAndUnlock();
  await goToBackground();
  expect(screen.getByText('Saved page', HIDDEN_TOO)).not.toBeVisible();
  expect(screen.queryByText('A toast', HIDDEN_TOO)).toBeNull();
  secondsPassed += 61;
  await setAppState('active');
  expect(screen.getByText('Page Extractor is locked')).toBeVisible();
  expect(screen.queryByText('Saved page')).toBeNull();
  await answerPrompt({ success: true });
  expect(screen.getByText('Saved page')).toBeVisible();
});

test('the app switcher gets no picture while the lock is on, in a new window too', async () => {
  await launchAndUnlock();
  screen.unmount();
  mockPhone.protection = null;
  await launch();
  expect(mockPhone.protection).toBe(isIos ? 'blur 1' : 'secure window');
  await setAppState('inactive');
  expect(screen.UNSAFE_getByType(BlurView).props.intensity).toBe(100);
  await setAppState('active');

  fireEvent.press(screen.getByRole('switch'));
  await answerPrompt({ success: true });
  expect(useSettings.getState().lockEnabled).toBe(false);
  expect(mockPhone.protection).toBeNull();
});

test(isIos ? 'the lock lies over the system’s sheets too' : 'Back leaves the app, not the lock', async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await launch();
  if (isIos) return expect(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText(/is locked/)).toBeVisible();
  expect(onBack.mock.lastCall[1]()).toBe(true);
  expect(exit).toHaveBeenCalled();
});

test('with the passcode gone it can be turned off, and with a passcode it cannot', async () => {
  Object.assign(mockPhone, { hasBiometrics: false, hasPasscode: false });
  await launch();
  const turnOff = await screen.findByRole('button', { name: 'Turn off the lock' });
  mockPhone.hasPasscode = true;
  fireEvent.press(turnOff);
  await answerPrompt({ success: false, error: 'authentication_failed' });
  expect(screen.queryByText('Saved page', HIDDEN_TOO)).toBeNull();

  mockPhone.hasPasscode = false;
  fireEvent.press(turnOff);
  expect(await screen.findByText('Saved page')).toBeVisible();
});

test('the toggle is disabled and says why, until the user comes back with biometrics', async () => {
  useSettings.setState({ lockEnabled: false });
  mockPhone.hasBiometrics = false;
  await launch();
  await screen.findByText(/Set up a face or fingerprint/);
  expect(screen.getByRole('switch')).toBeDisabled();

  await goToBackground();
  mockPhone.hasBiometrics = true;
  secondsPassed += 300;
  await setAppState('active');
  await waitFor(() => expect(screen.getByRole('switch')).toBeEnabled());
  fireEvent.press(screen.getByRole('switch'));
  await answerPrompt({ success: true });
  expect(screen.getByRole('switch')).toBeChecked();
});
