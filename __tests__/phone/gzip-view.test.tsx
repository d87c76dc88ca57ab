// The phone's side of compression, joined to the view's built script, which runs on Node's streams.
import { createContext, runInContext, runInThisContext } from 'node:vm';
import { gunzipSync } from 'node:zlib';
import { act, render, screen } from '@testing-library/react-native';

const { GzipView, viewGzip } = jest.requireActual('~/platform/web-views/gzip-view');

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

let page;
const props = () => screen.UNSAFE_getByType('WebView').props;

function loadPage() {
  const { onMessage, injectedJavaScript } = props();
  const globals = [
    'Blob',
    'Response',
    'CompressionStream',
    'DecompressionStream',
    'TextEncoder',
    'TextDecoder',
    'atob',
    'btoa',
  ];
  const own = createContext({
    ...runInThisContext(`({ ${globals} })`),
    ReactNativeWebView: { postMessage: (data) => page === own && onMessage({ nativeEvent: { data } }) },
  });
  page = own;
  runInContext(`window = globalThis; ${injectedJavaScript}`, page);
}

beforeEach(() => {
  render(<GzipView />, { createNodeMock: () => ({ injectJavaScript: (script) => runInContext(script, page) }) });
});

test('text of many messages, asked for before the view has loaded, comes back the same', async () => {
  const text = `"'\`</script>\u2028\\x${'🍐'.repeat(600_000)}`;
  const packing = viewGzip.gzip(text);
  loadPage();
  expect(gunzipSync(await packing).toString() === text).toBe(true);
  expect((await viewGzip.gunzip(await packing)) === text).toBe(true);
  await expect(viewGzip.gunzip(Uint8Array.of(1, 2, 3))).rejects.toThrow();
});

test('if the system ends the view, a new one finishes its job, unless the job keeps ending them', async () => {
  const crash = () => {
    act(() => props().onContentProcessDidTerminate());
    loadPage();
  };
  loadPage();
  const survivor = viewGzip.gzip('pears');
  crash();
  expect(gunzipSync(await survivor).toString()).toBe('pears');

  const tooLarge = viewGzip.gzip('pears');
  [1, 2, 3].forEach(crash);
  await expect(tooLarge).rejects.toThrow('not have enough memory');
});
