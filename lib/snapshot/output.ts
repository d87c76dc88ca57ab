import type { Pace } from '~/lib/async/pacer';

/** Text that may wait for a file, so that all of a page's files load side by side. It never rejects. */
export type Output = string | Promise<Output[]> | Output[];

const PIECE_LENGTH = 64 * 1024;
/** Half of a surrogate pair can't be encoded by itself. */
const ENDS_WHOLE = /[^\ud800-\udbff]/;

export function mapOutput(output: Output, convert: (text: string) => string): Output {
  if (typeof output === 'string') return convert(output);
  const map = (inner: Output): Output => mapOutput(inner, convert);
  return Array.isArray(output) ? output.map(map) : output.then((parts) => parts.map(map));
}

/** The whole text, in pieces that are small enough to encode and write without holding a phone's screen. */
export async function finishOutput(output: Output, pace: Pace): Promise<string[]> {
  const pieces: string[] = [];
  let piece = '';
  const waiting = [output];
  while (waiting.length) {
    const next = waiting.pop()!;
    if (Array.isArray(next)) for (let index = next.length; index--;) waiting.push(next[index]!);
    else if (typeof next !== 'string') waiting.push(await next);
    else if ((piece += next).length >= PIECE_LENGTH && ENDS_WHOLE.test(next.slice(-1))) {
      pieces.push(piece);
      piece = '';
      await pace();
    }
  }
  return [...pieces, piece];
}
