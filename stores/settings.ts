import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferences } from '~/platform/preferences';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '~/types/settings';

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => preferences),
    merge: (stored) => settingsSchema.parse(stored ?? {}),
    // The app's start waits for `loadSettings`.
    skipHydration: true,
  }),
);

export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
