import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The relative path of every file under a folder, sorted. */
export function filesUnder(folder) {
  const names = existsSync(folder) ? readdirSync(folder, { recursive: true }) : [];
  return names.filter((name) => statSync(join(folder, name), { throwIfNoEntry: false })?.isFile()).sort();
}
