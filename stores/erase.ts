// Settings' two destructive actions. Each first stops whatever could write again.
import { clearDownloadedFiles, deleteAllData } from '~/lib/library/space';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { batch } from './batch';
import { changeSettings, useSettings } from './settings';
import { unpairThisDevice } from './sync';
import { cancelAllTasks } from './tasks';

export async function eraseDownloads(): Promise<void> {
  await clearDownloadedFiles(device);
  await clearPictureCaches();
}

export async function eraseEverything(): Promise<void> {
  await unpairThisDevice();
  await batch.cancel();
  await cancelAllTasks();
  await deleteAllData(device);
  await clearPictureCaches();
  // Last, so that the lock holds if anything is left. The icon stays, since Android closes the app to change it.
  await changeSettings({ ...FIRST_RUN_SETTINGS, iconName: useSettings.getState().iconName });
}
