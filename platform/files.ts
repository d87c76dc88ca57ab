import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { Files } from '~/types/platform';

/**
 * Built on each use, since iOS moves the app's container at an update. The library's own joining leaves `[`, `{` and
 * `^` unescaped, and Android refuses an address that has them.
 */
function uri(path: string): string {
  const names = path.split('/').filter(Boolean);
  if (names.includes('..')) throw new Error(`${path} is outside the files folder.`);
  return [new Directory(Paths.document, 'files').uri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
}

function withFolder(path: string): File {
  new Directory(uri(path.replace(/[^/]*$/, ''))).create({ intermediates: true, idempotent: true });
  return new File(uri(path));
}

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const files: Files = {
  async append(path, bytes) {
    const file = new File(uri(path));
    if (!file.exists) withFolder(path).create();
    // On a full disk, `File.write` raises an Objective-C exception on iOS and can stop short on Android. A handle throws.
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  read: async (path, offset = 0, length = Infinity) =>
    withHandle(new File(uri(path)), FileMode.ReadOnly, (handle) => {
      const count = Math.min(length, (handle.size ?? 0) - offset);
      if (count <= 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(count);
    }),
  move: async (from, to) => new File(uri(from)).move(withFolder(to), { overwrite: true }),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(uri(path));
    if (exists) (isDirectory ? new Directory(uri(path)) : new File(uri(path))).delete();
  },
  async list(path) {
    const folder = new Directory(uri(path));
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async size(path) {
    const folder = new Directory(uri(path));
    return folder.exists ? (folder.size ?? 0) : 0;
  },
  uri,
};
