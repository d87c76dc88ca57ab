import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import type { LiveViewHandle, WebViewEvent, WebViewHandle, WebViewOptions } from '~/types/platform';
import { forgetBrowsing } from './privacy';

export interface OpenView extends WebViewOptions {
  /** New for each attempt, since a mounted view ignores being given the same address again. */
  key: number;
  /** The user sees it, in a `LiveFrame`. */
  isLive: boolean;
  onEvent(event: WebViewEvent): void;
  /** Receives the native view when it mounts, and null when it goes. */
  attach(view: WebView | null): void;
}

/** The views that have been asked for, which `HiddenWebViews` and `LiveFrame` mount. */
export const useOpenViews = create<OpenView[]>(() => []);

let lastKey = 0;

function openView(options: WebViewOptions & { isLive: boolean }, onEvent: OpenView['onEvent']): LiveViewHandle {
  let native: WebView | null = null;
  const view: OpenView = { ...options, key: ++lastKey, onEvent, attach: (mounted) => void (native = mounted) };
  useOpenViews.setState((views) => [...views, view], true);

  return {
    inject: (script) => native?.injectJavaScript(script),
    id: view.key,
    goBack: () => native?.goBack(),
    reload: () => native?.reload(),
    close() {
      const others = useOpenViews.getState().filter((other) => other !== view);
      if (!others.length) forgetBrowsing(native);
      useOpenViews.setState(others, true);
    },
  };
}

export function openWebView(options: WebViewOptions, onEvent: OpenView['onEvent']): WebViewHandle {
  return openView({ ...options, isLive: false }, onEvent);
}

export function openLiveView(options: WebViewOptions, onEvent: OpenView['onEvent']): LiveViewHandle {
  return openView({ ...options, isLive: true }, onEvent);
}
