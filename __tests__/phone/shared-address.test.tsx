// expo-share-intent's own hook runs here, over a fake of its native module.
import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { redirectSystemPath } from '~/app/+native-intent';
import { useIncomingShares } from '~/platform/incoming-shares';
import { goToBackground, setAppState } from '../support/app-state';

const mockPhone = { listeners: {}, waiting: null, link: null };

jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  addListener: (event, listener) => ((mockPhone.listeners[event] = listener), { remove() {} }),
  async getShareIntent() {
    await null;
    if (mockPhone.waiting) mockPhone.listeners.onChange({ value: mockPhone.waiting });
  },
  clearShareIntent: () => (mockPhone.waiting = null),
}));
jest.mock('expo-linking', () => ({
  createURL: (path) => `pageextractor://${path}`,
  getLinkingURL: () => mockPhone.link,
  clearInitialURL: () => (mockPhone.link = null),
  useLinkingURL: () => mockPhone.link,
  addEventListener: (event, listener) => ((mockPhone.listeners[event] = listener), { remove() {} }),
}));

const isIos = Platform.OS === 'ios';
const EXTENSION_LINK = 'pageextractor://dataUrl=pageextractorShareKey?nonce=1#text';
const TEXT = 'Меркурий https://ru.wikipedia.org/wiki/Меркурий_(планета)';
/** iOS sends JSON, and Android an object. */
const asSent = (share) => (isIos ? JSON.stringify(share) : share);

async function launch({ waiting = null, link = null } = {}) {
  Object.assign(mockPhone, { waiting, link });
  const received = [];
  renderHook(() => useIncomingShares((text) => received.push(text)));
  await act(async () => undefined);
  return received;
}

test('the share that started the app arrives whole, and once, also after Face ID', async () => {
  const received = await launch({ waiting: asSent({ text: TEXT, type: 'text' }), link: isIos ? EXTENSION_LINK : null });
  await goToBackground();
  await setAppState('active');
  expect(received).toEqual([TEXT]);
});

test('each share to the running app arrives, the same page twice too', async () => {
  const received = await launch();
  const url = 'https://a.org/x,y_(z)';
  const share = isIos ? { weburls: [{ url, meta: '{}' }], type: 'weburl' } : { text: url, type: 'text' };
  for (let time = 0; time < 2; time++) await act(async () => mockPhone.listeners.onChange({ value: asSent(share) }));
  expect(received).toEqual([url, url]);
});

test('a share with no text, or one that can’t be read, arrives as empty', async () => {
  const received = await launch();
  await act(async () => mockPhone.listeners.onChange({ value: asSent({ text: null, type: 'text' }) }));
  await act(async () => mockPhone.listeners.onError({ value: 'empty uri for file sharing' }));
  expect(received).toEqual(['', '']);
});

test('a share link works at launch and later, and other links are no shares', async () => {
  const received = await launch({ link: 'pageextractor://share?url=https%3A%2F%2Fa.org%2F%3Fx%3D1%26y%3D2' });
  for (const url of ['pageextractor://library', 'pageextractor://share?text=b.org']) mockPhone.listeners.url({ url });
  expect(received).toEqual(['https://a.org/?x=1&y=2', 'b.org']);
});

test('a share link is not offered again when the app’s screens are mounted anew', async () => {
  await launch({ link: 'pageextractor://share?text=b.org' });
  expect(await launch(mockPhone)).toEqual([]);
});

test.each([EXTENSION_LINK, 'pageextractor://share?url=a.org'])('%s opens no route of its own', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

test('any other link reaches the router', () => {
  expect(redirectSystemPath({ path: 'pageextractor://library', initial: false })).toBe('pageextractor://library');
});
