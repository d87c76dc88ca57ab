// Android: all views share one store, and `incognito` would wipe it under the other running job.
import type { WebView, WebViewProps } from 'react-native-webview';
import type { WebViewOptions } from '~/types/platform';
import { holdsSignIns } from './sign-in-store';

// React Native exports this without types, and `import *` would load all of its modules.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { Networking } = require('react-native') as { Networking: { clearCookies(done: () => void): void } };

export function privacyProps(_view: WebViewOptions): WebViewProps {
  return { cacheEnabled: false, thirdPartyCookiesEnabled: false, saveFormDataDisabled: true };
}

/** Called as the last open view closes. `cacheEnabled` only keeps the cache from being read, not from being filled. */
export function forgetBrowsing(lastView: WebView | null): void {
  lastView?.clearCache(true);
  if (!holdsSignIns()) Networking.clearCookies(() => undefined);
}
