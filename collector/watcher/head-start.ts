// On Android the page's first scripts usually run before the watcher. What they began can only be inferred.
import { isRunnableType } from '~/lib/text/script-type';
import { nativeGlobals } from '../unshadow/builtins';
import { unshadowed } from '../unshadow/named-elements';

/** How long work that they seem to have begun is awaited, from now on. Most pages take longer than that to load. */
const UNSEEN_WORK_MS = 1500;
const REQUEST_CALL = /\bfetch\s*\(|new XMLHttpRequest|\.(ajax|getJSON)\(|\baxios\b/;
const SCROLL_LISTENER = /IntersectionObserver|["'`]scroll(end)?["'`]/;
const SCRIPT_REQUEST = /^(fetch|xmlhttprequest|script)$/;

export interface HeadStart {
  watchesScroll: boolean;
  /** Whether a timer or request of theirs may still be under way. */
  mayBeWorking(): boolean;
  /** How many requests by scripts have ended, whoever began them. */
  finishedRequests(): number;
}

/** What is known of the scripts that ran first, or null if none did. It must be called before timers are watched. */
export function watchHeadStart(): HeadStart | null {
  const { performance, PerformanceObserver, setTimeout } = nativeGlobals();
  let code = '';
  for (const script of unshadowed(document).scripts) if (isRunnableType(script.type)) code += `${script.text}\n`;
  if (!code) return null;

  const start = performance.now();
  // Timers are numbered from 1.
  const hasTimers = setTimeout.call(window, () => undefined) !== (1 as unknown);
  let awaitsRequest = REQUEST_CALL.test(code);
  let finished = 0;
  new PerformanceObserver((list) => {
    for (const { initiatorType, responseEnd } of list.getEntries() as PerformanceResourceTiming[]) {
      if (!SCRIPT_REQUEST.test(initiatorType)) continue;
      if (responseEnd > start) finished++;
      if (initiatorType !== 'script') awaitsRequest = false;
    }
  }).observe({ type: 'resource', buffered: true });

  return {
    watchesScroll: SCROLL_LISTENER.test(code),
    mayBeWorking: () => (hasTimers || awaitsRequest) && performance.now() < start + UNSEEN_WORK_MS,
    finishedRequests: () => finished,
  };
}
