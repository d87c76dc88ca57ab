import { Parser, type Handler, type ParserOptions } from 'htmlparser2';
import type { Pace } from '~/lib/async/pacer';

const PIECE_LENGTH = 8 * 1024;
/** Bookmark files never close these, so the parser's stack would grow with every bookmark. */
const NEVER_CLOSED = /<(?:dt|dd|p)>/gi;

export async function parseMarkup(
  text: string,
  handler: Partial<Handler>,
  pace: Pace,
  options?: ParserOptions,
): Promise<void> {
  const parser = new Parser(handler, { lowerCaseTags: true, lowerCaseAttributeNames: true, ...options });
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    const piece = text.slice(start, start + PIECE_LENGTH);
    parser.write(options?.xmlMode ? piece : piece.replace(NEVER_CLOSED, ''));
    await pace();
  }
  parser.end();
}
