// Expo's own fetch, over a stand-in for its native module.
import { Platform } from 'react-native';
import { readBody } from '~/lib/http/body';
import { fetch } from '~/platform/fetch';

const mockNative = {};
jest.mock('../../node_modules/expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse extends globalThis.expo.SharedObject {
    get status() {
      return 200;
    }
    get _rawHeaders() {
      return mockNative.headers;
    }
    async startStreaming() {
      mockNative.streaming.resolve(this);
      return null;
    }
  }
  class NativeRequest {
    start = async (url, sent) => void Object.assign(mockNative, { url, sent });
    cancel = () => void (mockNative.isCancelled = true);
  }
  return { ExpoFetchModule: { NativeRequest, NativeResponse } };
});

async function get(headers = [], signal = new AbortController().signal, url = 'https://journal.example/') {
  const streaming = new Promise((resolve) => Object.assign(mockNative, { headers, streaming: { resolve } }));
  const response = await fetch({ url, method: 'GET', headers: { cookie: 'a=1' } }, signal);
  return { response, native: await streaming };
}

test('a request follows no redirect, takes no stored cookie and leaves nothing in the cache', async () => {
  await get();
  expect(mockNative.sent).toEqual({
    method: 'GET',
    redirect: 'manual',
    credentials: 'omit',
    headers: Object.entries({ cookie: 'a=1', 'cache-control': 'no-store' }),
  });
});

test.each([
  ['https://f.example/css?family=Open%20Sans|Lato', 'https://f.example/css?family=Open%20Sans%7CLato'],
  ['http://[::1]:81/a^b?f[0]={x}&off=50%', 'http://[::1]:81/a%5Eb?f%5B0%5D=%7Bx%7D&off=50%25'],
  ['https://f.example/%C3%A9?a=b/c?d#e#f', 'https://f.example/%C3%A9?a=b/c?d#e%23f'],
])('%s is encoded once on iOS, and left as it is on Android', async (address, encoded) => {
  await get([], undefined, address);
  expect(mockNative.url).toBe(Platform.OS === 'ios' ? encoded : address);
});

test('a header with a malformed name is left out, and does not fail the page', async () => {
  const { response } = await get(Object.entries({ 'Expires ': '0', 'Content-Type': 'text/html' }));
  expect(response.headers).toEqual([{ name: 'content-type', value: 'text/html' }]);
});

test('each cookie has one row, with the commas of its value', async () => {
  const cookies = ['id=a,b=c; Expires=Wed, 01 Jan 2070 00:00:00 GMT; Secure', 'theme=dark'];
  const fromSystem = Platform.OS === 'ios' ? [cookies.join(', ')] : cookies;
  const { response } = await get(fromSystem.map((value) => ['Set-Cookie', value]));
  expect(response.headers).toEqual(cookies.map((value) => ({ name: 'set-cookie', value })));
});

test.each([
  ['didComplete', { value: Uint8Array.of(1, 2) }],
  ['didFailWithError', { reason: new Error('unexpected end of stream') }],
])('the body streams before anyone reads it, so that %s is heard', async (event, outcome) => {
  const { response, native } = await get();
  native.emit('didReceiveResponseData', Uint8Array.of(1, 2));
  native.emit(event, 'unexpected end of stream');
  expect(await Promise.allSettled([readBody(response)])).toMatchObject([outcome]);
});

test('the signal stops the transfer', async () => {
  const controller = new AbortController();
  const { response } = await get([], controller.signal);
  controller.abort();
  await expect(response.read()).rejects.toBeDefined();
  expect(mockNative.isCancelled).toBe(true);
});
