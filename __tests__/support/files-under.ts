import { readdirSync } from 'node:fs';
import { join } from 'node:path';

function entriesOf(folder: string) {
  try {
    return readdirSync(folder, { withFileTypes: true });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}

/** The relative path of every file under a folder, sorted. A folder that is missing, or goes meanwhile, has none. */
export function filesUnder(folder: string): string[] {
  return entriesOf(folder)
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)).map((path) => join(entry.name, path)) : entry.name,
    )
    .sort();
}
