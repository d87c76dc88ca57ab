import { randomUUID } from 'node:crypto';
import type { Browser as Chromium } from 'playwright-core';
import scripts from '~/collector/dist/scripts.json';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import type { Browser } from '~/types/platform';
import { launchChromium } from './chromium';
import { printPdf } from './print';
import { openWebView, phoneUserAgent } from './web-views';

/** Where requests go. Tests use it to keep everything on loopback. */
export interface NetworkOptions {
  chromiumFlags?: string[];
  fetch?: Parameters<typeof adaptFetch>[0];
}

export interface DesktopBrowser extends Browser {
  printPdf(html: string): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Chromium starts when it is first needed, and again if it has died. */
export function createDesktopBrowser(network: NetworkOptions = {}): DesktopBrowser {
  let running: Promise<Chromium> | undefined;

  function chromium(): Promise<Chromium> {
    running ??= launchChromium(network.chromiumFlags).then((browser) =>
      browser.on('disconnected', () => (running = undefined)),
    );
    return running;
  }

  return {
    scripts,
    openWebView: (options, onEvent) => openWebView(chromium(), options, onEvent),
    userAgent: async () => phoneUserAgent(await chromium()),
    fetch: adaptFetch(network.fetch ?? fetch),
    randomId: randomUUID,
    printPdf: async (html) => printPdf(await chromium(), html),
    close: async () => (await running?.catch(() => undefined))?.close(),
  };
}
