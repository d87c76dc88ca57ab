import { TEMP_FOLDER } from '~/lib/storage/paths';
import { fileStem } from '~/lib/text/file-name';
import type { Platform } from '~/types/platform';

/** Writing blocks a phone's JavaScript, so a large file goes in pieces. */
const PIECE_BYTES = 1024 * 1024;

/** A fresh path for a file to share. It has a folder to itself, so that its name can be just the title. */
export function exportPath(platform: Platform, title: string, extension: string): string {
  return `${TEMP_FOLDER}/${platform.randomId()}/${fileStem(title, 'page')}.${extension}`;
}

/** Writes text to a file for sharing, and returns its path. */
export async function exportText(platform: Platform, title: string, extension: string, text: string): Promise<string> {
  const path = exportPath(platform, title, extension);
  const bytes = new TextEncoder().encode(text);
  for (let start = 0; start === 0 || start < bytes.length; start += PIECE_BYTES) {
    await platform.files.append(path, bytes.slice(start, start + PIECE_BYTES));
  }
  return path;
}
