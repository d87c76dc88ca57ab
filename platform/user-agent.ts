// Android: expo-constants gives Java's "Dalvik/2.1.0", which sites treat as a robot. So a blank web view is asked.
import { withScope } from '~/lib/async/scope';
import { openWebView } from './web-views/open-views';

const TELL_USER_AGENT = 'ReactNativeWebView.postMessage(navigator.userAgent);true;';
const ANSWER_WITHIN_MS = 5000;
const ANY_WEB_VIEW =
  'Mozilla/5.0 (Linux; Android 10; K; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Mobile Safari/537.36';

function askBlankView(signal: AbortSignal): Promise<string> {
  return new Promise((resolve) => {
    const view = openWebView({ url: 'about:blank', earlyScript: TELL_USER_AGENT }, (event) => {
      if (event.type === 'message') resolve(event.data);
      // The early script can be lost.
      if (event.type === 'navigation') view.inject(TELL_USER_AGENT);
    });
    signal.addEventListener('abort', view.close);
  });
}

export function readUserAgent(): Promise<string> {
  return withScope(ANSWER_WITHIN_MS, undefined, (scope) => scope.race(askBlankView(scope.signal))).then(
    // It names the phone's model, and a header that is not ASCII would fail every request.
    (agent) => agent.replace(/[^\x20-\x7e]/g, ''),
    () => ANY_WEB_VIEW,
  );
}
