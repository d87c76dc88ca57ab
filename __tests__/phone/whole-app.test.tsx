// The app from its root layout, with its classes compiled for the phone. Only native modules and the site are fakes.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { insertRecent } from '~/lib/storage/recent';
import { device } from '~/platform/device';
import { preferences } from '~/platform/preferences';
import { eraseEverything } from '~/stores/erase';
import { queryClient } from '~/stores/query-client';
import { makeExtraction } from '../factories/extraction';
import { jpegHead } from '../factories/picture';
import { cannedDocument } from '../support/canned-page';
import { loadNativeStyles, nativeFaults } from '../support/native-styles';
import { phoneLine, takePhoneWalk } from '../walk/phone';

const SHARED = 'https://journal.example/shared';
const WALK_STEPS = Number(process.env.WALK_STEPS ?? 12);
const mockPhone = {
  link: `pageextractor://share?url=${SHARED}`,
  answerPrompt: null,
  line: phoneLine(),
  open: (url, post) => cannedDocument(() => ({ html: '<p>Canned</p>' }), url, post, Platform.OS),
  async reply(url) {
    await mockPhone.line.pass();
    const isPicture = url.endsWith('.png');
    const pieces = [isPicture ? Uint8Array.from(jpegHead(800, 600)) : new TextEncoder().encode('p {}')];
    const headers = [
      { name: 'content-type', value: 'text/html' },
      { name: 'content-length', value: String(pieces[0].length) },
    ];
    return { status: 200, headers, read: async () => pieces.pop() ?? null };
  },
};

jest.mock('~/collector/dist/scripts.json', () => ({ watcher: '', collector: '' }));
jest.mock('~/platform/fetch', () => ({ fetch: async ({ url }) => mockPhone.reply(url) }));
jest.mock('~/platform/network', () => ({ useIsOffline: () => false, isOffline: async () => false }));
jest.mock('~/platform/user-agent', () => ({ readUserAgent: async () => 'Test' }));
jest.mock('~/platform/web-views/privacy', () => ({ forgetBrowsing() {}, privacyProps() {} }));
jest.mock('react-native-webview', () => ({
  WebView({ ref, source, onMessage }) {
    const injectJavaScript = source.uri.startsWith('file:')
      ? () => {}
      : mockPhone.open(source.uri, (data) => onMessage({ nativeEvent: { data } }));
    jest.requireActual('react').useImperativeHandle(ref, () => ({ injectJavaScript }));
    return null;
  },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-alternate-app-icons', () => ({}));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = jest.requireActual('node:crypto');
  return { randomUUID, CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digest: subtle.digest.bind(subtle) };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `pageextractor://${path}`,
  getLinkingURL: () => mockPhone.link,
  clearInitialURL: () => (mockPhone.link = null),
  useLinkingURL: () => mockPhone.link,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => true,
  authenticateAsync: () => new Promise((resolve) => (mockPhone.answerPrompt = resolve)),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => ({})) },
  requestPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const ARTICLE =
  '# Notes from the orchard\n\nA `pear` and **a [link](https://a.example/)**.\n\n- One\n\n| a |\n| - |\n| b |';
const complaints = [];
const rules = loadNativeStyles();
// Lists and queries update from timers of their own, outside `act`. NativeWind logs that it had to remount a view.
for (const level of ['error', 'warn', 'log']) {
  console[level] = (...parts) => /not wrapped in act/.test(parts[0]) || complaints.push(parts.join(' '));
}
// With a cold cache, compiling the app takes minutes. Here no time limit is running yet.
const routes = getMockContext('./app');
routes.keys().forEach((route) => routes(route));

afterAll(() => queryClient.clear());

async function see(text) {
  await screen.findAllByText(text);
  complaints.push(...nativeFaults(screen.UNSAFE_root, rules));
}

async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

/** For views that draw nothing until they know their width. */
function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } });
  }
}

test('a share on a cold start waits behind the lock, and then every screen and export works', async () => {
  await preferences.setItem('settings', JSON.stringify({ lockEnabled: true }));
  await device.db.transaction((sql) => insertRecent(sql, makeExtraction({ articleMarkdown: ARTICLE })));
  render(<ExpoRoot context={routes} location="/" />);

  await see('Page Extractor is locked');
  expect(screen.getByText('Page Extractor is locked')).toHaveStyle({
    fontFamily: 'Inter',
    fontSize: 24,
    color: 'hsla(240, 10%, 4%, 1)',
  });
  expect(screen.queryByText(SHARED, { includeHiddenElements: true })).toBeNull();
  await waitFor(() => expect(mockPhone.answerPrompt).not.toBeNull());
  await act(async () => mockPhone.answerPrompt({ success: true }));
  await see(SHARED);
  await press('Extract now');
  await see('0');
  await press('Back');

  await press(/Notes from the orchard/);
  await press('Text settings');
  await see('Line spacing');
  await press('Save to Library');
  await see('2 assets');
  const sections = {
    Links: 'Archive',
    Fonts: 'Field Serif',
    Sources: 'site.css',
    Metadata: 'language',
    HTML: /^As rendered/,
  };
  for (const [section, text] of Object.entries({ ...sections, Images: /×/ })) {
    await press(section, 'tab');
    layOut();
    await see(text);
  }
  fireEvent.press(screen.getByTestId('image-tile'));
  await see('Copy Address');
  layOut();
  await press('Save to Photos');
  await see('Saved to Photos');
  expect(new File(Asset.create.mock.lastCall[0]).exists).toBe(true);
  await press('Back');

  const printed = new File(Paths.cache, 'printed.pdf');
  printed.create();
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await press('Share');
  await press('PDF', 'radio');
  await press('Full report', 'radio');
  await see('Share PDF');
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall[0].html).toContain('data:image/jpeg;base64,');
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*\/Notes%20from%20the%20orchard\.pdf$/);
  await press('Back');

  for (const [tab, text] of Object.entries({
    Batch: 'The queue is empty',
    Library: /2 assets$/,
    Settings: 'Cloud sync',
  })) {
    fireEvent.press(await screen.findByLabelText(tab));
    await see(text);
  }
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(screen.getByText('Appearance')).toHaveStyle({ color: 'hsla(0, 0%, 98%, 1)' }));

  expect([...new Set(complaints)]).toEqual([]);
}, 300_000);

test(
  `the screens show what the user did after each of ${WALK_STEPS} random steps`,
  async () => {
    mockPhone.link = null;
    await eraseEverything();
    render(<ExpoRoot context={routes} location="/" />);
    await takePhoneWalk(mockPhone.line, process.env.WALK_SEED ?? '1', WALK_STEPS);
    expect([...new Set(complaints)]).toEqual([]);
  },
  120_000 + WALK_STEPS * 20_000,
);
