import { decode, encode } from '@msgpack/msgpack';
import { createBirpc, type BirpcReturn } from 'birpc';
import { messageOf } from './errors';

interface Socket {
  send(bytes: Uint8Array<ArrayBuffer>): void;
  onMessage(listener: (bytes: Uint8Array) => void): void;
}

/** Calls in both directions between the web build and the desktop host. MessagePack carries bytes as they are. */
export function openChannel<Remote extends object, Local extends object>(
  local: Local,
  socket: Socket,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(local, {
    post: socket.send,
    on: socket.onMessage,
    // MessagePack has no `undefined`, which would arrive as null and defeat default parameters.
    serialize: (message: { a?: unknown[]; e?: unknown }) =>
      encode(
        { ...message, a: message.a?.filter((value) => value !== undefined), e: message.e && messageOf(message.e) },
        { ignoreUndefined: true },
      ),
    deserialize(bytes: Uint8Array) {
      const message = decode(bytes) as { e?: string };
      return message.e ? { ...message, e: new Error(message.e) } : message;
    },
    // Every deadline is the caller's.
    timeout: -1,
  });
}
