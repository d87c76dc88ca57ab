import { memo, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewErrorEvent } from 'react-native-webview/lib/WebViewTypes';
import { withoutFragment } from '~/lib/address/parse-url';
import { mayLoad } from '~/lib/address/reach';
import { VIEW_SIZES } from '~/types/platform';
import { nativeAddress } from '../native-address';
import type { OpenView } from './open-views';
import { privacyProps } from './privacy';

const PAGE_FRAME = { position: 'absolute', flex: 0 } as const;
/** Addresses outside this list would open in other apps, without our being asked. */
const EVERY_ORIGIN = ['*'];

/** A web view of a stranger's page, hidden or live. */
export const PageView = memo(function PageView({ view }: { view: OpenView }): ReactElement {
  const { html, earlyScript, desktop, isLive, onEvent, attach } = view;
  const url = nativeAddress(view.url);
  const mainUrl = useRef(url);

  function onAddress(type: 'request' | 'navigation', target: string): void {
    mainUrl.current = target;
    onEvent({ type, url: target });
  }

  function onError({ nativeEvent: { description, code } }: WebViewErrorEvent): void {
    onEvent({ type: 'error', description: `${description} (${code})` });
  }

  return (
    <WebView
      {...privacyProps(view)}
      ref={attach}
      source={html ? { html, baseUrl: url } : { uri: url }}
      containerStyle={isLive ? undefined : { ...PAGE_FRAME, ...VIEW_SIZES[desktop ? 'desktop' : 'phone'] }}
      // Left to itself, an iPad would pose as a Mac.
      contentMode={desktop ? 'desktop' : 'mobile'}
      userAgent={desktop?.userAgent}
      originWhitelist={EVERY_ORIGIN}
      injectedJavaScriptBeforeContentLoaded={earlyScript}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      onShouldStartLoadWithRequest={(request) => {
        const allowed = mayLoad(view, request.url);
        // Android doesn't say which frame asks, and asks for http(s) only in the main one.
        if (allowed && request.isTopFrame !== false && /^https?:/i.test(request.url)) onAddress('request', request.url);
        if (!allowed && request.isTopFrame !== false) onEvent({ type: 'refused', url: request.url });
        return allowed;
      }}
      // Android calls this once it has taken an address. iOS calls it before the request, with a `navigationType`.
      onLoadStart={({ nativeEvent }) => nativeEvent.navigationType || onAddress('navigation', nativeEvent.url)}
      onLoad={({ nativeEvent }) => onAddress('navigation', nativeEvent.url)}
      onNavigationStateChange={isLive ? ({ canGoBack }) => onEvent({ type: 'history', canGoBack }) : undefined}
      onHttpError={({ nativeEvent }) =>
        onEvent({ type: 'http-error', url: nativeEvent.url, status: nativeEvent.statusCode })
      }
      onMessage={({ nativeEvent }) => onEvent({ type: 'message', data: nativeEvent.data })}
      onError={onError}
      // Android reports the page's own TLS failure here when the view has not yet taken its address.
      onLoadSubResourceError={(event: WebViewErrorEvent) => {
        if (withoutFragment(event.nativeEvent.url) === withoutFragment(mainUrl.current)) onError(event);
      }}
      onContentProcessDidTerminate={() => onEvent({ type: 'crash' })}
      onRenderProcessGone={() => onEvent({ type: 'crash' })}
      // Without these two handlers, iOS starts the download and lets a popup replace the page.
      onFileDownload={() => onEvent({ type: 'download' })}
      onOpenWindow={({ nativeEvent }) => onEvent({ type: 'popup', url: nativeEvent.targetUrl })}
      // A preview would load the link outside our rules, and offer Safari.
      allowsLinkPreview={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      mediaPlaybackRequiresUserAction
      allowsInlineMediaPlayback
    />
  );
});
