// Hidden Chromium pages with the powers of react-native-webview and no more.
import type { Browser, BrowserContext, CDPSession, Page } from 'playwright-core';
import { mayNavigate } from '~/lib/address/reach';
import { messageOf } from '~/lib/errors';
import type { WebViewEvent, WebViewHandle, WebViewOptions } from '~/types/platform';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const BINDING = '__postToApp';
const BRIDGE = `window.ReactNativeWebView = { postMessage: window.${BINDING} };`;

interface BlankView {
  context: BrowserContext;
  page: Page;
  session: CDPSession;
  mainFrameId: string;
}

export function phoneUserAgent(browser: Browser): string {
  const [major] = browser.version().split('.');
  return `Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/${major}.0.0.0 Mobile Safari/537.36`;
}

/** Each view has a store of its own in memory, as on iOS. */
async function createBlankView(browser: Browser): Promise<BlankView> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    userAgent: phoneUserAgent(browser),
    acceptDownloads: false,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const [{ frameTree }] = await Promise.all([
    session.send('Page.getFrameTree'),
    session.send('Page.enable'),
    session.send('Runtime.enable'),
    session.send('Runtime.addBinding', { name: BINDING }),
    session.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] }),
  ]);
  return { context, page, session, mainFrameId: frameTree.frame.id };
}

async function load(view: BlankView, options: WebViewOptions, emit: (event: WebViewEvent) => void): Promise<void> {
  const { page, session, mainFrameId } = view;
  const ignore = (): void => undefined;
  session.on('Runtime.bindingCalled', ({ payload }) => emit({ type: 'message', data: payload }));
  session.on('Fetch.requestPaused', ({ requestId, request, frameId }) => {
    if (!mayNavigate(options.url, request.url)) {
      session.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' }).catch(ignore);
      return;
    }
    if (frameId === mainFrameId) emit({ type: 'navigation', url: request.url });
    session.send('Fetch.continueRequest', { requestId }).catch(ignore);
  });
  page.on('framenavigated', (frame) => frame === page.mainFrame() && emit({ type: 'navigation', url: frame.url() }));
  page.on('requestfailed', (request) => {
    const description = request.failure()?.errorText ?? '';
    const isMainLoad = request.isNavigationRequest() && request.frame() === page.mainFrame();
    // Phones report neither cancelled loads nor error statuses as failures.
    if (isMainLoad && !/ERR_ABORTED|ERR_HTTP_RESPONSE_CODE_FAILURE/.test(description))
      emit({ type: 'error', description });
  });
  page.on('download', () => emit({ type: 'download' }));
  page.on('popup', (popup) => void popup.close().catch(ignore));
  page.on('crash', () => emit({ type: 'crash' }));

  await session.send('Page.addScriptToEvaluateOnNewDocument', { source: BRIDGE + options.earlyScript });
  session.send('Page.navigate', { url: options.url }).catch(ignore);
}

/** Starting a view's process takes as long as loading a page, so the next one is always being made. */
const spares = new WeakMap<Browser, Promise<BlankView>>();

function takeBlankView(browser: Browser): Promise<BlankView> {
  const view = spares.get(browser) ?? createBlankView(browser);
  const spare = view.then(() => createBlankView(browser));
  // It fails if the browser closes first, which matters only to a job that takes it.
  spare.catch(() => spares.get(browser) === spare && spares.delete(browser));
  spares.set(browser, spare);
  return view;
}

export function openWebView(
  browser: Promise<Browser>,
  options: WebViewOptions,
  onEvent: (event: WebViewEvent) => void,
): WebViewHandle {
  let open = true;
  const emit = (event: WebViewEvent): void => (open ? onEvent(event) : undefined);
  const blank = browser.then(takeBlankView);
  let loaded: BlankView | undefined;
  blank
    .then(async (view) => {
      if (open) await load(view, options, emit);
      loaded = view;
    })
    .catch((error: unknown) => emit({ type: 'error', description: messageOf(error) }));

  return {
    inject(script) {
      const evaluation = { expression: script, silent: true, allowUnsafeEvalBlockedByCSP: false };
      loaded?.session.send('Runtime.evaluate', evaluation).catch(() => undefined);
    },
    close() {
      open = false;
      blank.then(({ context }) => context.close()).catch(() => undefined);
    },
  };
}
