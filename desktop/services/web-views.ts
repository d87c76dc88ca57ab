// Hidden Chromium pages with the powers of react-native-webview and no more.
import { withoutFragment } from '~/lib/address/parse-url';
import { mayLoad } from '~/lib/address/reach';
import { messageOf } from '~/lib/errors';
import { VIEW_SIZES, type WebViewEvent, type WebViewHandle, type WebViewOptions } from '~/types/platform';
import type { Session } from '../chromium/devtools';
import type { BlankPage, Engine, Place, Store } from '../chromium/engine';
import { ignore } from '../chromium/ignore';
import { LATE, ON_TIME } from './late-script';

const BINDING = '__postToApp';
const BRIDGE = `window.ReactNativeWebView = { postMessage: window.${BINDING} };`;
/** With no display, Chromium finds idle time only between frames, so a page's idle callbacks need some. */
const HEARTBEAT = `if (window === top) (function (next) { (function beat() { next(beat) })() })(requestAnimationFrame);`;
/** Phones report neither cancelled loads nor error statuses as failures. */
const NO_FAILURE = /ERR_ABORTED|ERR_HTTP_RESPONSE_CODE_FAILURE|ERR_INVALID_RESPONSE/;
const GIVEN_DOCUMENT = {
  responseCode: 200,
  responseHeaders: [{ name: 'content-type', value: 'text/html; charset=utf-8' }],
};

export interface BlankView extends BlankPage {
  userAgent: string;
  isHidden: boolean;
  /** The host's own script, which runs first in every frame. */
  ownScript: string;
}

export function phoneUserAgent({ majorVersion }: Pick<Engine, 'majorVersion'>): string {
  return `Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/${majorVersion}.0.0.0 Mobile Safari/537.36`;
}

/** The page is laid out at this size, but with no visible size nothing is drawn, and its frames keep to 60 a second. */
function resize({ send }: Session, { width, height }: typeof VIEW_SIZES.phone): Promise<unknown> {
  const screen = { width, height, screenWidth: width, screenHeight: height, deviceScaleFactor: 1 };
  return send('Emulation.setDeviceMetricsOverride', { ...screen, mobile: false, dontSetVisibleSize: true });
}

export async function createBlankView(engine: Engine, store?: Store, place: Place = 'hidden'): Promise<BlankView> {
  const page = await (store ?? engine).openPage(place);
  const isHidden = place === 'hidden';
  const { send } = page.session;
  await Promise.all([
    isHidden && resize(page.session, VIEW_SIZES.phone),
    send('Emulation.setFocusEmulationEnabled', { enabled: true }),
    send('Runtime.enable'),
    send('Runtime.addBinding', { name: BINDING }),
    // Only to hear why a page failed to load, so no bodies are kept.
    send('Network.enable', { maxTotalBufferSize: 0, maxResourceBufferSize: 0 }),
  ]);
  return Object.assign(page, { userAgent: phoneUserAgent(engine), isHidden, ownScript: HEARTBEAT });
}

/**
 * Makes a function that hands out blank views, each once. Making one takes as long as loading a page,
 * so the next is made ahead, as long as it is among the `expected`.
 */
export function blankViews(engine: Engine, expected: number): () => Promise<BlankView> {
  let toCome = expected;
  let spare: Promise<BlankView> | undefined;

  function makeSpare(): void {
    spare = toCome-- > 0 ? createBlankView(engine) : undefined;
    // It fails if the engine closes first, which matters only to a job that takes it.
    spare?.catch(ignore);
  }

  makeSpare();
  return () => {
    const view = spare ?? createBlankView(engine);
    makeSpare();
    return view;
  };
}

/** Holds the frames of one session to the navigation rule. `onRequest` hears of what it lets through. */
function guardNavigation(
  session: Session,
  options: WebViewOptions,
  onRequest: (request: { url: string; frameId: string; networkId?: string }) => void,
  onRefused: (request: { url: string; frameId: string }) => void,
): Promise<unknown> {
  const { url, html } = options;
  session.on('Fetch.requestPaused', ({ requestId, networkId, request, frameId }) => {
    if (!mayLoad(options, request.url)) {
      session.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' }).catch(ignore);
      return onRefused({ url: request.url, frameId });
    }
    onRequest({ url: request.url, frameId, networkId });
    if (html && request.url === withoutFragment(url)) {
      const body = Buffer.from(html).toString('base64');
      session.send('Fetch.fulfillRequest', { requestId, ...GIVEN_DOCUMENT, body }).catch(ignore);
    } else {
      session.send('Fetch.continueRequest', { requestId }).catch(ignore);
    }
  });
  // With no password to give, a phone shows the page that asked for one.
  session.on('Fetch.authRequired', ({ requestId }) => {
    session
      .send('Fetch.continueWithAuth', { requestId, authChallengeResponse: { response: 'CancelAuth' } })
      .catch(ignore);
  });
  return session.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }], handleAuthRequests: true });
}

/** Sets the page up to load `options`, and to report as a web view does. */
function prepare(page: BlankView, options: WebViewOptions, emit: (event: WebViewEvent) => void): Promise<unknown> {
  const { session, mainFrameId, isHidden } = page;
  let mainRequestId: string | undefined;

  session.on('Runtime.bindingCalled', ({ payload }) => emit({ type: 'message', data: payload }));
  session.on('Page.frameNavigated', ({ frame }) => {
    if (frame.id === mainFrameId) emit({ type: 'navigation', url: frame.url });
  });
  session.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
    if (frameId === mainFrameId) emit({ type: 'navigation', url });
  });
  session.on('Network.responseReceived', ({ requestId, response: { url, status } }) => {
    if (requestId === mainRequestId && status >= 400) emit({ type: 'http-error', url, status });
  });
  session.on('Network.loadingFailed', ({ requestId, errorText }) => {
    if (requestId === mainRequestId && !NO_FAILURE.test(errorText)) emit({ type: 'error', description: errorText });
  });
  session.on('Page.javascriptDialogOpening', ({ type }) => {
    if (!isHidden && type !== 'beforeunload') return;
    session.send('Page.handleJavaScriptDialog', { accept: type === 'beforeunload' }).catch(ignore);
  });
  page.onDownload = () => emit({ type: 'download' });
  session.on('Inspector.targetCrashed', () => emit({ type: 'crash' }));
  void session.ended.then(() => emit({ type: 'crash' }));

  return page.prepareFrames((frames) =>
    Promise.all([
      guardNavigation(
        frames,
        options,
        ({ url, frameId, networkId }) => {
          if (frameId !== mainFrameId) return;
          mainRequestId = networkId;
          emit({ type: 'request', url });
        },
        ({ url, frameId }) => frameId === mainFrameId && emit({ type: 'refused', url }),
      ),
      frames.send('Emulation.setUserAgentOverride', { userAgent: (options.desktop ?? page).userAgent }),
      frames.send('Page.enable'),
      frames.send('Page.addScriptToEvaluateOnNewDocument', { source: BRIDGE + page.ownScript + options.earlyScript }),
    ]),
  );
}

export function openWebView(
  blank: Promise<BlankView>,
  options: WebViewOptions,
  onEvent: (event: WebViewEvent) => void,
): WebViewHandle {
  const timing = process.env.PAGE_EXTRACTOR_LATE_SCRIPT === '1' ? LATE : ON_TIME;
  let open = true;
  const emit = (event: WebViewEvent): void => (open ? onEvent(event) : undefined);
  let loading: BlankPage | undefined;

  async function load(page: BlankView): Promise<void> {
    if (options.desktop && page.isHidden) await resize(page.session, VIEW_SIZES.desktop);
    await prepare(page, { ...options, earlyScript: timing.early(options.earlyScript) }, emit);
    if (open) page.session.send('Page.navigate', { url: options.url }).catch(ignore);
    loading = page;
  }
  blank.then(load).catch((error: unknown) => emit({ type: 'error', description: messageOf(error) }));

  return {
    inject(script) {
      const evaluation = { expression: timing.injected(script), silent: true, allowUnsafeEvalBlockedByCSP: false };
      loading?.session.send('Runtime.evaluate', evaluation).catch(ignore);
    },
    close() {
      open = false;
      blank.then((page) => page.close(), ignore);
    },
  };
}
