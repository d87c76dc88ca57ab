import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { editExtraction } from '~/lib/storage/extractions';

export interface SaveOptions {
  /** Whether the item's images, sources and favicon download afterwards. */
  downloadFiles: boolean;
}

/** Puts a stored result into the library. Resolves once its text is safe; its files follow. */
export async function saveToLibrary(device: Device, id: string, _options: SaveOptions): Promise<void> {
  if (!(await editExtraction(device, id, { fields: { saved: true } }))) {
    throw new PlainError('This result is no longer on the device. Extract the page again.');
  }
}
