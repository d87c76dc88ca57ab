import { tempFolderFor } from '~/lib/storage/paths';
import type { Files } from '~/types/platform';
import { uniqueNames, type NameGiver } from './names';

/** Where downloads go. Share one among all the downloads into a folder, so that they don't choose the same name. */
export interface DownloadFolder {
  /** Holds files until they are whole. */
  tempPath: string;
  /** Takes a whole file in, under a name that no different file has, and returns its new path. */
  keep(from: string, stem: string, extension: string, address?: string): Promise<string>;
  /** A stored file that can stand for what is at an address, so that it need not be asked for. */
  find?(address: string): Promise<{ path: string; bytes: number } | undefined>;
}

/** A folder in the app's files folder, to which nothing else writes meanwhile. */
export function downloadFolder(files: Files, path: string): DownloadFolder {
  let names: Promise<NameGiver> | undefined;
  return {
    tempPath: tempFolderFor(path),
    async keep(from, stem, extension) {
      names ??= files.list(path).then(uniqueNames);
      const to = `${path}/${(await names)(stem, extension)}`;
      await files.move(from, to);
      return to;
    },
  };
}
