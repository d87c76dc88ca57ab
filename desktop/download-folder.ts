import { randomUUID } from 'node:crypto';
import { accessSync, constants, mkdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DownloadFolder } from '~/lib/downloads/folder';
import { uniqueNames } from '~/lib/downloads/names';
import { messageOf, PlainError } from '~/lib/errors';

export interface UserFolder extends DownloadFolder {
  /** Removes what unfinished downloads have left. */
  tidy(): void;
}

/** A folder of the user's, which may hold anything, and to which other runs of the command may be writing. */
export function openUserFolder(root: string): UserFolder {
  try {
    mkdirSync(root, { recursive: true });
    accessSync(root, constants.W_OK);
  } catch (error) {
    throw new PlainError(`Can't download into ${root} (${messageOf(error)}).`);
  }
  const nextName = uniqueNames();
  // Inside the folder, since a file can't be moved in one step from another disk.
  const tempPath = `.unfinished-${randomUUID()}`;

  async function claim(stem: string, extension: string): Promise<string> {
    for (;;) {
      const name = nextName(stem, extension);
      try {
        // Only the file system can tell at once that a name is free and take it.
        await writeFile(join(root, name), '', { flag: 'wx' });
        return name;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
      }
    }
  }

  return { tempPath, claim, tidy: () => rmSync(join(root, tempPath), { recursive: true, force: true, maxRetries: 3 }) };
}
