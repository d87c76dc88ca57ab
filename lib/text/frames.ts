// Messages from a page cross the native bridge as short strings: `token callId index count payload`.
import { cutPoint } from './cut-point';

/** The call id under which a page reports its status. */
export const STATUS_CALL = 0;
/** The one message that is no frame: the watcher's word, before it has a token, that a page has begun to load. */
export const ARRIVED = 'arrived';
const FRAME_LENGTH = 512 * 1024;

export interface Frame {
  token: string;
  callId: number;
  index: number;
  count: number;
  payload: string;
}

export function encodeFrames(token: string, callId: number, json: string): string[] {
  const payloads: string[] = [];
  for (let start = 0; start < json.length;) {
    // Native strings can't hold half of a surrogate pair.
    const end = cutPoint(json, start + FRAME_LENGTH);
    payloads.push(json.slice(start, end));
    start = end;
  }
  return payloads.map((payload, index) => `${token} ${callId} ${index} ${payloads.length} ${payload}`);
}

export function decodeFrame(message: string): Frame | null {
  const head = /^(\S{1,64}) (\d{1,9}) (\d{1,9}) (\d{1,9}) /.exec(message);
  if (!head) return null;
  const [whole, token = '', callId, index, count] = head;
  const payload = message.slice(whole.length);
  return { token, callId: Number(callId), index: Number(index), count: Number(count), payload };
}
