import type { Device } from '~/lib/device';
import { fetchPreview } from '~/lib/downloads/previews';
import { PlainError } from '~/lib/errors';
import type { Extraction } from '~/types/extraction';
import { composePage } from './compose';
import type { PageFile } from './page-files';
import { readFromDevice } from './readers';

const LARGEST_EMBEDDED_BYTES = 16 * 1024;

export interface ViewedPage {
  html: string;
  missingFiles: number;
}

/** The document for the app's viewer. A saved item is shown from its files alone; an unsaved one's are fetched. */
export async function composeForView(
  device: Device,
  extraction: Extraction,
  signal?: AbortSignal,
): Promise<ViewedPage> {
  function requireAvailable({ localPath }: PageFile): void {
    if (extraction.saved && !localPath) throw new PlainError('It is not on the device.');
  }

  const { pieces, missingFiles } = await composePage(extraction, {
    signal,
    async read(file) {
      requireAvailable(file);
      return readFromDevice(device, extraction, file, signal);
    },
    // Fonts and masks need CORS, which a file on the device lacks, so small files and all fonts are embedded.
    async locate(file) {
      requireAvailable(file);
      if (!file.image) return undefined;
      const { localPath, bytes } = file.localPath
        ? file.image
        : await fetchPreview(device, extraction, file.image, signal);
      return (bytes ?? 0) > LARGEST_EMBEDDED_BYTES ? device.platform.files.uri(localPath!) : undefined;
    },
  });
  return { html: pieces.join(''), missingFiles };
}
