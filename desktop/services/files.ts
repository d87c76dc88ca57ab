import { appendFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Files } from '~/types/platform';

function nothingIfMissing(error: NodeJS.ErrnoException): never[] {
  if (error.code !== 'ENOENT') throw error;
  return [];
}

/** The files under `folder`. A path that leads out of it is refused. */
export function folderFiles(folder: string): Files {
  const root = resolve(folder);

  function locate(path: string): string {
    const full = resolve(root, path);
    if (full !== root && !full.startsWith(root + sep)) throw new Error(`${path} is outside the files folder.`);
    return full;
  }

  async function prepared(path: string): Promise<string> {
    const full = locate(path);
    await mkdir(dirname(full), { recursive: true });
    return full;
  }

  // Writes may overlap each other but no removal, which fails if a file arrives between two of its steps.
  let allChanges: Promise<void> = Promise.resolve();
  let removals = allChanges;

  function changeAfter(earlier: Promise<void>, change: () => Promise<void>): Promise<void> {
    const done = earlier.then(change);
    allChanges = Promise.allSettled([allChanges, done]).then(() => undefined);
    return done;
  }

  return {
    append: (path, bytes) => changeAfter(removals, async () => appendFile(await prepared(path), bytes)),
    async read(path, offset = 0, length = Infinity) {
      const file = await open(locate(path));
      try {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, (await file.stat()).size - offset)));
        await file.read(bytes, 0, bytes.length, offset);
        return bytes;
      } finally {
        await file.close();
      }
    },
    move: (from, to) => changeAfter(removals, async () => rename(locate(from), await prepared(to))),
    remove(path) {
      const done = changeAfter(allChanges, () => rm(locate(path), { recursive: true, force: true }));
      removals = allChanges;
      return done;
    },
    list: async (path) => readdir(locate(path)).catch(nothingIfMissing),
    async size(path) {
      const names = await readdir(locate(path), { recursive: true }).catch(nothingIfMissing);
      const entries = await Promise.all(names.map((name) => stat(join(locate(path), name)).catch(nothingIfMissing)));
      return entries.flat().reduce((total, entry) => total + (entry.isFile() ? entry.size : 0), 0);
    },
    uri: (path) => pathToFileURL(locate(path)).href,
  };
}
