// The web build's line to the desktop host.
import { create } from 'zustand';
import { PlainError } from '~/lib/errors';
import { openChannel } from '~/lib/host-channel';
import { HOST_SOCKET_PATH, HOST_TAKEN_OVER, type AppCalls, type HostCalls, type LiveOutput } from '~/types/host';
import type { WebViewEvent } from '~/types/platform';

const SECRET_KEY = 'host-secret';
const TAKEN_OVER = 'Page Extractor is now open in another tab. Reload this one to use it here.';
const GONE = 'The desktop host is not answering. Run npm start, and open the address that it prints.';

/** The secret comes in the address, and is moved out of it so that it isn't bookmarked or shown. */
function takeSecret(): string {
  const given = /^#secret=(\w+)$/.exec(location.hash)?.[1];
  if (given) {
    localStorage.setItem(SECRET_KEY, given);
    history.replaceState(null, '', location.pathname + location.search);
  }
  return localStorage.getItem(SECRET_KEY) ?? '';
}

export const secret = takeSecret();
export const viewListeners = new Map<number, (event: WebViewEvent) => void>();
export const outputListeners = new Map<number, (output: LiveOutput) => void>();
export const useHostFailure = create<string | null>(() => null);

const socket = new WebSocket(`ws://${location.host}${HOST_SOCKET_PATH}?secret=${secret}`);
socket.binaryType = 'arraybuffer';
const opened = new Promise((resolve) => socket.addEventListener('open', resolve));

export const host = openChannel<HostCalls, AppCalls>(
  {
    onViewEvent: (id, event) => viewListeners.get(id)?.(event),
    onLiveOutput: (id, output) => outputListeners.get(id)?.(output),
  },
  {
    send: (bytes) => void opened.then(() => socket.send(bytes)),
    onMessage: (listener) => socket.addEventListener('message', ({ data }) => listener(new Uint8Array(data))),
  },
);

/** For a call whose answer nobody waits for. A lost connection is reported once, by `useServiceFailure`. */
export function send(call: Promise<unknown>): void {
  call.catch(() => undefined);
}

socket.addEventListener('close', ({ code }) => {
  const reason = code === HOST_TAKEN_OVER ? TAKEN_OVER : GONE;
  useHostFailure.setState(reason, true);
  host.$close(new PlainError(reason));
});
