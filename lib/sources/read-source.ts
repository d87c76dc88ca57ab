import type { Device } from '~/lib/device';
import { accessFor } from '~/lib/extraction/access';
import { accessForFile } from '~/lib/http/request';
import type { SourceFile } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';
import { fetchFile } from './fetch-file';
import { charsetOf, decodeSource } from './source-text';
import { storedCharset } from './stored-charset';

interface SourceText {
  text: string;
  sizeBytes: number;
}

/** A source's text: from the page if it is inline, from its download if it has one, else from its origin. */
export async function readSource(
  device: Device,
  page: ExtractionSummary,
  source: SourceFile,
  signal?: AbortSignal,
): Promise<SourceText> {
  const { url, content, localPath, sizeBytes } = source;
  if (url === null) return { text: content ?? '', sizeBytes: sizeBytes ?? 0 };
  const decoded = (bytes: Uint8Array, charset: string | null): SourceText => ({
    text: decodeSource(bytes, { ...source, charset }),
    sizeBytes: bytes.length,
  });
  if (localPath)
    return decoded(await device.platform.files.read(localPath), storedCharset(localPath) ?? source.charset);

  const access = accessForFile(accessFor(device, page), source);
  const { bytes, headers } = await fetchFile(device.platform.fetch, url, access, signal);
  return decoded(bytes, charsetOf(headers));
}
