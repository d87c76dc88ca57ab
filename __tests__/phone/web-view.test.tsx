import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Networking, Platform } from 'react-native';
import { extractPage } from '~/lib/extraction/extract-page';
import { useForegroundClock } from '~/platform/foreground';
import { HiddenWebViews } from '~/platform/web-views/hidden-web-views';
import { openWebView } from '~/platform/web-views/open-views';
import { goToBackground, setAppState } from '../support/app-state';
import { cannedDocument, cannedFetch } from '../support/canned-page';

const mockViews = [];
const mockClearCache = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  return {
    WebView(props) {
      // Until a document has loaded, an injected script is lost.
      const [view] = useState(() => mockViews[mockViews.push({ props, run() {} }) - 1]);
      useImperativeHandle(
        props.ref,
        () => ({ injectJavaScript: (script) => view.run(script), clearCache: mockClearCache }),
        [view],
      );
      return null;
    },
  };
});

const URL_A = 'https://journal.example/a';
const URL_B = 'https://journal.example/b';
const isIos = Platform.OS === 'ios';
const fetchPage = (url) => ({
  html: `<p>${url} 🍐</p>`.repeat(30_000),
  status: 200,
  headers: { 'content-type': 'text/html' },
});

let clearCookies;
let lastId = 0;
const browser = {
  scripts: { watcher: '/* watcher */', collector: '' },
  openWebView(options, onEvent) {
    let handle;
    act(() => void (handle = openWebView(options, onEvent)));
    return { ...handle, close: () => act(() => handle.close()) };
  },
  userAgent: async () => 'Test',
  fetch: cannedFetch(fetchPage),
  randomId: () => `00000000-0000-4000-8000-${++lastId}00000000000`,
};

beforeEach(() => {
  mockViews.length = 0;
  clearCookies = jest.spyOn(Networking, 'clearCookies').mockReset();
  render(<HiddenWebViews />);
});
afterEach(() => jest.useRealTimers());

/** Starts a job, and gives its view once that is mounted. */
async function start(url, options = {}) {
  const count = mockViews.length;
  const outcome = extractPage(browser, url, { timeoutSec: 60, ...options }).then(
    ({ extraction }) => extraction,
    ({ message }) => message,
  );
  await waitFor(() => expect(mockViews).toHaveLength(count + 1));
  const view = mockViews[count];
  const post = (data) => view.props.onMessage({ nativeEvent: { data } });
  return {
    outcome,
    view,
    post,
    load: (at = url, to = post) => (view.run = cannedDocument(fetchPage, at, to, Platform.OS)),
  };
}

const mountedViews = () => screen.UNSAFE_queryAllByProps({ geolocationEnabled: false }).length;

test('gets a result in several messages, with no load event at all, and unmounts the view', async () => {
  const job = await start(URL_A);
  expect(mountedViews()).toBe(1);
  job.load();
  expect((await job.outcome).html).toBe(fetchPage(URL_A).html);
  expect(mountedViews()).toBe(0);
});

test('the desktop version gets a wide view that names itself as a computer', async () => {
  const [phone, desktop] = [await start(URL_A), await start(URL_B, { desktop: true })];
  expect(phone.view.props).toMatchObject({
    contentMode: 'mobile',
    containerStyle: { width: 390 },
    userAgent: undefined,
  });
  expect(desktop.view.props).toMatchObject({ contentMode: 'desktop', containerStyle: { width: 1280 } });
  expect(desktop.view.props.userAgent).toContain('Macintosh');
  [phone, desktop].forEach((job) => job.load());
  expect([await phone.outcome, await desktop.outcome]).toMatchObject([{ desktop: false }, { desktop: true }]);
});

test('takes the status and the redirects from the view, whatever our own request is told', async () => {
  const { view, outcome, load } = await start(URL_A);
  for (const url of isIos ? [URL_A, URL_B] : [URL_B]) view.props.onShouldStartLoadWithRequest({ url });
  view.props.onHttpError({ nativeEvent: { url: URL_B, statusCode: 429 } });
  load(URL_B);
  expect(await outcome).toMatchObject({
    statusCode: 429,
    headersStatus: 200,
    redirects: [{ url: URL_A, status: null }],
  });
});

test('a load event followed by an error is a failure', async () => {
  const { view, outcome } = await start(URL_A);
  view.props.onLoad({ nativeEvent: { url: URL_A } });
  view.props.onError({
    nativeEvent: isIos
      ? { code: -1003, description: 'Serveur introuvable.' }
      : { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' },
  });
  expect(await outcome).toMatch(/^Could not find the server journal\.example/);
});

test('a TLS failure of the page fails the job, and one of a picture does not', async () => {
  const [page, picture] = [await start(URL_A), await start(URL_B)];
  const failure = { code: 3, description: 'SSL error: The certificate authority is not trusted' };
  page.view.props.onLoadSubResourceError({ nativeEvent: { ...failure, url: URL_A } });
  picture.view.props.onLoadSubResourceError({ nativeEvent: { ...failure, url: 'https://ads.example/a.png' } });
  picture.load();
  expect(await page.outcome).toMatch(/^Could not connect securely/);
  expect(await picture.outcome).toMatchObject({ finalUrl: URL_B });
});

test('a page whose connection the system cut in the background is loaded again', async () => {
  renderHook(useForegroundClock);
  const { view, outcome } = await start(URL_A);
  await goToBackground();
  view.props.onError({ nativeEvent: { code: -1005, description: 'The network connection was lost.' } });
  await setAppState('active');
  await waitFor(() => expect(mockViews).toHaveLength(2));
  const post = (data) => mockViews[1].props.onMessage({ nativeEvent: { data } });
  mockViews[1].run = cannedDocument(fetchPage, URL_A, post, Platform.OS);
  expect(await outcome).toMatchObject({ finalUrl: URL_A, partial: false });
});

test('iOS gets an address that it will not encode again', async () => {
  const { view, outcome, load } = await start(`${URL_A}?q=a%20b|c`);
  expect(view.props.source).toEqual({ uri: `${URL_A}?q=a%20b${isIos ? '%7C' : '|'}c` });
  view.props.onShouldStartLoadWithRequest({ url: view.props.source.uri });
  load(view.props.source.uri);
  expect(await outcome).toMatchObject({ redirects: [] });
});

test('a dead renderer fails the job', async () => {
  const { view, outcome } = await start(URL_A);
  view.props[isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({ nativeEvent: {} });
  expect(await outcome).toMatch(/^The web engine stopped/);
});

test('a view that says nothing ends at the deadline, and one that is cancelled at once', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const [silent, cancelled] = [await start(URL_A), await start(URL_B, { signal: controller.signal })];
  controller.abort();
  expect(await cancelled.outcome).toBe('Cancelled.');
  expect(mountedViews()).toBe(1);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await silent.outcome).toMatch(/^Timed out/);
  expect(mountedViews()).toBe(0);
});

test('a job takes no answer that was meant for another', async () => {
  const [first, second] = [await start(URL_A), await start(URL_B)];
  first.load(URL_A, (data) => [second.post(data), first.post(data)]);
  await first.outcome;
  second.load();
  expect(await second.outcome).toMatchObject({ finalUrl: URL_B });
});

test('a page can’t claim an origin that the view has not been to', async () => {
  const [liar, moved] = [await start(URL_A), await start(URL_B)];
  liar.load('https://bank.example/');
  moved.view.props.onLoad({ nativeEvent: { url: 'https://mirror.example/' } });
  moved.load('https://mirror.example/');
  expect(await liar.outcome).toMatch(/false address/);
  expect(await moved.outcome).toMatchObject({ finalUrl: 'https://mirror.example/' });
});

test('keeps the page from other apps, private hosts, popups, downloads and the camera', async () => {
  const { view, load, outcome } = await start(URL_A);
  const allows = (url) => view.props.onShouldStartLoadWithRequest({ url, isTopFrame: false });
  expect(['intent://open', 'tel:123', 'file:///a', 'http://localhost/'].filter(allows)).toEqual([]);
  expect([URL_B, 'about:blank'].every(allows)).toBe(true);
  expect(view.props).toMatchObject({
    originWhitelist: ['*'],
    contentMode: 'mobile',
    injectedJavaScriptBeforeContentLoaded: expect.stringContaining('watcher'),
    injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    mediaCapturePermissionGrantType: 'deny',
    onOpenWindow: expect.any(Function),
    onFileDownload: expect.any(Function),
  });
  load();
  await outcome;
});

test('keeps no cookies or cached pages once idle, and never wipes them under a running job', async () => {
  const first = await start(URL_A);
  mockClearCache.mockClear();
  const second = await start(URL_B);
  expect(Boolean(first.view.props.incognito)).toBe(isIos);
  first.load();
  await first.outcome;
  expect([clearCookies.mock.calls, mockClearCache.mock.calls]).toEqual([[], []]);
  second.load();
  await second.outcome;
  expect(clearCookies).toHaveBeenCalledTimes(isIos ? 0 : 1);
  expect(mockClearCache.mock.calls).toEqual(isIos ? [] : [[true]]);
});
