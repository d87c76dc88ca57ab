import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { APP_ICONS } from '~/lib/app-icons';
import { PlainError } from '~/lib/errors';

export const ICON_CHANGE_CLOSES_APP = Platform.OS === 'android';

let lastChosen: string | null | undefined;

export async function changeAppIcon(name: string): Promise<void> {
  // Android replaces the icon that the app was opened with, so a second change would leave two on the home screen.
  if (lastChosen !== undefined && lastChosen !== getAppIconName()) {
    throw new PlainError('Close the app and open it again before you choose another icon.');
  }
  const alternate = name === APP_ICONS[0].name ? null : name;
  await setAlternateAppIcon(alternate);
  lastChosen = alternate;
}

/** The system keeps the icon between launches. */
export function restoreAppIcon(_name: string): void {}
