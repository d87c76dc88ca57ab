// Stored pages as one file for sharing.
import { pacer } from '~/lib/async/pacer';
import { mapInSteps, paced } from '~/lib/async/steps';
import type { Device } from '~/lib/device';
import { exportPath, exportText } from '~/lib/export/export-file';
import type { ExportedFile } from '~/lib/export/export-job';
import { gatherPictures } from '~/lib/export/gather-pictures';
import { buildZip, type AddToZip } from '~/lib/export/zip';
import { highlightsOfPage } from '~/lib/highlights/list';
import type { BulkOptions } from '~/lib/library/change-items';
import { storedSingleFile } from '~/lib/snapshot/single-file';
import { readExtraction } from '~/lib/storage/extractions';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import { explainFullDisk } from '~/lib/storage/transaction';
import type { Extraction } from '~/types/extraction';
import { pagesAsCsv } from './list-csv';
import { MANIFEST_NAME, manifestPageOf, type ExportManifest, type Failure, type ManifestFile } from './manifest';
import { relativeHref } from './relink';
import { selectExportedPages, selectRedirects, type ExportedPage } from './select-pages';
import { createVault, type PageExtras } from './vault';
import { indexAsHtml, indexAsMarkdown, indexAsText, type PlacedPage } from './vault-index';

const INDEX_WRITERS = { md: indexAsMarkdown, txt: indexAsText, html: indexAsHtml };

type FolderFormat = keyof typeof INDEX_WRITERS;
export type BulkFormat = FolderFormat | 'csv';

export interface BulkExportOptions extends BulkOptions {
  format: BulkFormat;
  /** Of the file, without its extension. */
  name: string;
  /** For the manifest: the addresses of the same batch that gave no page. */
  failed?: Failure[];
}

/** Holds one page in memory at a time. `folder` takes the pictures that must be fetched. Returns how many are missing. */
async function writeVault(
  device: Device,
  pages: ExportedPage[],
  add: AddToZip,
  { format, folder, failed = [], signal, onProgress }: BulkExportOptions & { format: FolderFormat; folder: string },
): Promise<number> {
  const manifest: ExportManifest = { pages: [], files: [], failed };
  const files = new Map<string, ManifestFile>();
  const indexName = `index.${format}`;
  const vault = createVault(format, {
    ...device.platform,
    earlier: { paths: [indexName], files: [] },
    async write(file, bytes) {
      files.set(file.path, file);
      // As bytes it is stored. Deflating takes a phone a second for each MB.
      if (bytes) await add({ name: file.path, pieces: [bytes] });
    },
  });
  const placed = await paced(
    mapInSteps(pages, (page) => ({ ...page, name: vault.place(page) })),
    signal,
  );
  const redirects = await device.db.read(selectRedirects);
  await paced(
    mapInSteps(redirects, ({ url, target }) => vault.names.addRedirect(url, target)),
    signal,
  );

  async function compose(
    page: Extraction,
    { id, tags, highlightCount }: ExportedPage,
  ): Promise<{ text: string | string[]; missingPictures: number }> {
    if (format === 'html') {
      const file = await storedSingleFile(device, page, { signal, linkTo: (href) => relativeHref(href, vault.names) });
      return { text: file.pieces, missingPictures: file.missingFiles };
    }
    const extras: PageExtras = { highlights: highlightCount ? await highlightsOfPage(device, id) : [] };
    if (format === 'md') {
      extras.getPictures = (addresses) =>
        gatherPictures(device, page, addresses, { folder: `${folder}/${id}`, signal });
    }
    return vault.compose({ ...page, tags }, format, extras);
  }

  const pace = pacer(signal);
  const written: PlacedPage[] = [];
  let missingPictures = 0;
  for (const [done, listed] of placed.entries()) {
    const { id, name } = listed;
    onProgress?.(done, pages.length);
    await pace();
    const page = await readExtraction(device, id);
    if (!page) continue;
    const composed = await compose(page, listed);
    await vault.write(name, composed.text);
    missingPictures += composed.missingPictures;
    manifest.pages.push(manifestPageOf(listed, name));
    written.push(listed);
  }
  await vault.write(indexName, INDEX_WRITERS[format](written));
  manifest.files = [...files.values()];
  await add({ name: MANIFEST_NAME, text: JSON.stringify(manifest, null, 2) });
  return missingPictures;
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
    const fill = (add: AddToZip): Promise<number> => writeVault(device, pages, add, { ...options, format, folder });
    const missingPictures = await buildZip(platform.files, path, fill, { signal });
    return { path, missingPictures };
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    await platform.files.remove(folder);
  }
}
