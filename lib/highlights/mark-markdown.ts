// Highlights written into an article's Markdown, with their notes as footnotes.
import { textRuns, type TextRun } from '~/lib/article/text-runs';
import { descendants, parseMarkdownInSteps, type Token } from '~/lib/article/tokens';
import { mapInSteps, type Steps } from '~/lib/async/steps';
import { escapeParagraphs } from '~/lib/text/markdown-paragraphs';
import { searchable } from '~/lib/text/searchable';
import { overlapping, replaceSpans, trimSpan, type Replacement, type Span } from '~/lib/text/spans';
import type { Highlight } from '~/types/records';
import { locateQuote } from './anchor';

/** Marks some inline Markdown. */
export type Marker = (markdown: string, highlight: Highlight) => string;

/** As notes apps read it. A bare address would take the closing signs for its own. */
export const markWithSigns: Marker = (markdown) =>
  `==${markdown.replace(/(^|\s)(https?:\/\/\S*[^\s.,;:!?])([.,;:!?]*)$/, '$1<$2>$3')}==`;
export const markWithColour: Marker = (markdown, { colour }) => `<mark class="${colour}">${markdown}</mark>`;

const HOLDS_INLINES: Token['type'][] = ['paragraph', 'heading', 'task', 'cell'];
const LETTER = /[\p{L}\p{N}]/u;

function sourceSpan(runs: TextRun[], span: Span): Span | null {
  const within = overlapping(runs, span);
  const [first, last] = [within[0], within.at(-1)];
  if (!first || !last) return null;
  return {
    from: first.token.from + (first.token.type === 'text' ? Math.max(0, span.from - first.from) : 0),
    to: last.token.to - (last.token.type === 'text' ? Math.max(0, last.to - span.to) : 0),
  };
}

/** An emphasis that touches a letter is marked whole too, since a sign just inside it would undo it. */
function isMarkedWhole(source: string, token: Token, { from, to }: Span): boolean {
  const leaves = descendants([token]).filter(({ children }) => !children.length);
  const [hasStart, hasEnd] = [from <= leaves[0]!.from, to >= leaves.at(-1)!.to];
  const touches =
    (hasStart && LETTER.test(source.charAt(token.from - 1))) || (hasEnd && LETTER.test(source.charAt(token.to)));
  return !token.children.length || (hasStart && hasEnd) || (touches && token.type !== 'link');
}

/** The part of a text in a span. No cut falls after a backslash, which would escape the sign put there. */
function clip(source: string, text: Span, span: Span): Span {
  const from = span.from - Number(source[span.from - 1] === '\\');
  const to = span.to + Number(source[span.to - 1] === '\\');
  return { from: Math.max(text.from, from), to: Math.min(text.to, to) };
}

function hasBalancedTags(tokens: Token[]): boolean {
  let depth = 0;
  return tokens.every((token) => token.type !== 'tag' || (depth += token.html[1] === '/' ? -1 : 1) >= 0) && !depth;
}

/** The fewest stretches that cover a span of inline tokens without crossing the edge of a link or an emphasis. */
function inlineStretches(source: string, tokens: Token[], span: Span): Span[] {
  const within = overlapping(tokens, span);
  const crossesTags = hasBalancedTags(within);
  const stretches: Span[] = [];
  let open: Span | undefined;
  for (const token of within) {
    const { type } = token;
    if (type === 'tag' ? !crossesTags : !isMarkedWhole(source, token, span)) {
      stretches.push(...inlineStretches(source, token.children, span));
      open = undefined;
      continue;
    }
    const piece = trimSpan(source, type === 'text' ? clip(source, token, span) : token);
    if (piece.from === piece.to) continue;
    if (open) open.to = piece.to;
    else stretches.push((open = piece));
  }
  return stretches;
}

function leafBlocks(blocks: Token[], span: Span): Token[] {
  return overlapping(blocks, span).flatMap((block) =>
    block.type === 'codeBlock' || HOLDS_INLINES.includes(block.type) ? block : leafBlocks(block.children, span),
  );
}

/** `unmarked` are those that the Markdown can't show whole: not found, in a code block, or inside another. */
export function* markHighlights(
  markdown: string,
  highlights: Highlight[],
  mark: Marker,
): Steps<{ markdown: string; unmarked: Highlight[] }> {
  if (!highlights.length) return { markdown, unmarked: [] };
  const blocks = yield* parseMarkdownInSteps(markdown);
  const { text, runs } = textRuns(blocks);
  yield;
  const shown = searchable(text);
  const placed = yield* mapInSteps(highlights, (highlight) => {
    const found = locateQuote(shown, highlight);
    const span = found && sourceSpan(runs, found);
    return span ? [{ highlight, ...span }] : [];
  });

  const unmarked = new Set(highlights);
  const replacements: Replacement[] = [];
  const footnotes: string[] = [];
  for (const { highlight, from, to } of placed.flat().sort((a, b) => a.from - b.from || b.to - a.to)) {
    const markedTo = replacements.at(-1)?.to ?? 0;
    const span = { from: Math.max(from, markedTo), to };
    const leaves = span.from < to ? leafBlocks(blocks, span) : [];
    const stretches = leaves.flatMap(({ children }) => inlineStretches(markdown, children, span));
    if (!stretches[0] || stretches[0].from < markedTo || leaves.some(({ type }) => type === 'codeBlock')) continue;
    unmarked.delete(highlight);
    replacements.push(...stretches.map((one) => ({ ...one, text: mark(markdown.slice(one.from, one.to), highlight) })));
    if (!highlight.note) continue;
    const [last, reference] = [replacements.at(-1)!, `[^note-${footnotes.length + 1}]`];
    // Before a bracket it would become a link.
    last.text += markdown[last.to] === '(' ? `${reference}\\` : reference;
    footnotes.push(`${reference}: ${escapeParagraphs(highlight.note).replace(/\n(?=.)/g, '\n    ')}`);
  }
  return { markdown: [replaceSpans(markdown, replacements), ...footnotes].join('\n\n'), unmarked: [...unmarked] };
}
