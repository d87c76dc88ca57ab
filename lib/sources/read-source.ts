import { withRequestScope } from '~/lib/async/interruption';
import type { Device } from '~/lib/device';
import { accessFor } from '~/lib/extraction/access';
import { readBody } from '~/lib/http/body';
import { accessForFile, isSuccess, request } from '~/lib/http/request';
import { StatusError } from '~/lib/http/status-error';
import type { SourceFile } from '~/types/details';
import type { ExtractionSummary } from '~/types/extraction';
import { charsetOf, decodeSource, SOURCE_TIMEOUT_MS } from './source-text';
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

  return withRequestScope(SOURCE_TIMEOUT_MS, signal, async (scope) => {
    const access = accessForFile(accessFor(device, page), source);
    const response = await request(device.platform.fetch, url, { access, scope });
    if (!isSuccess(response.status)) throw new StatusError(response.status);
    return decoded(await readBody(response), charsetOf(response.headers));
  });
}
