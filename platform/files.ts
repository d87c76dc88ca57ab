import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Files } from '~/types/platform';

/** Built on each use, since iOS moves the app's container at an update. */
function partsOf(path: string): [Directory, ...string[]] {
  return [Paths.document, 'files', ...path.split('/').filter(Boolean)];
}

function fileAt(path: string): File {
  return new File(...partsOf(path));
}

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) withFolder(file).create();
    file.write(bytes, { append: true });
  },
  async read(path, offset = 0, length = Infinity) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      const count = Math.min(length, (handle.size ?? 0) - offset);
      if (count <= 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(count);
    } finally {
      handle.close();
    }
  },
  move: async (from, to) => fileAt(from).move(withFolder(fileAt(to)), { overwrite: true }),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(...partsOf(path)));
    if (exists) (isDirectory ? new Directory(...partsOf(path)) : fileAt(path)).delete();
  },
  async list(path) {
    const folder = new Directory(...partsOf(path));
    return (folder.exists ? folder.list() : []).map((entry) => {
      const isFolder = entry instanceof Directory;
      return { name: entry.name, isFolder, bytes: isFolder ? 0 : entry.size };
    });
  },
  uri: (path) => fileAt(path).uri,
};
