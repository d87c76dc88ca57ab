// The phone's end of the reader. What runs inside its view is tested in __tests__/collector/reader.test.ts.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { toast } from 'sonner-native';
import { ArticleSection } from '~/components/article/article-section';
import { CapturedPage } from '~/components/html/captured-page';
import { device } from '~/platform/device';
import { shareFile } from '~/platform/share-file';
import { makeExtraction } from '../factories/extraction';
import { renderOnPhone } from '../support/phone-screen';

const mockView = { props: null, heard: [], mounts: 0 };

jest.mock('react-native-webview', () => ({
  WebView(props) {
    const { useEffect, useImperativeHandle } = jest.requireActual('react');
    const postMessage = (message) => mockView.heard.push(JSON.parse(message));
    mockView.props = props;
    useImperativeHandle(props.ref, () => ({
      injectJavaScript: (script) => Function('postMessage', script)(postMessage),
    }));
    useEffect(() => void mockView.mounts++, []);
    return null;
  },
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: () => ({}) }));
jest.mock('sonner-native', () => ({ toast: { success: jest.fn(), warning: jest.fn(), error: jest.fn() } }));
jest.mock('~/components/ui/use-is-in-front', () => ({ useIsInFront: () => true }));
jest.mock('~/platform/fetch', () => ({ fetch: jest.fn() }));
jest.mock('~/platform/network', () => ({ useIsOffline: () => false }));
jest.mock('~/platform/share-file', () => ({ shareFile: jest.fn() }));

const articleMarkdown = '# Notes from the orchard\n\nQuotes \' " and \\ and \u2028 and </script> stay text.';
const say = (event) => act(async () => mockView.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));

beforeEach(async () => {
  jest.clearAllMocks();
  Object.assign(mockView, { props: null, heard: [], mounts: 0 });
  await renderOnPhone(<ArticleSection extraction={makeExtraction({ articleMarkdown })} provisional={false} />);
  await waitFor(() => expect(mockView.mounts).toBe(1));
  await say({ type: 'ready' });
});

test('the view loads our page from the files folder, and may go nowhere else', async () => {
  const { source, allowingReadAccessToURL, onShouldStartLoadWithRequest: mayLoad } = mockView.props;
  expect(source.uri.startsWith(`${allowingReadAccessToURL}/`)).toBe(true);
  expect(await new File(source.uri).text()).toContain('img-src data: file:;');
  const addresses = [
    source.uri,
    'https://a.example/reader.html',
    'intent://a',
    `${allowingReadAccessToURL}/items/a/reader.html`,
  ];
  expect(addresses.filter((url) => mayLoad({ url }))).toEqual([source.uri]);
});

test('a view whose process has ended is replaced, and given the article again', async () => {
  await act(async () => mockView.props.onRenderProcessGone());
  await waitFor(() => expect(mockView.mounts).toBe(2));
  await say({ type: 'ready' });
  const article = { form: 'formatted', text: articleMarkdown.split('\n\n')[1] };
  expect(mockView.heard.flatMap(({ changed }) => changed?.article ?? [])).toMatchObject([article, article]);
});

test('only web, mail and telephone links open, and only the article’s own pictures are fetched', async () => {
  for (const href of ['javascript:a()', 'intent://a', 'https://journal.example/ledger', 'tel:+441234']) {
    await say({ type: 'openLink', href });
  }
  await say({ type: 'wantPictures', addresses: ['https://other.example/a.png'] });
  await waitFor(() =>
    expect(openURL.mock.calls.flat().sort()).toEqual(['https://journal.example/ledger', 'tel:+441234']),
  );
  expect(device.platform.fetch).not.toHaveBeenCalled();
});

test('text that the clipboard refuses is offered as a file', async () => {
  setStringAsync.mockRejectedValue(new Error('TransactionTooLargeException'));
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  await waitFor(() => expect(toast.warning).toHaveBeenCalled());
  toast.warning.mock.calls[0][1].action.onClick();
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/Markdown\.md$/), 'text/markdown'));
  expect(Buffer.from(await device.platform.files.read(shareFile.mock.lastCall[0])).toString()).toBe(articleMarkdown);
});

test('a captured page reaches the view without its script, may load only its own frames, and opens its links', async () => {
  const extraction = makeExtraction({ html: '<p>Tides</p><script>a()</script>', desktop: true });
  await renderOnPhone(<CapturedPage extraction={extraction} fragment="" />);
  await waitFor(() => expect(mockView.mounts).toBe(2));
  await say({ type: 'ready' });
  expect(mockView.heard.at(-1).changed).toMatchObject({ html: '<head><p>Tides</p><template></template>', width: 1280 });

  const frames = ['about:srcdoc', 'data:text/html,a', 'https://a.example/'];
  const allowed = (isTopFrame) =>
    frames.filter((url) => mockView.props.onShouldStartLoadWithRequest({ url, isTopFrame }));
  expect([allowed(true), allowed(false)]).toEqual([[], frames.slice(0, 2)]);
  await say({ type: 'link', href: 'https://journal.example/ledger' });
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('https://journal.example/ledger'));
});
