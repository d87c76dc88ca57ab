import { pacer } from '~/lib/async/pacer';
import type { BulkOptions } from '~/lib/library/change-items';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import { explainFullDisk } from '~/lib/storage/transaction';
import type { PickedFile, ReadableFile } from '~/types/picked-file';
import type { Files, Platform } from '~/types/platform';

export function fileOfBytes(bytes: Uint8Array): ReadableFile {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Opens a file that has its folder to itself. If it is missing, its size is 0. */
export async function openLoneFile(files: Files, path: string): Promise<ReadableFile> {
  const size = await files.size(path.slice(0, path.lastIndexOf('/')));
  return { size, read: (offset, length) => files.read(path, offset, length) };
}

/** Gives `work` a copy of a picked file, which goes afterwards unless `work` has moved it. */
export async function withCopy<Result>(
  { files, randomId }: Platform,
  picked: PickedFile,
  work: (file: ReadableFile, path: string) => Promise<Result>,
  { signal, onProgress }: BulkOptions = {},
): Promise<Result> {
  const folder = `${TEMP_FOLDER}/${randomId()}`;
  const path = `${folder}/picked`;
  const pace = pacer(signal);
  try {
    await files.append(path, new Uint8Array());
    await picked.copyTo(path, (done, total) => {
      onProgress?.(done, total);
      return pace();
    });
    await pace();
    return await work(await openLoneFile(files, path), path);
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    await files.remove(folder).catch(() => undefined);
  }
}
