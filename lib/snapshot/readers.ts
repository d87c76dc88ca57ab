// Where a copy's files come from.
import type { Device } from '~/lib/device';
import { readPieces } from '~/lib/downloads/file-pieces';
import { findPreview } from '~/lib/downloads/previews';
import { transfer, type TransferOptions } from '~/lib/downloads/transfer';
import { accessFor } from '~/lib/extraction/access';
import { joinBytes } from '~/lib/http/body';
import { accessForFile } from '~/lib/http/request';
import { charsetOf } from '~/lib/sources/source-text';
import { storedCharset } from '~/lib/sources/stored-charset';
import type { ExtractionSummary } from '~/types/extraction';
import type { Fetch } from '~/types/platform';
import type { FileBytes, PageFile } from './page-files';

export async function readFromOrigin(fetch: Fetch, file: PageFile, options: TransferOptions): Promise<FileBytes> {
  const pieces: Uint8Array[] = [];
  const asPage = { ...options, access: accessForFile(options.access, file) };
  const { headers } = await transfer(
    fetch,
    file.image?.inlineData ?? file.url,
    asPage,
    (piece) => void pieces.push(piece),
  );
  return { bytes: joinBytes(pieces), charset: charsetOf(headers) };
}

/** Reads the file's download or preview, and fetches it only if it has neither. */
export async function readFromDevice(
  device: Device,
  page: ExtractionSummary,
  file: PageFile,
  signal?: AbortSignal,
): Promise<FileBytes> {
  const { files, fetch } = device.platform;
  const path = file.localPath ?? findPreview(device, page.id, file.url)?.localPath;
  if (path) return { bytes: joinBytes(await readPieces(files, path)), charset: storedCharset(path) };
  return readFromOrigin(fetch, file, { access: accessFor(device, page), signal });
}
