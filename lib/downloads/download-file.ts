// One picture or source, from its origin to a file. A download that fails rejects with the reason and leaves nothing.
import { repeatIfInterrupted } from '~/lib/async/interruption';
import { PlainError } from '~/lib/errors';
import { identifyFont } from '~/lib/fonts/identify';
import { isDataUrl } from '~/lib/http/data-url';
import { contentTypeOf, headerValue } from '~/lib/http/headers';
import { accessForFile } from '~/lib/http/request';
import { isCutShort } from '~/lib/images/cut-short';
import { identifyImage, type ImageIdentity } from '~/lib/images/identify';
import { sourceExtension } from '~/lib/sources/stored-charset';
import { explainFullDisk } from '~/lib/storage/transaction';
import type { Header, SourceFile } from '~/types/details';
import type { ImageItem } from '~/types/image';
import type { Files, Platform } from '~/types/platform';
import type { CollectedResource } from '~/types/snapshot';
import { fileWriter, readInPieces } from './file-pieces';
import type { DownloadFolder } from './folder';
import { imageStem, sourceStem } from './names';
import { transfer, type TransferOptions } from './transfer';

/** Enough to tell the type of nearly every file. */
const HEAD_BYTES = 64 * 1024;
const WEB_PAGE = /^\s*(<!--[^]*?-->\s*)?<(!doctype|html|head|body)\b/i;

export type DownloadServices = Pick<Platform, 'fetch' | 'files' | 'randomId'>;

export interface FileDownloadOptions extends TransferOptions {
  folder: DownloadFolder;
  /** The path of a file that already holds what is at an address, to be copied in place of a request. */
  findCopy?(address: string): string | undefined;
}

export interface DownloadedFile {
  localPath: string;
  bytes: number;
}

export type DownloadedImage = DownloadedFile & ImageIdentity;

/** A whole file, still under its temporary name. */
interface Arrival {
  path: string;
  bytes: number;
  /** Missing for a copy. */
  headers?: Header[];
}

async function copyFile(files: Files, from: string, path: string): Promise<Arrival> {
  let bytes = 0;
  await readInPieces(files, from, (piece) => {
    bytes += piece.length;
    return files.append(path, piece);
  });
  return { path, bytes };
}

async function receive(
  { fetch, files }: DownloadServices,
  address: string,
  path: string,
  options: FileDownloadOptions,
): Promise<Arrival> {
  const copy = options.findCopy?.(address);
  // A copy is temporary, and may be gone by now.
  const copied = copy && (await copyFile(files, copy, path).catch(() => files.remove(path)));
  if (copied) return copied;
  let isRepeat = false;
  return repeatIfInterrupted(async () => {
    if (isRepeat) await files.remove(path);
    isRepeat = true;
    const writer = fileWriter(files, path);
    const received = await transfer(fetch, address, options, writer.write);
    await writer.finish();
    return { path, ...received };
  }, options.signal);
}

/** `inspect` says what the file is, or throws if it is not what was asked for. */
async function download<Type extends { extension: string }>(
  services: DownloadServices,
  file: { address: string; stem: string; referrerPolicy?: string | null },
  options: FileDownloadOptions,
  inspect: (arrival: Arrival) => Promise<Type>,
): Promise<DownloadedFile & Type> {
  const { files, randomId } = services;
  const path = `${options.folder.tempPath}/${randomId()}.part`;
  try {
    const stored = await options.folder.find?.(file.address);
    if (stored) return { ...(await inspect(stored)), localPath: stored.path, bytes: stored.bytes };
    const arrival = await receive(services, file.address, path, {
      ...options,
      access: accessForFile(options.access, file),
    });
    const type = await inspect(arrival);
    const localPath = await options.folder.keep(path, file.stem, type.extension, file.address);
    return { ...type, localPath, bytes: arrival.bytes };
  } catch (error) {
    await files.remove(path).catch(() => undefined);
    throw explainFullDisk(error);
  }
}

/** Rejects if the file is no picture. */
export async function identifyFile(files: Files, path: string): Promise<ImageIdentity> {
  const head = await files.read(path, 0, HEAD_BYTES);
  // Some cameras and editors put much else before the picture's own header.
  const identity = identifyImage(head) ?? (head.length === HEAD_BYTES ? identifyImage(await files.read(path)) : null);
  if (!identity) throw new PlainError('The file is not an image.');
  return identity;
}

/** Whether nothing but the end of the connection says that a response is whole. */
function endsByClosing(headers: Header[]): boolean {
  return !headerValue(headers, 'content-length') && !headerValue(headers, 'transfer-encoding');
}

/** The original bytes of a picture, under the extension that they call for. */
export function downloadImage(
  services: DownloadServices,
  image: Pick<ImageItem, 'src'> & Partial<Pick<ImageItem, 'alt' | 'inlineData' | 'referrerPolicy'>>,
  options: FileDownloadOptions,
  stem: string = imageStem(image),
): Promise<DownloadedImage> {
  const wanted = { address: image.inlineData ?? image.src, stem, referrerPolicy: image.referrerPolicy };
  return download(services, wanted, options, async ({ path, headers }) => {
    const identity = await identifyFile(services.files, path);
    const mayBeCut = headers && !isDataUrl(wanted.address) && endsByClosing(headers);
    if (mayBeCut && isCutShort(await services.files.read(path), identity.extension)) {
      throw new PlainError('The server sent only a part of the file.');
    }
    return identity;
  });
}

/** The original bytes of a linked stylesheet or script. */
export function downloadSource(
  services: DownloadServices,
  { kind, url, referrerPolicy }: Pick<SourceFile, 'kind' | 'referrerPolicy'> & { url: string },
  options: FileDownloadOptions,
): Promise<DownloadedFile> {
  const wanted = { address: url, stem: sourceStem(url, kind === 'css' ? 'style' : 'script'), referrerPolicy };
  return download(services, wanted, options, async ({ path, headers = [] }) => {
    if (WEB_PAGE.test(new TextDecoder().decode(await services.files.read(path, 0, HEAD_BYTES)))) {
      throw new PlainError('The server sent a web page in place of the file.');
    }
    return { extension: sourceExtension(kind, contentTypeOf(headers)?.parameters.get('charset')) };
  });
}

/** The original bytes of a stylesheet, picture or font that a page was drawn with. */
export function downloadResource(
  services: DownloadServices,
  { kind, url }: CollectedResource,
  options: FileDownloadOptions,
): Promise<DownloadedFile> {
  if (kind === 'stylesheet') return downloadSource(services, { kind: 'css', url, referrerPolicy: null }, options);
  const { files } = services;
  const wanted = { address: url, stem: imageStem({ src: url }) };
  return download(
    services,
    wanted,
    options,
    async ({ path }) => identifyFont(await files.read(path, 0, 4)) ?? identifyFile(files, path),
  );
}
