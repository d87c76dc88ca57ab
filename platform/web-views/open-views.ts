import type { WebView } from 'react-native-webview';
import { create } from 'zustand';
import type { WebViewEvent, WebViewHandle, WebViewOptions } from '~/types/platform';
import { forgetBrowsing } from './privacy';

export interface OpenView extends WebViewOptions {
  /** New for each attempt, since a mounted view ignores being given the same address again. */
  key: number;
  onEvent(event: WebViewEvent): void;
  /** Receives the native view when it mounts, and null when it goes. */
  attach(view: WebView | null): void;
}

/** The views that the pipeline has asked for, which `HiddenWebViews` mounts. */
export const useOpenViews = create<OpenView[]>(() => []);

let lastKey = 0;

export function openWebView(options: WebViewOptions, onEvent: OpenView['onEvent']): WebViewHandle {
  let native: WebView | null = null;
  const view: OpenView = { ...options, key: ++lastKey, onEvent, attach: (mounted) => void (native = mounted) };
  useOpenViews.setState((views) => [...views, view], true);

  return {
    inject: (script) => native?.injectJavaScript(script),
    close() {
      const others = useOpenViews.getState().filter((other) => other !== view);
      if (!others.length) forgetBrowsing(native);
      useOpenViews.setState(others, true);
    },
  };
}
