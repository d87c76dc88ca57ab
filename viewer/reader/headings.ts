// Headings come from the Markdown, so that the plain form has them too.
import { textRuns } from '~/lib/article/text-runs';
import { descendants, parseMarkdown } from '~/lib/article/tokens';
import { describeQuote } from '~/lib/highlights/anchor';
import { searchable } from '~/lib/text/searchable';
import { trimSpan } from '~/lib/text/spans';
import { showPassage } from './position';

interface ArticleHeading {
  text: string;
  level: number;
  show(): void;
}

export function headingsOf(markdown: string): ArticleHeading[] {
  const blocks = parseMarkdown(markdown);
  const { text, runs } = textRuns(blocks);
  const runOf = new Map(runs.map((run) => [run.token, run]));
  return descendants(blocks).flatMap((token) => {
    if (token.type !== 'heading') return [];
    const own = descendants(token.children).flatMap((part) => (part.type !== 'reference' && runOf.get(part)) || []);
    const span = trimSpan(text, { from: own[0]?.from ?? 0, to: own.at(-1)?.to ?? 0 });
    const show = (): void => showPassage(describeQuote(searchable(text), span));
    return span.to > span.from ? { text: text.slice(span.from, span.to), level: token.level, show } : [];
  });
}

const lettersOf = (text: string): string => text.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();

/** The heading that a link within the page leads to. Ids are not kept, so it goes by the fragment's or the link's words. */
export function headingNamed(markdown: string, names: string[]): ArticleHeading | undefined {
  const headings = headingsOf(markdown);
  return names.map(lettersOf).flatMap((name) => headings.find(({ text }) => name && lettersOf(text) === name) ?? [])[0];
}
