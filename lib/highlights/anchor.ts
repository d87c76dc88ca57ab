// Pointing at a passage by its words and their context, as the W3C's TextQuoteSelector does, and finding it again in
// another form or version of the text. It is found by the stretches that are intact. Edit distance would not do: it
// spreads a passage that lost its end over the sentence that follows. In doubt it is not found.
import { occurrences, searchable, type SearchableText } from '~/lib/text/searchable';
import { trimSpan, type Span } from '~/lib/text/spans';
import type { TextQuote } from '~/types/reader';

/** In folded characters. */
const [LEAST_CONTEXT, MOST_CONTEXT] = [32, 512];
/** Fewer characters could recur by chance. */
const DISTINCTIVE = 24;
const MOST_SAMPLES = 32;
/** How much may have been added inside a passage: about a sentence. */
const MOST_INSERTED = 160;
const ONLY_LIST_MARKER = /^\s*((\d+|[a-z]|[ivxl]+)\. )?$/i;
const LEAST_SHARE_KEPT = 1 / 4;
/** Two characters of one word. Scripts without spaces may be cut anywhere. */
const WITHIN_WORD = /^[^\s\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]+$/u;

/** Where the text agrees with a passage, which would start at `origin` if nothing before had changed. */
interface Stretch extends Span {
  origin: number;
}

const isUnique = (folded: string, part: string): boolean => occurrences(folded, part, 2).length < 2;
const lengthOf = (spans: Span[]): number => spans.reduce((sum, { from, to }) => sum + to - from, 0);
const withWholeCharacters = (text: string): string => text.replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');

function foldQuote({ exact, prefix, suffix, start }: TextQuote): TextQuote {
  const fold = (part: string): string => searchable(part).folded;
  return { exact: fold(exact), prefix: fold(prefix), suffix: fold(suffix), start };
}

/** Pieces from all along a passage and its context, each with its offset in the passage. They grow with the context. */
function samplesOf({ exact, prefix, suffix }: TextQuote): [sample: string, offset: number][] {
  const context = Math.max(prefix.length, suffix.length);
  if (context >= MOST_CONTEXT - 1) return [];
  const whole = prefix + exact + suffix;
  const length = Math.max(DISTINCTIVE, Math.round(0.75 * context));
  const last = Math.max(0, whole.length - length);
  const steps = Math.min(MOST_SAMPLES, Math.ceil((3 * last) / length));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const at = step && Math.round((last * step) / steps);
    return [whole.slice(at, at + length), at - prefix.length];
  });
}

/** Takes so much context that each side of it, and each sample, stands only once in the text. */
export function describeQuote(text: SearchableText, span: Span, least = LEAST_CONTEXT): TextQuote {
  const { source, folded, toFolded, toSource } = text;
  const [from, to] = [toFolded(span.from), toFolded(span.to)];
  function context(spanOf: (length: number) => Span): Span {
    for (let length = least; ; length *= 2) {
      const side = spanOf(length);
      if (length >= MOST_CONTEXT || isUnique(folded, folded.slice(side.from, side.to))) return toSource(side);
    }
  }
  const before = context((length) => ({ from: Math.max(0, from - length), to: from }));
  const after = context((length) => ({ from: to, to: to + length }));
  const quote = {
    exact: source.slice(span.from, span.to),
    prefix: withWholeCharacters(source.slice(before.from, span.from)),
    suffix: withWholeCharacters(source.slice(span.to, after.to)),
    start: from,
  };
  const isEnough = least >= MOST_CONTEXT || samplesOf(foldQuote(quote)).every(([sample]) => isUnique(folded, sample));
  return isEnough ? quote : describeQuote(text, span, 2 * least);
}

/** The passage with all of its context, and of several the nearest to where it was. */
function findUnchanged(folded: string, { exact, prefix, suffix, start }: TextQuote): Span | undefined {
  const before = prefix.trimStart();
  const places = occurrences(folded, before + exact + suffix.trimEnd()).map((at) => at + before.length);
  const [from] = places.sort((a, b) => Math.abs(a - start) - Math.abs(b - start));
  return from === undefined ? undefined : { from, to: from + exact.length };
}

/** The whole words on which the text and a passage that starts at `origin` agree, around an offset in the passage. */
function agreeingWords(folded: string, exact: string, origin: number, offset: number): Stretch {
  let [from, to] = [origin + offset, origin + offset];
  while (from > origin && folded[from - 1] === exact[from - origin - 1]) from--;
  while (to - origin < exact.length && folded[to] === exact[to - origin]) to++;
  const cutsWord = (at: number): boolean =>
    at > origin &&
    at - origin < exact.length &&
    [folded.slice(at - 1, at + 1), exact.slice(at - origin - 1, at - origin + 1)].some((pair) =>
      WITHIN_WORD.test(pair),
    );
  while (from < to && cutsWord(from)) from++;
  while (from < to && cutsWord(to)) to--;
  return { ...trimSpan(folded, { from, to }), origin };
}

/** The stretches of a passage that stand beside a side of its context, or hold one of its samples. In order. */
function intactStretches({ folded, source, toSource }: SearchableText, quote: TextQuote): Stretch[] {
  const { exact, prefix, suffix } = quote;
  function stretchesAt(clue: string, offset: number): Stretch[] {
    const [at, another] = occurrences(folded, clue, 2);
    const nearest = Math.min(Math.max(0, offset), exact.length);
    return at === undefined || another ? [] : [agreeingWords(folded, exact, at - offset, nearest)];
  }
  // Once a paragraph is gone, the next stands beside the same context, and may open with the same few words.
  function isTelling({ from, to }: Span): boolean {
    const around = toSource({ from: Math.max(0, from - 2), to: to + 2 });
    const isAtEdge = source.slice(around.from, around.to).includes('\n');
    return to > from && (!isAtEdge || to - from >= DISTINCTIVE || isUnique(folded, folded.slice(from, to)));
  }
  const identifies = ({ length }: string): boolean => length >= LEAST_CONTEXT - 1 && length < MOST_CONTEXT - 1;
  const stretches = [
    ...(identifies(prefix) ? stretchesAt(prefix, -prefix.length) : []),
    ...(identifies(suffix) ? stretchesAt(suffix, exact.length) : []),
    ...samplesOf(quote).flatMap((sample) => stretchesAt(...sample)),
  ];
  return [...new Map(stretches.filter(isTelling).map((one) => [one.from, one])).values()].sort(
    (a, b) => a.from - b.from,
  );
}

/** Whether the second comes later in the passage too, after only a few new words and no whole paragraph. */
function follows({ source, toSource }: SearchableText, first: Stretch, second: Stretch): boolean {
  // What both have of the passage counts as the first's.
  const { from, to } = toSource({ from: first.to, to: Math.max(second.from, first.to - first.origin + second.origin) });
  const isInOrder = second.from - second.origin > first.from - first.origin;
  const gap = source.slice(from, to);
  const addsParagraph = gap.includes('\n') && !ONLY_LIST_MARKER.test(gap);
  return isInOrder && gap.length <= MOST_INSERTED && !addsParagraph;
}

/** The largest group of intact stretches that follow each other. */
function findChanged(text: SearchableText, quote: TextQuote): Span | undefined {
  const groups: Stretch[][] = [];
  for (const stretch of intactStretches(text, quote)) {
    const group = groups.at(-1);
    if (group && follows(text, group.at(-1)!, stretch)) group.push(stretch);
    else groups.push([stretch]);
  }
  const [best] = groups.sort((a, b) => lengthOf(b) - lengthOf(a));
  if (!best || lengthOf(best) < LEAST_SHARE_KEPT * quote.exact.length) return undefined;
  return { from: best[0]!.from, to: best.at(-1)!.to };
}

export function locateQuote(text: SearchableText, stored: TextQuote): Span | null {
  const quote = foldQuote(stored);
  const span = findUnchanged(text.folded, quote) ?? findChanged(text, quote);
  return span ? text.toSource(span) : null;
}
