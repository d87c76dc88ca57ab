import { saveToLibrary } from '~/lib/library/save';
import { device } from '~/platform/device';
import { whenStored } from './runs';
import { useSettings } from './settings';

/** Saves a result and starts its downloads, if the settings ask for them. Resolves once its text is safe. */
export async function saveResult(id: string): Promise<void> {
  await whenStored(id);
  await saveToLibrary(device, id, { downloadFiles: useSettings.getState().autoDownloadImages });
}
