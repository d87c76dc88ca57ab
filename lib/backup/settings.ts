import { FIRST_RUN_SETTINGS, storedSettingsSchema, type Settings } from '~/types/settings';

/** These belong to one device. A file must not turn the lock off, and Android closes the app to change its icon. */
const STAYS_ON_DEVICE: (keyof Settings)[] = ['lockEnabled', 'staySignedIn', 'syncEnabled', 'lastSyncAt', 'iconName'];

function only(settings: Settings, test: (name: keyof Settings) => boolean): Partial<Settings> {
  return Object.fromEntries(Object.entries(settings).filter(([name]) => test(name as keyof Settings)));
}

export function settingsToBackUp(settings: Settings): Partial<Settings> {
  return only(settings, (name) => !STAYS_ON_DEVICE.includes(name));
}

/** Settings have no dates, so one that was changed on this device counts as newer than the backup's. */
export function settingsToRestore(backedUp: object, current: Settings): Partial<Settings> {
  const theirs = storedSettingsSchema.parse(backedUp);
  const isChanged = (settings: Settings, name: keyof Settings): boolean =>
    JSON.stringify(settings[name]) !== JSON.stringify(FIRST_RUN_SETTINGS[name]);
  return only(
    theirs,
    (name) => !STAYS_ON_DEVICE.includes(name) && isChanged(theirs, name) && !isChanged(current, name),
  );
}
