// Chromium's own protocol. An automation library watches every page for its own ends, which costs as much as loading it.
import { EventEmitter } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import type { CDPSession } from 'playwright-core';

/** Long enough for a busy computer to start Chromium, or to print a book. */
export const COMMAND_TIMEOUT_MS = 120_000;

/** The commands and events of the browser, of one page, or of a frame or worker in another process. */
export interface Session extends Pick<CDPSession, 'send' | 'on'> {
  /** Resolves once the page is closed or the browser has gone. Commands then reject. */
  ended: Promise<void>;
}

export interface DevTools {
  browser: Session;
  /** Takes up a session that Chromium has attached to a target. */
  openSession(sessionId: string): Session;
}

interface Message {
  sessionId?: string;
  id?: number;
  result?: unknown;
  error?: { message: string };
  method?: string;
  params?: unknown;
}

const STOPPED = { error: { message: 'The web engine has stopped.' } };
const UNANSWERED = { error: { message: 'The web engine does not answer.' } };

/**
 * Speaks over the two pipes of `--remote-debugging-pipe`, on which each message is JSON that ends in a NUL.
 * A command with no answer in time rejects. If it was the browser's own, `onHang` is called too.
 */
export function connect(toBrowser: Writable, fromBrowser: Readable, onHang: () => void): DevTools {
  const receivers = new Map<string | undefined, { receive(message: Message): void; end(): void }>();
  let lastId = 0;

  function openSession(sessionId?: string): Session {
    const events = new EventEmitter();
    const waiting = new Map<number, (reply: Message) => void>();

    function receive(message: Message): void {
      if (message.id === undefined) return void events.emit(message.method ?? '', message.params);
      waiting.get(message.id)?.(message);
      waiting.delete(message.id);
    }

    async function send(method: string, params?: object): Promise<unknown> {
      const id = ++lastId;
      const timer = setTimeout(() => {
        receive({ id, ...UNANSWERED });
        if (!sessionId) onHang();
      }, COMMAND_TIMEOUT_MS).unref();
      const { result, error } = await new Promise<Message>((resolve) => {
        if (!receivers.has(sessionId)) return resolve(STOPPED);
        waiting.set(id, resolve);
        toBrowser.write(`${JSON.stringify({ id, sessionId, method, params })}\0`);
      });
      clearTimeout(timer);
      if (error) throw new Error(error.message);
      return result;
    }

    const ended = new Promise<void>((resolve) => {
      function end(): void {
        receivers.delete(sessionId);
        waiting.forEach((settle) => settle(STOPPED));
        resolve();
      }
      receivers.set(sessionId, { receive, end });
    });
    // Chromium names only the topmost of the sessions that end together.
    events.on('Target.attachedToTarget', (child) => ended.then(() => receivers.get(child.sessionId)?.end()));
    events.on('Target.detachedFromTarget', (child) => receivers.get(child.sessionId)?.end());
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

  return { browser: openSession(), openSession };
}
