import { appendFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileEntry, Files } from '~/types/platform';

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

  const files: Files = {
    append: async (path, bytes) => appendFile(await prepared(path), bytes),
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
    move: async (from, to) => rename(locate(from), await prepared(to)),
    remove: async (path) => rm(locate(path), { recursive: true, force: true }),
    async list(path) {
      const full = locate(path);
      const names = await readdir(full).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? [] : Promise.reject(error),
      );
      return Promise.all(
        names.map(async (name): Promise<FileEntry> => {
          const info = await stat(join(full, name));
          return { name, isFolder: info.isDirectory(), bytes: info.isDirectory() ? 0 : info.size };
        }),
      );
    },
    async size(path) {
      let total = 0;
      for (const { name, isFolder, bytes } of await files.list(path)) {
        total += isFolder ? await files.size(`${path}/${name}`) : bytes;
      }
      return total;
    },
    uri: (path) => pathToFileURL(locate(path)).href,
  };
  return files;
}
