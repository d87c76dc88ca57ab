import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, StatusBar } from 'react-native';
import { toast } from 'sonner-native';
import { IconRow } from '~/components/settings/icon-row';
import { ThemeRoot } from '~/components/theme/theme-root';
import { changeSettings, loadSettings, useSettings } from '~/stores/settings';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { renderOnPhone } from '../support/phone-screen';

const mockIcon = { running: null, changes: [] };
jest.mock('expo-system-ui');
jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: () => mockIcon.running,
  async setAlternateAppIcon(name) {
    const storage = jest.requireMock('@react-native-async-storage/async-storage');
    mockIcon.changes.push({ name, stored: JSON.parse(await storage.getItem('settings')).iconName });
    // Android goes on reporting the icon that the app was opened with.
    if (jest.requireActual('react-native').Platform.OS === 'ios') mockIcon.running = name;
  },
}));

beforeEach(() => AsyncStorage.clear().then(loadSettings));

test('settings are stored, and one unreadable value resets no other', async () => {
  await changeSettings({ lockEnabled: true, appearance: 'dark' });
  await AsyncStorage.mergeItem('settings', JSON.stringify({ timeoutSec: 600 }));
  useSettings.setState(FIRST_RUN_SETTINGS);
  await loadSettings();
  expect(useSettings.getState()).toEqual({ ...FIRST_RUN_SETTINGS, lockEnabled: true, appearance: 'dark' });
});

test('settings that can’t be read stop the start, so the lock never fails open', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Unreadable'));
  await expect(loadSettings()).rejects.toThrow('Unreadable');
});

test('a change that can’t be stored is taken back', async () => {
  await changeSettings({ timeoutSec: 45 });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(changeSettings({ timeoutSec: 10 })).rejects.toThrow('out of storage');
  expect(useSettings.getState().timeoutSec).toBe(45);
});

test('the system’s bars and ground follow the appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await changeSettings({ appearance: 'dark' });
  await renderOnPhone(<ThemeRoot />);
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('hsla(240, 10%, 4%, 1)');
});

test('an icon is stored before it changes; Android warns first, and changes only once a run', async () => {
  const failure = jest.spyOn(toast, 'error');
  await renderOnPhone(<IconRow />);
  fireEvent.press(screen.getByRole('radio', { name: 'Moss' }));
  if (Platform.OS === 'android') {
    await screen.findByText(/Android closes the app/);
    expect(mockIcon.changes).toEqual([]);
    fireEvent.press(screen.getByRole('button', { name: 'Change icon' }));
  }
  await waitFor(() => expect(mockIcon.changes).toEqual([{ name: 'Moss', stored: 'Moss' }]));

  fireEvent.press(await screen.findByRole('radio', { name: 'Default' }));
  if (Platform.OS === 'android') {
    fireEvent.press(await screen.findByRole('button', { name: 'Change icon' }));
    await screen.findByText(/Close the app and open it again/);
    expect([mockIcon.changes.length, useSettings.getState().iconName]).toEqual([1, 'Moss']);
  } else {
    await waitFor(() => expect(mockIcon.changes[1]).toEqual({ name: null, stored: 'Default' }));
  }
  expect(failure).not.toHaveBeenCalled();
});
