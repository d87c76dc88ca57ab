import { decodeFrame } from '~/lib/text/frames';
import { MAX_HTML_BYTES } from '~/types/limits';
import { overLimit } from './refusals';

/** A page at the limit repeats its text as HTML, article, Markdown and whole page, with escapes. */
const MAX_BUFFERED_LENGTH = 8 * MAX_HTML_BYTES;

export interface Delivery {
  callId: number;
  body: unknown;
}

/** Makes a function that joins one job's frames into whole messages, and ignores all others. */
export function createInbox(token: string): (message: string) => Delivery | null {
  const unfinished = new Map<number, string[]>();
  let buffered = 0;

  return (message) => {
    const frame = decodeFrame(message);
    if (frame?.token !== token) return null;
    const payloads = unfinished.get(frame.callId) ?? [];
    if (frame.index !== payloads.length) return null;
    payloads.push(frame.payload);
    buffered += frame.payload.length;
    if (buffered > MAX_BUFFERED_LENGTH) throw overLimit('html');
    unfinished.set(frame.callId, payloads);
    if (payloads.length < frame.count) return null;

    unfinished.delete(frame.callId);
    const json = payloads.join('');
    buffered -= json.length;
    try {
      return { callId: frame.callId, body: JSON.parse(json) };
    } catch {
      return null;
    }
  };
}
