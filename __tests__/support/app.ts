import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startHost } from '~/desktop/host/server';
import { launchChromium } from '~/desktop/services/chromium';
import { loopbackOnly } from './network';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

/**
 * A fresh install of the app: the desktop host with an empty data folder, and its web build open in a browser.
 * `hosts` is for `loopbackOnly`. `beforeLoad` gets the page before the app starts in it.
 */
export async function openApp({
  viewport = PHONE,
  colorScheme = 'light',
  hosts = {},
  beforeLoad = undefined,
  biometrics = undefined,
} = {}) {
  const dataFolder = mkdtempSync(join(tmpdir(), 'page-extractor-'));
  const network = loopbackOnly(hosts);
  const host = await startHost({ projectFolder: process.cwd(), dataFolder, network, biometrics });
  const browser = await launchChromium(network.chromiumFlags);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await browser.newPage({ viewport, colorScheme, permissions, deviceScaleFactor: 2 });
  page.setDefaultTimeout(45_000);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await beforeLoad?.(page);
  await page.goto(host.appUrl);

  // Screens underneath stay mounted, so only what can be seen counts.
  const byRole = (role) => (name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });
  const app = {
    page,
    host,
    dataFolder,
    pageErrors,
    button: byRole('button'),
    radio: byRole('radio'),
    field: byRole('textbox'),
    text: (text) => page.getByText(text).filter({ visible: true }),
    /** Opens one of the four tabs, or a section of a Result. */
    openTab: (name) => byRole('tab')(new RegExp(`^${name}`)).click(),
    clipboard: () => page.evaluate('navigator.clipboard.readText()'),
    async submit(address) {
      await app.field('Web address').fill(address);
      await app.button('Extract').click();
    },
    /** Extracts from the Extract tab, and waits for the final result. */
    async extract(address) {
      await app.submit(address);
      await byRole('tab')(/^Links \d/).waitFor();
    },
    /** What the browser says of the network. Playwright's own switch would also cut the line to the host. */
    setOffline: (offline) =>
      page.evaluate(`Object.defineProperty(navigator, 'onLine', { value: ${!offline}, configurable: true });
        dispatchEvent(new Event('${offline ? 'offline' : 'online'}'))`),
    async close() {
      await browser.close();
      await host.close();
      rmSync(dataFolder, { recursive: true, force: true });
    },
  };
  return app;
}
