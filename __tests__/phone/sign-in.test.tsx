// The phone's adapters and the live screen, over the real JavaScript of the cookie library.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { BackHandler, Networking, Platform } from 'react-native';
import { LiveScreen } from '~/components/sign-in/live-screen';
import { withScope } from '~/lib/async/scope';
import { request } from '~/lib/http/request';
import { extractOnDevice } from '~/lib/sign-in/extract';
import { createSignIns } from '~/lib/sign-in/sign-ins';
import { readExtraction } from '~/lib/storage/extractions';
import { device } from '~/platform/device';
import { HiddenWebViews } from '~/platform/web-views/hidden-web-views';
import { startLivePage } from '~/stores/sign-ins';
import { cannedDocument } from '../support/canned-page';
import { receiveCookie, relaunch, viewStore } from '../support/native-cookies';
import { renderOnPhone } from '../support/phone-screen';

const CLUB = 'https://www.club.example/minutes';
const KEY = 'k3y0123456789abcdef';
const isIos = Platform.OS === 'ios';
const mockPhone = {
  views: [],
  requests: [],
  setCookies: [],
  params: {},
  open: (url, post) => cannedDocument(() => ({ html: `<p data-key="${KEY}">` }), url, post, Platform.OS),
};

jest.mock('~/collector/dist/scripts.json', () => ({
  ...Object.fromEntries(Object.keys(jest.requireActual('~/collector/dist/scripts.json')).map((name) => [name, ''])),
  signIn: 'var __signInPage = { goLive() {}, cover() {}, postTyped() {} }',
}));
jest.mock('~/platform/user-agent', () => ({ readUserAgent: async () => 'Test' }));
jest.mock('~/platform/fetch', () => ({
  async fetch(request) {
    mockPhone.requests.push(request);
    const cookies = mockPhone.setCookies.splice(0).map((value) => ({ name: 'set-cookie', value }));
    return { status: 200, headers: [{ name: 'content-type', value: 'text/html' }, ...cookies], read: async () => null };
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-router', () => ({
  router: { back: jest.fn(), replace: jest.fn() },
  useLocalSearchParams: () => mockPhone.params,
  useNavigation: () => ({ isFocused: () => true }),
}));
jest.mock('react-native-webview', () => ({
  WebView(props) {
    const { useEffect, useImperativeHandle, useState } = jest.requireActual('react');
    const [view] = useState(() => ({
      url: props.source.uri,
      goBack: jest.fn(),
      reload: jest.fn(),
      clearCache: jest.fn(),
    }));
    if (!mockPhone.views.includes(view)) mockPhone.views.push(view);
    const post = (data) => props.onMessage({ nativeEvent: { data } });
    Object.assign(view, { props, injectJavaScript: (script) => mockPhone.open(view.url, post)(script) });
    useEffect(() => {
      if (view.url === 'https://short.example/')
        props.onLoad({ nativeEvent: { url: (view.url = 'https://www.club.example/') } });
    });
    useImperativeHandle(props.ref, () => view, [view]);
    return null;
  },
}));

const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation(() => (viewStore.cookies = []));
// Views open and close from the pipeline's timers, outside `act`.
const { error } = console;
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || error(...parts);

async function launch(stays) {
  relaunch({ hasNote: new File(Paths.document, 'sign-ins.json').exists });
  device.signIns = createSignIns(device.platform);
  await device.signIns.start(stays);
}

beforeEach(async () => {
  await launch(false);
  Object.assign(mockPhone, { views: [], requests: [] });
  clearCookies.mockClear();
});

/** Reports a load as each system does. */
function load(view, url, { canGoBack = false, finishes = true } = {}) {
  const { props } = view;
  act(() => {
    if (isIos || canGoBack) props.onShouldStartLoadWithRequest({ url, isTopFrame: isIos || undefined });
    props.onLoadStart({ nativeEvent: { url, navigationType: isIos ? 'other' : undefined } });
    view.url = url;
    if (finishes) props.onLoad({ nativeEvent: { url } });
    props.onNavigationStateChange({ url, canGoBack });
  });
}

async function openLive() {
  mockPhone.params = { id: await startLivePage(CLUB, {}) };
  await renderOnPhone(
    <>
      <HiddenWebViews />
      <LiveScreen />
    </>,
  );
  return mockPhone.views[0];
}

async function signIn() {
  await device.signIns.add(CLUB);
  for (const origin of ['https://www.club.example', 'https://id.example']) device.signIns.noteOrigin(origin);
  receiveCookie(CLUB, `member=${KEY}; HttpOnly; Secure`);
  viewStore.localStorage.set('token', KEY);
}

async function extract(url, options = {}) {
  let outcome;
  void extractOnDevice(device, url, { timeoutSec: 60, ...options }).then(
    ({ extraction }) => (outcome = extraction),
    ({ message }) => (outcome = message),
  );
  await waitFor(() => expect(outcome).toBeDefined());
  return outcome;
}

/** The cookies with which a picture of the club's page is asked for. */
async function cookiesFor(url) {
  const access = { pageUrl: CLUB, userAgent: '', referrerPolicy: '', cookies: [], signIn: device.signIns.cookies };
  await withScope(60_000, undefined, (scope) => request(device.platform.fetch, url, { access, scope }));
  return mockPhone.requests.at(-1).headers.cookie;
}

test('the screen shows the engine’s host, and extracts from its one view with no GET', async () => {
  const view = await openLive();
  expect(view.props).toMatchObject({ originWhitelist: ['*'], containerStyle: undefined, geolocationEnabled: false });
  expect(view.props.incognito || view.props.sharedCookiesEnabled).toBeFalsy();
  load(view, 'http://аррӏе.example/login');
  screen.getByText('xn--80ak6aa92e.example');
  screen.getByText(/^Not encrypted/);
  act(() => view.props.onHttpError({ nativeEvent: { url: CLUB, statusCode: 403 } }));

  receiveCookie(CLUB, `member=${KEY}; HttpOnly`);
  load(view, CLUB, { canGoBack: true });
  screen.getByText('www.club.example');
  screen.getByText(/^Encrypted/);
  fireEvent.press(screen.getByText('Extract this page'));
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  const stored = await readExtraction(device, router.replace.mock.calls[0][0].params.id);
  expect(stored).toMatchObject({
    finalUrl: CLUB,
    statusCode: 200,
    redirects: [],
    html: expect.stringContaining('"xxx'),
  });
  expect(mockPhone.views).toHaveLength(1);
  expect(mockPhone.requests).toMatchObject([{ url: CLUB, method: 'HEAD', headers: { cookie: `member=${KEY}` } }]);
  screen.unmount();
  expect([view.clearCache.mock.calls.length, clearCookies.mock.calls.length]).toEqual([isIos ? 0 : 1, 0]);
});

test('a page that never finishes loading does not pass for the one before it', async () => {
  const view = await openLive();
  load(view, CLUB);
  load(view, 'http://lure.example/', { canGoBack: true, finishes: false });
  screen.getByText(/lure\.example/);
  expect(screen.queryByText(/^Encrypted/)).toBeNull();
});

test('Back and Reload reach the view, a pop-up and another app get a message, and a crash gets a new view', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const view = await openLive();
  load(view, CLUB, { canGoBack: true });
  fireEvent.press(screen.getByLabelText('Back'));
  addListener.mock.calls.at(-1)[1]();
  fireEvent.press(screen.getByLabelText('Reload'));
  expect([view.goBack.mock.calls.length, view.reload.mock.calls.length]).toEqual([2, 1]);

  act(() => view.props.onOpenWindow({ nativeEvent: { targetUrl: 'https://id.example/' } }));
  screen.getByText('Pop-up windows can’t open here');
  act(() => expect(view.props.onShouldStartLoadWithRequest({ url: 'bankid://start' })).toBe(false));
  screen.getByText('That address can’t open here');
  act(() => view.props[isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({ nativeEvent: {} }));
  fireEvent.press(screen.getByText('Try again'));
  expect(mockPhone.views[1].props.source).toEqual({ uri: CLUB });
});

test('later views of the site are signed in, and others are kept apart as far as the system can', async () => {
  await renderOnPhone(<HiddenWebViews />);
  await signIn();
  receiveCookie(CLUB, 'wide=1; Domain=club.example');
  expect(await extract('https://club.example/other')).toMatchObject({ signIn: 'used' });
  expect(await extract('https://other.example/')).toMatchObject({ signIn: null });
  expect(mockPhone.views.map(({ props }) => Boolean(props.incognito))).toEqual([false, isIos]);
  expect(clearCookies).not.toHaveBeenCalled();

  mockPhone.requests = [];
  for (const url of [CLUB, 'https://blog.club.example/', 'https://id.example/']) {
    const outcome = await extract(url, { anonymous: true });
    if (isIos) expect([outcome.signIn, mockPhone.views.at(-1).props.incognito]).toEqual(['withheld', true]);
    else expect(outcome).toMatch(/can’t keep a crawl apart/);
  }
  await extract('https://other.example/', { anonymous: true });
  expect(mockPhone.views.at(-1).props.onShouldStartLoadWithRequest({ url: CLUB })).toBe(isIos);
  expect(mockPhone.requests.filter(({ headers }) => headers.cookie)).toEqual([]);
});

test('a short link to a signed-in site stores none of its cookies, though Android sends them', async () => {
  await renderOnPhone(<HiddenWebViews />);
  await signIn();
  const { html, signIn: use } = await extract('https://short.example/');
  // The canned page holds the key for any view.
  expect([use, html.includes(KEY)]).toEqual(isIos ? [null, true] : ['used', false]);
});

test('downloads send the views’ HttpOnly cookies to their own hosts, and hand new ones back', async () => {
  await signIn();
  receiveCookie('https://id.example/', 'identity=1');
  mockPhone.setCookies = ['member=renewed; HttpOnly; Secure; Path=/', 'wide=1; Domain=club.example; Max-Age=60'];
  expect(await cookiesFor(CLUB)).toBe(`member=${KEY}`);
  expect(await cookiesFor(CLUB)).toBe('member=renewed; wide=1');
  expect(await cookiesFor(CLUB.replace('https', 'http'))).toBe('wide=1');
  expect(await cookiesFor('https://id.example/')).toBeUndefined();
  mockPhone.setCookies = ['wide=; Domain=club.example; Expires=Thu, 01 Jan 1970 00:00:00 GMT'];
  expect(await cookiesFor('https://media.club.example/')).toBe('wide=1');
  expect(await cookiesFor('https://media.club.example/')).toBeUndefined();
  expect(viewStore.fetchCookies).toEqual([]);
});

test('a sign-in outlasts the app only while it is to stay', async () => {
  await signIn();
  await device.signIns.setStays(true);
  await launch(true);
  expect(await cookiesFor(CLUB)).toBe(`member=${KEY}`);
  await device.signIns.setStays(false);
  await launch(false);
  expect([viewStore.cookies, viewStore.localStorage.size, device.signIns.visits.getState().sites]).toEqual([[], 0, []]);
});

test('signing out empties the store, and Android goes back to forgetting cookies', async () => {
  await renderOnPhone(<HiddenWebViews />);
  await signIn();
  await device.signIns.setStays(true);
  await device.signIns.signOut();
  expect([viewStore.cookies, viewStore.localStorage.size]).toEqual([[], 0]);
  expect(await extract(CLUB)).toMatchObject({ signIn: null });
  expect(clearCookies).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
