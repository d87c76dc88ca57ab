import { changeSettings } from './settings';

/** Works offline, and deletes no item here or anywhere else. */
export async function unpairThisDevice(): Promise<void> {
  changeSettings({ syncEnabled: false, lastSyncAt: null });
}
