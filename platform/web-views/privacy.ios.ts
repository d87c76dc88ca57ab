import type { WebView, WebViewProps } from 'react-native-webview';

export const PRIVACY_PROPS: WebViewProps = { incognito: true, fraudulentWebsiteWarningEnabled: false };

/** There is nothing to clear: each view's store is in memory, and goes with it. */
export function forgetBrowsing(_lastView: WebView | null): void {}
