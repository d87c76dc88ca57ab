import { join } from 'node:path';
import type { Platform } from '~/types/platform';
import type { DesktopBrowser } from './browser';
import { folderFiles } from './files';
import { openSqlite } from './sql';

export interface DesktopPlatform extends Platform {
  /** Closes the database, which rolls back whatever was left open. */
  closeStorage(): void;
}

export function filesFolderOf(dataFolder: string): string {
  return join(dataFolder, 'files');
}

/** Everything that a phone provides, with the database and the files kept in `dataFolder`. */
export function createDesktopPlatform(browser: DesktopBrowser, dataFolder: string): DesktopPlatform {
  const sql = openSqlite(join(dataFolder, 'library.db'));
  const files = folderFiles(filesFolderOf(dataFolder));
  return {
    ...browser,
    sql,
    files,
    async printToPdf(html, path) {
      const pdf = await browser.printPdf(html);
      await files.remove(path);
      await files.append(path, pdf);
    },
    shrinkPicture: async (path, options) => browser.shrink(await files.read(path), options),
    closeStorage: sql.close,
  };
}
