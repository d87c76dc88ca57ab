import type { WebView, WebViewProps } from 'react-native-webview';
import type { WebViewOptions } from '~/types/platform';

/** The sign-in store is WebKit's default one. */
export function privacyProps({ signedIn }: WebViewOptions): WebViewProps {
  return { incognito: !signedIn, fraudulentWebsiteWarningEnabled: false };
}

/** There is nothing to clear: the store of a view that is not signed in is in memory, and goes with it. */
export function forgetBrowsing(_lastView: WebView | null): void {}
