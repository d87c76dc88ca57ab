// Resource Timing lists only finished requests, stops at 250, leaves out sockets, and can be cleared by the page.
import { nativeGlobals } from '../unshadow/builtins';
import { unshadowed } from '../unshadow/named-elements';
import { intercept } from './intercept';

const MAX_REQUESTS = 5000;

export interface RequestLog {
  /** The timings that the page has cleared. */
  cleared: PerformanceEntry[];
  /** What scripts have asked for, finished or not. */
  begun: Pick<PerformanceResourceTiming, 'name' | 'initiatorType'>[];
}

export function logRequests(): RequestLog {
  const { navigator, performance, Proxy, Reflect, URL, XMLHttpRequest } = nativeGlobals();
  const log: RequestLog = { cleared: [], begun: [] };

  function note(initiatorType: string, target: unknown): void {
    try {
      const { href } = new URL((target as Request).url ?? target, unshadowed(document).baseURI);
      if (log.begun.length < MAX_REQUESTS) log.begun.push({ name: href.replace(/^ws/, 'http'), initiatorType });
    } catch {
      // The call itself tells the page that its address is bad.
    }
  }

  function watch<Holder extends object>(holder: Holder, method: keyof Holder, initiator: string, position = 0): void {
    intercept(holder, method, (send, self, parameters) => {
      note(initiator, parameters[position]);
      return send.apply(self, parameters);
    });
  }

  watch(window, 'fetch', 'fetch');
  watch(navigator, 'sendBeacon', 'beacon');
  watch(XMLHttpRequest.prototype, 'open', 'xmlhttprequest', 1);
  window.WebSocket &&= new Proxy(window.WebSocket, {
    construct(socket, parameters, target) {
      note('websocket', parameters[0]);
      return Reflect.construct(socket, parameters, target);
    },
  });
  performance.setResourceTimingBufferSize(MAX_REQUESTS);
  intercept(performance, 'clearResourceTimings', (clear, self) => {
    if (log.cleared.length < MAX_REQUESTS) log.cleared.push(...performance.getEntriesByType('resource'));
    return clear.call(self);
  });
  return log;
}
