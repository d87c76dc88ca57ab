import type { Device } from '~/lib/device';
import { TEMP_FOLDER } from '~/lib/storage/paths';

/** Finishes or clears whatever the last run of the app left half done. It runs once at each start. */
export async function recoverStorage(device: Device): Promise<void> {
  await device.platform.files.remove(TEMP_FOLDER);
}
