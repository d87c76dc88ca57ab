// Pointing at a passage by its words and their context, as the W3C's TextQuoteSelector does, and finding it again in
// another form or version of the text. In doubt it is not found: a wrong place is worse than none.
import search from 'approx-string-match';
import { occurrences, searchable, type SearchableText } from '~/lib/text/searchable';
import type { Span } from '~/lib/text/spans';
import type { TextQuote } from '~/types/reader';

/** In folded characters. The context on each side doubles until it occurs only once in the text. */
const [LEAST_CONTEXT, MOST_CONTEXT] = [32, 256];
/** Indented code has much more white space than its folded form. */
const MAX_STORED_CONTEXT = 600;
/** Shorter words could recur by chance, so they are never placed on weak evidence or with changes. */
const DISTINCTIVE = 24;
/** The share of a passage's characters that may have changed, by how many sides of its context are intact. */
const MOST_CHANGED = [0, 0.3, 0.5];
const WORD = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[\p{L}\p{M}\p{N}]+|\S/gu;

const isUnique = (folded: string, part: string): boolean => occurrences(folded, part, 2).length < 2;
const withWholeCharacters = (text: string): string => text.replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');

export function describeQuote({ source, folded, toFolded, toSource }: SearchableText, span: Span): TextQuote {
  const [from, to] = [toFolded(span.from), toFolded(span.to)];
  // More than the least context says that the words alone would mislead.
  const least = isUnique(folded, folded.slice(from, to)) ? LEAST_CONTEXT : 2 * LEAST_CONTEXT;
  function context(spanOf: (length: number) => Span): Span {
    for (let length = least; ; length *= 2) {
      const side = spanOf(length);
      if (length >= MOST_CONTEXT || isUnique(folded, folded.slice(side.from, side.to))) return toSource(side);
    }
  }
  const before = context((length) => ({ from: Math.max(0, from - length), to: from }));
  const after = context((length) => ({ from: to, to: to + length }));
  return {
    exact: source.slice(span.from, span.to),
    prefix: withWholeCharacters(source.slice(before.from, span.from).slice(-MAX_STORED_CONTEXT)),
    suffix: withWholeCharacters(source.slice(span.to, after.to).slice(0, MAX_STORED_CONTEXT)),
    start: from,
  };
}

/** A place where the very words stand, with how many characters of their context agree on each side. */
interface Candidate extends Span {
  before: number;
  after: number;
}

/** The best first. */
function candidatesFor(folded: string, { exact, prefix, suffix, start }: TextQuote): Candidate[] {
  const candidates = occurrences(folded, exact).map((from) => {
    const to = from + exact.length;
    let [before, after] = [0, 0];
    while (before < prefix.length && folded[from - before - 1] === prefix[prefix.length - before - 1]) before++;
    while (after < suffix.length && folded[to + after] === suffix[after]) after++;
    return { from, to, before, after };
  });
  return candidates.sort(
    (a, b) => b.before + b.after - a.before - a.after || Math.abs(a.from - start) - Math.abs(b.from - start),
  );
}

/** Whether a side of the context was the only one of its kind when it was described. */
function identifies(context: string): boolean {
  return context.length >= LEAST_CONTEXT - 1 && context.length < MOST_CONTEXT - 1;
}

/** What is left of a reworded passage, next to its context. */
function findReworded(folded: string, { exact, prefix, suffix }: TextQuote): Span | null {
  const [prefixAt, suffixAt] = [prefix, suffix].map((side) => {
    const found = identifies(side) ? occurrences(folded, side, 2) : [];
    return found.length === 1 ? found[0] : undefined;
  });
  const sides = Number(prefixAt !== undefined) + Number(suffixAt !== undefined);
  if (!sides || exact.length < DISTINCTIVE) return null;
  const maxErrors = Math.floor(exact.length * MOST_CHANGED[sides]!);
  const reach = exact.length + maxErrors;
  const from = prefixAt === undefined ? Math.max(0, suffixAt! - reach) : prefixAt + prefix.length;
  const stretch = folded.slice(from, Math.min(suffixAt ?? from + reach, from + 2 * reach));
  const match = search(stretch, exact, maxErrors).at(-1);
  if (!match) return null;

  // It starts and ends on words of the passage, and most of it is such words: unrelated sentences share many letters.
  const words = new Set(exact.match(WORD));
  const kept = Array.from(stretch.matchAll(WORD)).filter(
    ({ 0: word, index }) => index < match.end && index + word.length > match.start && words.has(word),
  );
  const [first, last] = [kept[0], kept.at(-1)];
  if (!first || !last || kept.join('').length < exact.replaceAll(' ', '').length / 2) return null;
  return { from: from + first.index, to: from + last.index + last[0].length };
}

export function locateQuote({ folded, toSource }: SearchableText, stored: TextQuote): Span | null {
  const fold = (text: string): string => searchable(text).folded;
  const quote = { ...stored, exact: fold(stored.exact), prefix: fold(stored.prefix), suffix: fold(stored.suffix) };
  const [best, rival] = candidatesFor(folded, quote);
  if (best) {
    const hasPrefix = best.before >= quote.prefix.trimStart().length;
    const hasSuffix = best.after >= quote.suffix.trimEnd().length;
    // Once a paragraph is gone, the next follows the same context, and may open with the same few words.
    const isSure = (side: string, nearest: string): boolean =>
      identifies(side) && (!rival || quote.exact.length >= DISTINCTIVE || !nearest.includes('\n'));
    if (
      (hasPrefix && hasSuffix) ||
      (hasPrefix && isSure(quote.prefix, stored.prefix.slice(-DISTINCTIVE / 2))) ||
      (hasSuffix && isSure(quote.suffix, stored.suffix.slice(0, DISTINCTIVE / 2)))
    ) {
      return toSource(best);
    }
  }
  const wasUnique = Math.max(quote.prefix.length, quote.suffix.length) < 1.5 * LEAST_CONTEXT;
  const hasMoved = best && !rival && wasUnique && best.before + quote.exact.length + best.after >= 2 * DISTINCTIVE;
  const span = hasMoved ? best : findReworded(folded, quote);
  return span && toSource(span);
}
