// Counts the work that a page has begun and that may still add content.
import { nativeGlobals } from '../unshadow/builtins';
import { intercept, type Callback } from './intercept';

/** A later timer would fire after the app has stopped waiting. */
const LONGEST_AWAITED_TIMER_MS = 3000;
/** Timers that keep setting timers are a poll or an animation, and never finish. */
const LONGEST_AWAITED_CHAIN = 4;
/** A hidden view may draw no frames, and a busy one is never idle. */
const LONGEST_AWAITED_FRAME_MS = 1500;

export interface WorkWatch {
  pending: number;
  finished: number;
  /** Counts one piece of work as pending until the returned function is called. */
  begin(): () => void;
}

export function watchWork(): WorkWatch {
  const { Number, ReadableStreamDefaultReader, Response, setTimeout, XMLHttpRequest } = nativeGlobals();
  const timers: Record<number, (() => void) | undefined> = {};
  let chain = 0;

  const work: WorkWatch = {
    pending: 0,
    finished: 0,
    begin() {
      let open = chain < LONGEST_AWAITED_CHAIN;
      if (open) work.pending++;
      return () => {
        if (!open) return;
        open = false;
        work.pending--;
        work.finished++;
      };
    },
  };

  /** Runs a callback as the next link of the chain that asked for it. */
  function inChain(depth: number, handler: unknown, values: unknown[]): void {
    const outer = chain;
    chain = depth;
    try {
      if (typeof handler === 'function') handler.apply(window, values);
    } finally {
      chain = outer;
    }
  }

  function watchFrame(start: Callback, _self: unknown, [handler, ...options]: unknown[]): unknown {
    if (typeof handler !== 'function') return start.call(window, handler, ...options);
    const depth = chain + 1;
    const id = start.call(window, (...values: unknown[]) => inChain(depth, handler, values), ...options);
    if (chain < LONGEST_AWAITED_CHAIN) {
      const finish = work.begin();
      // Asked for apart, since the page may cancel its own.
      start.call(window, finish, ...options);
      nativeTimeout(finish, LONGEST_AWAITED_FRAME_MS);
    }
    return id;
  }

  function watchTimer(start: Callback, _self: unknown, parameters: unknown[]): unknown {
    const [handler, delay] = parameters;
    const finish = Number(delay) > LONGEST_AWAITED_TIMER_MS ? undefined : work.begin();
    let depth = chain;
    const tick = (...values: unknown[]): void => {
      finish?.();
      delete timers[id];
      inChain(++depth, handler, values);
    };
    // Code given as text is left to the engine, with a timer of ours beside it.
    const isCode = typeof handler !== 'function';
    const id = start.apply(window, isCode ? parameters : [tick, ...parameters.slice(1)]) as number;
    if (isCode) nativeTimeout(tick, Number(delay));
    timers[id] = finish;
    return id;
  }

  function watchClearing(clear: Callback, _self: unknown, parameters: unknown[]): unknown {
    const id = Number(parameters[0]);
    timers[id]?.();
    delete timers[id];
    return clear.apply(window, parameters);
  }

  function watchPromise(start: Callback, self: unknown, parameters: unknown[]): unknown {
    const promise = start.apply(self, parameters) as Promise<unknown>;
    const finish = work.begin();
    promise.then(finish, finish);
    return promise;
  }

  const nativeTimeout = setTimeout.bind(window);
  intercept(window, 'setTimeout', watchTimer);
  intercept(window, 'setInterval', watchTimer);
  intercept(window, 'clearTimeout', watchClearing);
  intercept(window, 'clearInterval', watchClearing);
  intercept(window, 'requestAnimationFrame', watchFrame);
  intercept(window, 'requestIdleCallback', watchFrame);
  intercept(window, 'fetch', watchPromise);
  for (const reader of ['json', 'text', 'blob', 'arrayBuffer'] as const)
    intercept(Response.prototype, reader, watchPromise);
  intercept(ReadableStreamDefaultReader.prototype, 'read', watchPromise);
  intercept(XMLHttpRequest.prototype, 'send', (send, request, parameters) => {
    const finish = work.begin();
    (request as XMLHttpRequest).addEventListener('loadend', finish);
    return send.apply(request, parameters);
  });
  return work;
}
