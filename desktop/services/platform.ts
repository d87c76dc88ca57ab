import { join } from 'node:path';
import type { Platform, WebViewEvent, WebViewOptions } from '~/types/platform';
import type { DesktopBrowser } from './browser';
import { folderFiles } from './files';
import { openLiveView, type Screencast } from './live-view';
import { openSignInStore } from './sign-in-store';
import { sha256 } from './sha256';
import { openSqlite } from './sql';
import { openWebView } from './web-views';

export interface DesktopPlatform extends Platform {
  openLiveView(options: WebViewOptions, onEvent: (event: WebViewEvent) => void): Screencast;
  /** Closes the database, which rolls back whatever was left open, and ends the sign-ins that don't stay. */
  closeStorage(): void;
}

export function filesFolderOf(dataFolder: string): string {
  return join(dataFolder, 'files');
}

/** Everything that a phone provides, with the database and the files kept in `dataFolder`. */
export function createDesktopPlatform(browser: DesktopBrowser, dataFolder: string): DesktopPlatform {
  const sql = openSqlite(join(dataFolder, 'library.db'));
  const files = folderFiles(filesFolderOf(dataFolder));
  const { blankView, close, ...signInStore } = openSignInStore(browser.engine, join(dataFolder, 'sign-ins.json'));
  return {
    ...browser,
    signInStore,
    openWebView: (options, onEvent) =>
      options.signedIn ? openWebView(blankView('hidden'), options, onEvent) : browser.openWebView(options, onEvent),
    openLiveView: (options, onEvent) => openLiveView(blankView('screen'), options, onEvent),
    sql,
    files,
    sha256,
    async printToPdf(html, path) {
      const pdf = await browser.printPdf(html);
      await files.remove(path);
      await files.append(path, pdf);
    },
    shrinkPicture: async (path, options) => browser.shrink(await files.read(path), options),
    closeStorage() {
      close();
      sql.close();
    },
  };
}
