import { exportText } from '~/lib/export/export-file';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';

export const MIME_TYPES = {
  txt: 'text/plain',
  md: 'text/markdown',
  csv: 'text/csv',
  html: 'text/html',
  css: 'text/css',
  js: 'text/javascript',
  pdf: 'application/pdf',
  bib: 'application/x-bibtex',
  ris: 'application/x-research-info-systems',
  zip: 'application/zip',
};

export type TextExtension = 'txt' | 'md' | 'csv' | 'html' | 'css' | 'js';

/** Writes text to a file named after `title`, and opens the share sheet for it. */
export async function shareText(title: string, extension: TextExtension, text: string): Promise<void> {
  await shareFile(await exportText(device.platform, title, extension, text), MIME_TYPES[extension]);
}
