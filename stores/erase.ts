// Settings' two destructive actions. Each first stops whatever could write again.
import { create } from 'zustand';
import { clearDownloadedFiles, deleteAllData } from '~/lib/library/space';
import { fillReserve, releaseReserve } from '~/lib/storage/reserve';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { useBackupOutcome } from './backup';
import { batch } from './batch';
import { LISTS_KEY, queryClient } from './query-client';
import { changeSettings, useSettings } from './settings';
import { unpairThisDevice } from './sync';
import { cancelAllTasks } from './tasks';

/** How often everything was erased. The tabs are mounted anew each time, so that nothing typed in them stays. */
export const useEraseCount = create(() => 0);

export async function eraseDownloads(): Promise<void> {
  await clearDownloadedFiles(device);
  await clearPictureCaches();
}

export async function eraseEverything(): Promise<void> {
  // Unpairing changes the settings, which a full disk would refuse.
  await releaseReserve(device.platform.files);
  await unpairThisDevice();
  await batch.cancel();
  await cancelAllTasks();
  await device.signIns.signOut();
  await device.signIns.setStays(false);
  await deleteAllData(device);
  useBackupOutcome.setState(null, true);
  void fillReserve(device.platform.files);
  await clearPictureCaches();
  // A list that is out of sight would keep its titles until it is next shown.
  await queryClient.resetQueries({ queryKey: [LISTS_KEY] });
  // Last, so that the lock holds if anything is left. The icon stays, since Android closes the app to change it.
  await changeSettings({ ...FIRST_RUN_SETTINGS, iconName: useSettings.getState().iconName });
  useEraseCount.setState((count) => count + 1);
}
