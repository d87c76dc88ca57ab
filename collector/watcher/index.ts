// The small script that runs before a page's own: it silences dialogs, watches for pending work, and talks to the app.
import { encodeFrames, STATUS_CALL } from '~/lib/text/frames';
import type { Reply } from '~/types/messages';
import type { OverLimit } from '../limits';
import { guardBuiltins } from './builtins';
import { keepBlobs } from './pictures';
import { watchStatus } from './status';

interface PageWatcher {
  blobs: Record<string, Blob | undefined>;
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

function silenceDialogs(): void {
  window.alert = window.print = (): void => undefined;
  window.confirm = (): boolean => false;
  window.prompt = window.open = (): null => null;
}

function replyToError(error: unknown): Reply {
  // The collector is another bundle with its own copy of the class, so `instanceof` can't tell.
  const { limit } = (error ?? {}) as Partial<OverLimit>;
  return limit ? { overLimit: limit } : { error: String(error) };
}

function createWatcher(): PageWatcher {
  const late = document.scripts.length > 0;
  const withNatives = guardBuiltins(late);
  // Taken before timers are watched, so that ours don't count as the page's work.
  const later = window.setTimeout.bind(window);
  const documentId = String(Math.random());
  const readStatus = watchStatus(documentId, late);
  let listener: string | undefined;

  function post(token: string, callId: number, read: () => unknown): void {
    withNatives(() => {
      for (const frame of encodeFrames(token, callId, JSON.stringify(read()))) {
        window.ReactNativeWebView?.postMessage(frame);
      }
    });
  }

  function report(token: string): void {
    listener = token;
    post(token, STATUS_CALL, readStatus);
  }

  document.addEventListener('readystatechange', () => later(() => listener && report(listener)));

  return {
    blobs: keepBlobs(),
    report,
    async answer(token, callId, produce, meantFor) {
      if (meantFor !== documentId) return report(token);
      let reply: Reply;
      try {
        reply = { value: (await withNatives(produce)) ?? null };
      } catch (error) {
        reply = replyToError(error);
      }
      post(token, callId, () => reply);
    },
  };
}

if (!window.__pageWatcher?.report) {
  silenceDialogs();
  if (window === window.top) Object.defineProperty(window, '__pageWatcher', { value: createWatcher() });
}
