import { randomUUID } from 'node:crypto';
import scripts from '~/collector/dist/scripts.json';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import type { Browser, ShrinkOptions } from '~/types/platform';
import { startEngine, type Engine } from '../chromium/engine';
import { networkFrom, type Network } from './network';
import { printPdf } from './print';
import { shrinkPicture } from './shrink-picture';
import { blankViews, openWebView, phoneUserAgent, type BlankView } from './web-views';

/** Where requests go. Tests use it to keep everything on loopback. */
export type NetworkOptions = Partial<Network>;

export interface DesktopBrowser extends Browser {
  engine(): Promise<Engine>;
  printPdf(html: string): Promise<Uint8Array>;
  shrink(picture: Uint8Array, options: ShrinkOptions): Promise<Uint8Array>;
  close(): Promise<void>;
}

interface Running {
  engine: Engine;
  takeView(): Promise<BlankView>;
}

/** Chromium starts when it is first needed, and again if it has died. No more than `expectedViews` are made ahead. */
export function createDesktopBrowser(options: NetworkOptions = {}, expectedViews = Infinity): DesktopBrowser {
  const network = { ...networkFrom(process.env), ...options };
  let running: Promise<Running> | undefined;
  let isClosed = false;

  async function start(): Promise<Running> {
    const engine = await startEngine(network.chromiumFlags);
    void engine.ended.then(() => isClosed || (running = undefined));
    return { engine, takeView: blankViews(engine, expectedViews) };
  }

  const chromium = (): Promise<Running> => (running ??= start());
  const blankView = async (): Promise<BlankView> => (await chromium()).takeView();

  return {
    scripts,
    engine: async () => (await chromium()).engine,
    openWebView: (options, onEvent) => openWebView(blankView(), options, onEvent),
    userAgent: async () => phoneUserAgent((await chromium()).engine),
    fetch: adaptFetch(network.fetch),
    randomId: randomUUID,
    printPdf: async (html) => printPdf((await chromium()).engine, html),
    shrink: async (picture, options) => shrinkPicture((await chromium()).engine, picture, options),
    async close() {
      isClosed = true;
      await (await running?.catch(() => undefined))?.engine.close();
    },
  };
}
