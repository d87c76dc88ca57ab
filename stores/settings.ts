import { create } from 'zustand';
import { explainFullDisk } from '~/lib/storage/transaction';
import { preferences } from '~/platform/preferences';
import { FIRST_RUN_SETTINGS, storedSettingsSchema, type Settings } from '~/types/settings';

const STORAGE_KEY = 'settings';

export const useSettings = create<Settings>(() => FIRST_RUN_SETTINGS);

let stored = FIRST_RUN_SETTINGS;

/** Rejects if they can't be read: going on with the defaults would turn the lock off. */
export async function loadSettings(): Promise<void> {
  stored = storedSettingsSchema.parse(JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? '{}'));
  useSettings.setState(stored);
}

/** Takes effect at once. If it can't be stored, it is taken back and the promise rejects. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  useSettings.setState(change);
  const changed = useSettings.getState();
  try {
    await preferences.setItem(STORAGE_KEY, JSON.stringify(changed));
    stored = changed;
  } catch (error) {
    if (useSettings.getState() === changed) useSettings.setState(stored);
    throw explainFullDisk(error);
  }
}
