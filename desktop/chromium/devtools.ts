// Chromium's own protocol. An automation library watches every page for its own ends, which costs as much as loading it.
import { EventEmitter } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import type { CDPSession } from 'playwright-core';

/** The commands and events of the browser or of one page. */
export interface Session extends Pick<CDPSession, 'send' | 'on'> {
  /** Resolves once the page is closed or the browser has gone. Commands then reject. */
  ended: Promise<void>;
}

export interface DevTools {
  browser: Session;
  attach(targetId: string): Promise<Session>;
}

interface Message {
  sessionId?: string;
  id?: number;
  result?: unknown;
  error?: { message: string };
  method?: string;
  params?: unknown;
}

/** Speaks over the two pipes of `--remote-debugging-pipe`, on which each message is JSON that ends in a NUL. */
export function connect(toBrowser: Writable, fromBrowser: Readable): DevTools {
  const receivers = new Map<string | undefined, { receive(message: Message): void; end(): void }>();
  let lastId = 0;

  function openSession(sessionId?: string): Session {
    const events = new EventEmitter();
    const waiting = new Map<number, (reply: Message) => void>();
    const stopped = { error: { message: 'The web engine has stopped.' } };

    function receive(message: Message): void {
      if (message.id === undefined) return void events.emit(message.method ?? '', message.params);
      waiting.get(message.id)?.(message);
      waiting.delete(message.id);
    }

    async function send(method: string, params?: object): Promise<unknown> {
      const { result, error } = await new Promise<Message>((resolve) => {
        if (!receivers.has(sessionId)) return resolve(stopped);
        waiting.set(++lastId, resolve);
        toBrowser.write(`${JSON.stringify({ id: lastId, sessionId, method, params })}\0`);
      });
      if (error) throw new Error(error.message);
      return result;
    }

    const ended = new Promise<void>((resolve) => {
      function end(): void {
        receivers.delete(sessionId);
        waiting.forEach((settle) => settle(stopped));
        resolve();
      }
      receivers.set(sessionId, { receive, end });
    });
    return { send, on: events.on.bind(events), ended } as unknown as Session;
  }

  let unfinished = '';
  fromBrowser.setEncoding('utf8').on('data', (text: string) => {
    const parts = text.split('\0');
    parts[0] = unfinished + parts[0];
    unfinished = parts.pop() ?? '';
    for (const message of parts.map((json): Message => JSON.parse(json))) {
      receivers.get(message.sessionId)?.receive(message);
    }
  });
  fromBrowser.on('close', () => receivers.forEach(({ end }) => end()));
  // A broken pipe also closes.
  for (const pipe of [toBrowser, fromBrowser]) pipe.on('error', () => undefined);

  const browser = openSession();
  browser.on('Target.detachedFromTarget', ({ sessionId }) => receivers.get(sessionId)?.end());
  return {
    browser,
    attach: async (targetId) =>
      openSession((await browser.send('Target.attachToTarget', { targetId, flatten: true })).sessionId),
  };
}
