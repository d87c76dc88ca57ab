// Stored pages as one file for sharing.
import { pacer } from '~/lib/async/pacer';
import type { Device } from '~/lib/device';
import { exportPath, exportText } from '~/lib/export/export-file';
import type { ExportedFile } from '~/lib/export/export-job';
import { gatherPictures } from '~/lib/export/gather-pictures';
import { buildZip, type AddToZip } from '~/lib/export/zip';
import { highlightsOfPage } from '~/lib/highlights/list';
import type { BulkOptions } from '~/lib/library/change-items';
import { readExtraction } from '~/lib/storage/extractions';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import { explainFullDisk } from '~/lib/storage/transaction';
import { pagesAsCsv } from './list-csv';
import { selectExportedPages, type ExportedPage } from './select-pages';
import { createVault, type PageExtras, type VaultFormat, type VaultSink } from './vault';

export type BulkFormat = VaultFormat | 'csv';

export interface BulkExportOptions extends BulkOptions {
  format: BulkFormat;
  /** Of the file, without its extension. */
  name: string;
}

/** Holds one page in memory at a time. `folder` takes the pictures that must be fetched. Returns how many are missing. */
async function writeVault(
  device: Device,
  pages: ExportedPage[],
  sink: VaultSink,
  { format, folder, signal, onProgress }: BulkOptions & { format: VaultFormat; folder: string },
): Promise<number> {
  const vault = createVault(format, sink);
  const pace = pacer(signal);
  for (const page of pages) {
    vault.place(page);
    await pace();
  }
  let missingPictures = 0;
  for (const [done, { id, tags, highlightCount }] of pages.entries()) {
    onProgress?.(done, pages.length);
    await pace();
    const page = await readExtraction(device, id);
    if (!page) continue;
    const extras: PageExtras = { highlights: highlightCount ? await highlightsOfPage(device, id) : [] };
    if (format === 'md') {
      extras.getPictures = (addresses) =>
        gatherPictures(device, page, addresses, { folder: `${folder}/${id}`, signal });
    }
    missingPictures += (await vault.writePage({ ...page, tags }, extras)).missingPictures;
  }
  await vault.writeIndex();
  return missingPictures;
}

/** Deflating takes a phone a second for each MB. */
function uncompressed(add: AddToZip): VaultSink {
  return (file) => add('text' in file ? { name: file.name, pieces: [new TextEncoder().encode(file.text)] } : file);
}

/** Writes a ZIP file of pages, or a CSV file that lists them. If it fails or is cancelled, no file is left. */
export async function exportPages(device: Device, ids: string[], options: BulkExportOptions): Promise<ExportedFile> {
  const { format, name, signal } = options;
  const { platform } = device;
  const pages = await device.db.read((sql) => selectExportedPages(sql, ids));
  const folder = `${TEMP_FOLDER}/${platform.randomId()}`;
  try {
    if (format === 'csv')
      return { path: await exportText(platform, name, 'csv', pagesAsCsv(pages)), missingPictures: 0 };
    const path = exportPath(platform, name, 'zip');
    const fill = (add: AddToZip): Promise<number> =>
      writeVault(device, pages, uncompressed(add), { ...options, format, folder });
    const missingPictures = await buildZip(platform.files, path, fill, { signal });
    return { path, missingPictures };
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    await platform.files.remove(folder);
  }
}
