import { withScope } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { accessFor } from '~/lib/extraction/access';
import type { SourceFile } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';
import { decodeSource, fetchSourceText, SOURCE_TIMEOUT_MS } from './source-text';
import { storedCharset } from './stored-charset';

/** A source's text: from the page if it is inline, from its download if it has one, else from its origin. */
export async function readSource(
  device: Device,
  page: ExtractionSummary,
  source: SourceFile,
  signal?: AbortSignal,
): Promise<{ text: string; sizeBytes: number }> {
  const { url, content, localPath, sizeBytes } = source;
  if (url === null) return { text: content ?? '', sizeBytes: sizeBytes ?? 0 };
  if (localPath) {
    const bytes = await device.platform.files.read(localPath);
    return { text: decodeSource(bytes, storedCharset(localPath)), sizeBytes: bytes.length };
  }
  return withScope(SOURCE_TIMEOUT_MS, signal, (scope) =>
    fetchSourceText(device.platform.fetch, url, accessFor(device, page), scope),
  );
}
