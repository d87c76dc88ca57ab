import { exportText } from '~/lib/export/export-file';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';

const MIME_TYPES = { txt: 'text/plain', md: 'text/markdown', csv: 'text/csv' };

export type TextExtension = keyof typeof MIME_TYPES;

/** Writes text to a file named after `title`, and opens the share sheet for it. */
export async function shareText(title: string, extension: TextExtension, text: string): Promise<void> {
  await shareFile(await exportText(device.platform, title, extension, text), MIME_TYPES[extension]);
}
