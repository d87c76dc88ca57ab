import { Platform } from 'react-native';
import { readUserAgent } from '~/platform/user-agent';
import { useOpenViews } from '~/platform/web-views/open-views';

jest.mock('expo-constants', () => ({
  getWebViewUserAgentAsync: async () =>
    jest.requireActual('react-native').Platform.select({ ios: 'Mozilla/5.0 (iPhone)', android: 'Dalvik/2.1.0' }),
}));
jest.mock('~/platform/web-views/privacy', () => ({ forgetBrowsing() {} }));

afterEach(() => jest.useRealTimers());

if (Platform.OS === 'ios') {
  test('the system gives the web view’s own', async () => {
    expect(await readUserAgent()).toBe('Mozilla/5.0 (iPhone)');
  });
} else {
  test('a blank web view is asked, even if its early script is lost, and then closed', async () => {
    const reading = readUserAgent();
    const [view] = useOpenViews.getState();
    const bridge = { postMessage: (data) => view.onEvent({ type: 'message', data }) };
    const navigator = { userAgent: 'Mozilla/5.0 (Linux; Android 15; Fône)' };
    view.attach({
      injectJavaScript: (script) => new Function('ReactNativeWebView', 'navigator', script)(bridge, navigator),
    });
    view.onEvent({ type: 'navigation', url: view.url });
    expect(await reading).toBe('Mozilla/5.0 (Linux; Android 15; Fne)');
    expect(useOpenViews.getState()).toEqual([]);
  });

  test('a view that never answers does not hold up the extraction', async () => {
    jest.useFakeTimers();
    const reading = readUserAgent();
    await jest.runOnlyPendingTimersAsync();
    expect(await reading).toMatch(/^Mozilla.*Android/);
    expect(useOpenViews.getState()).toEqual([]);
  });
}
