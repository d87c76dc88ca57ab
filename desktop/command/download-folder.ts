import { randomUUID } from 'node:crypto';
import { accessSync, appendFileSync, constants, mkdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DownloadFolder } from '~/lib/downloads/folder';
import { uniqueNames } from '~/lib/downloads/names';
import { messageOf, PlainError } from '~/lib/errors';
import type { Files } from '~/types/platform';
import { folderFiles } from '../services/files';

export interface UserFolder extends DownloadFolder {
  files: Files;
  /** Removes what unfinished downloads have left. */
  tidy(): void;
}

/**
 * A folder of the user's, which may hold anything, and to which other runs of the command may be writing. With
 * `sharesFiles`, each address gets one file.
 */
export function openUserFolder(root: string, sharesFiles = false): UserFolder {
  try {
    mkdirSync(root, { recursive: true });
    accessSync(root, constants.W_OK);
  } catch (error) {
    throw new PlainError(`Can't download into ${root} (${messageOf(error)}).`);
  }
  const nextName = uniqueNames();
  const byAddress = new Map<string | undefined, { path: string; bytes: number }>();
  // Inside the folder, since a file can't be moved in one step from another disk.
  const tempPath = `.unfinished-${randomUUID()}`;

  /** Synchronous, since a write still under way at exit would bring back what `tidy` has removed. */
  async function append(path: string, bytes: Uint8Array): Promise<void> {
    mkdirSync(join(root, tempPath), { recursive: true });
    appendFileSync(join(root, path), bytes);
  }

  /** Only the file system can tell at once that a name is free and take it. */
  function claim(name: string): boolean {
    try {
      writeFileSync(join(root, name), '', { flag: 'wx' });
      return true;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
      throw error;
    }
  }

  /** In one synchronous step, so that an interrupted run never leaves a claimed name empty. */
  async function keep(from: string, stem: string, extension: string, address?: string): Promise<string> {
    const twin = byAddress.get(address);
    if (twin) return twin.path;
    let name = nextName(stem, extension);
    while (!claim(name)) name = nextName(stem, extension);
    try {
      renameSync(join(root, from), join(root, name));
    } catch (error) {
      rmSync(join(root, name));
      throw error;
    }
    if (sharesFiles && address?.startsWith('http'))
      byAddress.set(address, { path: name, bytes: statSync(join(root, name)).size });
    return name;
  }

  return {
    files: { ...folderFiles(root), append },
    tempPath,
    keep,
    find: async (address) => byAddress.get(address),
    tidy: () => rmSync(join(root, tempPath), { recursive: true, force: true }),
  };
}
