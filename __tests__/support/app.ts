import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { startHost } from '~/desktop/host/server';
import { openSqlite } from '~/desktop/services/sql';
import { launchChromium } from './chromium';
import type { Biometrics } from '~/types/biometrics';
import { spawnHost } from './host-process';
import { loopbackOnly, type MappedHosts } from './network';
import { shake } from './shake';
import { recordToasts } from './toasts';
import { eventually, PATIENCE_MS } from './until';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

export type App = Awaited<ReturnType<typeof openApp>>;

interface AppOptions {
  viewport?: typeof PHONE;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  hosts?: MappedHosts;
  /** Runs the host in a process of its own, which `restartHost` kills. It then has no biometrics. */
  isKillable?: boolean;
  biometrics?: Biometrics;
  /** Gets the page before the app starts in it, and the folder in which the app will look for its library. */
  beforeLoad?(page: Page, dataFolder: string): unknown;
}

/** A fresh install of the app: the desktop host with an empty data folder, and its web build open in a browser. */
export async function openApp(options: AppOptions = {}) {
  const { viewport = PHONE, colorScheme = 'light', deviceScaleFactor = 2, hosts, beforeLoad, biometrics } = options;
  const dataFolder = mkdtempSync(join(tmpdir(), 'page-extractor-'));
  const network = loopbackOnly(hosts);
  const runHost = () =>
    options.isKillable
      ? spawnHost(dataFolder, hosts)
      : startHost({ projectFolder: process.cwd(), dataFolder, network, biometrics });
  const host = await runHost();
  // Playwright's own scale doesn't reach the reader's frame, which has a process to itself.
  const browser = await launchChromium([...network.chromiumFlags, `--force-device-scale-factor=${deviceScaleFactor}`]);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await browser.newPage({ viewport, colorScheme, permissions, deviceScaleFactor });
  page.setDefaultTimeout(PATIENCE_MS);
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  const toast = await recordToasts(page);
  await shake(page);
  await beforeLoad?.(page, dataFolder);
  await page.goto(host.appUrl);
  // Once it has kept the secret, the app can be reloaded.
  await page.waitForFunction('localStorage.length > 0');

  // Screens underneath stay mounted, so only what can be seen counts.
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });
  const app = {
    page,
    host,
    dataFolder,
    pageErrors,
    toast,
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    field: byRole('textbox'),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    /** The document of the viewer with this label. */
    viewer: (label: string) => page.locator(`iframe[title=${label}]`).filter({ visible: true }).contentFrame(),
    /** Opens one of the four tabs, or a section of a Result. A new badge can move those away under the click. */
    async openTab(name: string) {
      const tab = byRole('tab')(new RegExp(`^${name}`));
      await eventually(async () => {
        await tab.click();
        await tab.and(page.locator('[aria-selected=false]')).waitFor({ state: 'hidden', timeout: 3000 });
      });
    },
    clipboard: () => page.evaluate<string>('navigator.clipboard.readText()'),
    async submit(address: string) {
      await app.field('Web address').fill(address);
      await app.button('Extract').click();
    },
    /** Extracts from the Extract tab, and waits for the final result. */
    async extract(address: string) {
      await app.submit(address);
      await byRole('tab')(/^Links \d/).waitFor();
    },
    /** Saves the open Result, and waits for the last of its downloads, which nothing on the screen marks. */
    async save() {
      await app.button('Save to Library').click();
      await app.button('Saved ✓').waitFor();
      await eventually(async () => {
        const [due] = await app.query('SELECT 1 FROM pending_work WHERE NOT failures');
        if (due) throw new Error('Files are still due.');
      });
    },
    /** Runs a statement on the app's database, behind its back. */
    query(statement: string) {
      const sql = openSqlite(join(dataFolder, 'library.db'));
      return sql.query(statement).finally(sql.close);
    },
    /** Goes back a screen. The browser does so in its own time, and a reload before then would undo it. */
    async back() {
      const from = page.url();
      await app.button('Back').click();
      await page.waitForURL(({ href }) => href !== from, { waitUntil: 'commit' });
    },
    /** Starts the app anew, on its first screen. */
    async restart() {
      await page.goto('about:blank');
      await page.goto(app.host.appUrl);
    },
    /** Takes the host away from under the app, and starts both anew on the same data. */
    async restartHost() {
      await app.host.close();
      app.host = await runHost();
      await app.restart();
    },
    /** What the browser says of the network. Playwright's own switch would also cut the line to the host. */
    setOffline: (offline: boolean) =>
      page.evaluate(`Object.defineProperty(navigator, 'onLine', { value: ${!offline}, configurable: true });
        dispatchEvent(new Event('${offline ? 'offline' : 'online'}'))`),
    async close() {
      await browser.close();
      await app.host.close();
      rmSync(dataFolder, { recursive: true, force: true });
    },
  };
  return app;
}
