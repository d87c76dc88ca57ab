// The small script that runs as early as it can: it silences dialogs, watches for pending work, and talks to the app.
// It runs while the page does, so it takes globals from `nativeGlobals()` and reads nodes through `unshadowed()`.
import { ARRIVED, encodeFrames, STATUS_CALL } from '~/lib/text/frames';
import type { Reply } from '~/types/messages';
import type { OverLimit } from '../limits';
import { nativeGlobals, withBuiltins } from '../unshadow/builtins';
import { unshadowed } from '../unshadow/named-elements';
import { silenceDialogs } from './dialogs';
import { keepFontSources } from './fonts';
import { keepBlobs, keepDrawings } from './pictures';
import { logRequests, type RequestLog } from './requests';
import { watchStatus } from './status';

interface PageWatcher {
  blobs: Record<string, Blob | undefined>;
  fontSources: ReturnType<typeof keepFontSources>;
  requests: RequestLog;
  /** `requestAnimationFrame` for the collector, whose frames must not count as the page's work. */
  requestFrame(callback: FrameRequestCallback): void;
  /** Posts the page's status now, and again whenever its loading moves on. */
  report(token: string): void;
  /** Posts what `produce` returns, resolves to, or throws. If the call was meant for another document, it only reports. */
  answer(token: string, callId: number, produce: () => unknown, meantFor: string): void;
}

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
    __pageWatcher?: PageWatcher;
  }
}

function replyToError(error: unknown): Reply {
  // The collector is another bundle with its own copy of the class, so `instanceof` can't tell.
  const { limit } = (error ?? {}) as Partial<OverLimit>;
  return limit ? { overLimit: limit } : { error: `${error}` };
}

function createWatcher(): PageWatcher {
  const { JSON, Math, requestAnimationFrame, setTimeout } = nativeGlobals();
  const page = unshadowed(document);
  // Taken before timers are watched, so that ours don't count as the page's work.
  const later = setTimeout.bind(window);
  const documentId = `${Math.random()}`;
  const readStatus = watchStatus(documentId);
  let listener: string | undefined;

  function post(token: string, callId: number, reply: Reply): void {
    withBuiltins(() => {
      for (const frame of encodeFrames(token, callId, JSON.stringify(reply))) {
        window.ReactNativeWebView?.postMessage(frame);
      }
    });
  }

  function report(token: string): void {
    listener = token;
    try {
      post(token, STATUS_CALL, { value: withBuiltins(readStatus) });
    } catch (error) {
      post(token, STATUS_CALL, replyToError(error));
    }
  }

  keepDrawings();
  if (location.protocol.startsWith('http')) window.ReactNativeWebView?.postMessage(ARRIVED);
  page.addEventListener('readystatechange', () => later(() => listener && report(listener)));

  return {
    blobs: keepBlobs(),
    fontSources: keepFontSources(),
    requests: logRequests(),
    requestFrame: requestAnimationFrame.bind(window),
    report,
    async answer(token, callId, produce, meantFor) {
      if (meantFor !== documentId) return report(token);
      let reply: Reply;
      try {
        reply = { value: (await withBuiltins(produce)) ?? null };
      } catch (error) {
        reply = replyToError(error);
      }
      post(token, callId, reply);
    },
  };
}

if (!window.__pageWatcher?.report) {
  if (!window.__signInPage?.isLive) silenceDialogs();
  if (window === window.top) nativeGlobals().Object.defineProperty(window, '__pageWatcher', { value: createWatcher() });
}
