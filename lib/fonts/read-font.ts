import { pacedBase64 } from '~/lib/async/paced-base64';
import { pacer } from '~/lib/async/pacer';
import type { Device } from '~/lib/device';
import { accessFor } from '~/lib/extraction/access';
import { fetchFile } from '~/lib/sources/fetch-file';
import type { ExtractionSummary } from '~/types/extraction';

export interface FontFile {
  base64: string;
  sizeBytes: number;
}

/** Fetches a font as its page would. Nothing is kept on the device. */
export async function readFont(
  device: Device,
  page: ExtractionSummary,
  url: string,
  signal?: AbortSignal,
): Promise<FontFile> {
  const { bytes } = await fetchFile(device.platform.fetch, url, accessFor(device, page), signal);
  return { base64: await pacedBase64(bytes, pacer(signal)), sizeBytes: bytes.length };
}
