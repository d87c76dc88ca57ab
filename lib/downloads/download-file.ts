// One picture or source, from its origin to a file. A download that fails rejects with the reason and leaves nothing.
import { PlainError } from '~/lib/errors';
import { contentTypeOf } from '~/lib/http/headers';
import { identifyImage, type ImageIdentity } from '~/lib/images/identify';
import { sourceExtension } from '~/lib/sources/stored-charset';
import { explainFullDisk } from '~/lib/storage/database';
import type { Header, SourceFile } from '~/types/details';
import type { ImageItem } from '~/types/image';
import type { Platform } from '~/types/platform';
import { fileWriter } from './file-writer';
import type { DownloadFolder } from './folder';
import { addressStem, imageStem } from './names';
import { transfer, type TransferOptions } from './transfer';

/** Enough to tell the type of nearly every file. */
const HEAD_BYTES = 64 * 1024;
const WEB_PAGE = /^\s*(<!--[^]*?-->\s*)?<(!doctype|html|head|body)\b/i;

export type DownloadServices = Pick<Platform, 'fetch' | 'files' | 'randomId'>;

export interface DownloadOptions extends TransferOptions {
  folder: DownloadFolder;
}

export interface DownloadedFile {
  localPath: string;
  bytes: number;
}

/** A whole file, still under its temporary name. */
interface Arrival {
  path: string;
  bytes: number;
  headers: Header[];
}

/** `inspect` says what the file is, or throws if it is not what was asked for. */
async function download<Type extends { extension: string }>(
  { fetch, files, randomId }: DownloadServices,
  { address, stem }: { address: string; stem: string },
  options: DownloadOptions,
  inspect: (arrival: Arrival) => Promise<Type>,
): Promise<DownloadedFile & Type> {
  const path = `${options.folder.tempPath}/${randomId()}.part`;
  try {
    const writer = fileWriter(files, path);
    const { bytes, headers } = await transfer(fetch, address, options, writer.write);
    await writer.finish();
    const type = await inspect({ path, bytes, headers });
    const localPath = await options.folder.claim(stem, type.extension);
    await files.move(path, localPath);
    return { ...type, localPath, bytes };
  } catch (error) {
    await files.remove(path).catch(() => undefined);
    throw explainFullDisk(error);
  }
}

/** The original bytes of a picture, under the extension that they call for. */
export function downloadImage(
  services: DownloadServices,
  image: Pick<ImageItem, 'src'> & Partial<Pick<ImageItem, 'alt' | 'inlineData'>>,
  options: DownloadOptions,
): Promise<DownloadedFile & ImageIdentity> {
  const wanted = { address: image.inlineData ?? image.src, stem: imageStem(image) };
  return download(services, wanted, options, async ({ path, bytes }) => {
    const identity =
      identifyImage(await services.files.read(path, 0, HEAD_BYTES)) ??
      // Some cameras and editors put much else before the picture's own header.
      (bytes > HEAD_BYTES ? identifyImage(await services.files.read(path)) : null);
    if (!identity) throw new PlainError('The file is not an image.');
    return identity;
  });
}

/** The original bytes of a linked stylesheet or script. */
export function downloadSource(
  services: DownloadServices,
  { kind, url }: { kind: SourceFile['kind']; url: string },
  options: DownloadOptions,
): Promise<DownloadedFile> {
  const wanted = { address: url, stem: addressStem(url, kind === 'css' ? 'style' : 'script') };
  return download(services, wanted, options, async ({ path, headers }) => {
    if (WEB_PAGE.test(new TextDecoder().decode(await services.files.read(path, 0, HEAD_BYTES)))) {
      throw new PlainError('The server sent a web page in place of the file.');
    }
    return { extension: sourceExtension(kind, contentTypeOf(headers)?.parameters.get('charset')) };
  });
}
