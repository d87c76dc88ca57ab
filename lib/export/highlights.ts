// Highlights in a shared document. The PDF's are made from the same Markdown, with another marker.
import type { Steps } from '~/lib/async/steps';
import { addressOfPassage } from '~/lib/citations/quotation';
import { markHighlights, type Marker } from '~/lib/highlights/mark-markdown';
import { markdownLink } from '~/lib/text/markdown-escape';
import { escapeParagraphs } from '~/lib/text/markdown-paragraphs';
import type { Highlight } from '~/types/records';

interface Highlighted {
  address: string;
  highlights: Highlight[];
}

export function highlightsAsText({ address, highlights }: Highlighted): string {
  const linesOf = (one: Highlight): string[] => [
    `“${one.exact}”`,
    one.note && `Note: ${one.note}`,
    addressOfPassage(address, one),
  ];
  return highlights.map((highlight) => linesOf(highlight).filter(Boolean).join('\n')).join('\n\n');
}

/** Each as a quotation with a link to its place on the page, and its note underneath. */
export function highlightsAsMarkdown({ address, highlights }: Highlighted, mark: Marker): string {
  const blocks = highlights.flatMap((highlight) => {
    const passage = escapeParagraphs(highlight.exact, (line) => mark(line, highlight));
    const quotation = `${passage} (${markdownLink('source', addressOfPassage(address, highlight))})`;
    return [quotation.replace(/^/gm, '> '), escapeParagraphs(highlight.note)];
  });
  return blocks.filter(Boolean).join('\n\n');
}

/** The article with its highlights marked. Those that can't be are listed after it, so that none is left out. */
export function* withHighlights(article: string, { address, highlights }: Highlighted, mark: Marker): Steps<string> {
  const { markdown, unmarked } = yield* markHighlights(article, highlights, mark);
  if (!unmarked.length) return markdown;
  return `${markdown}\n\n## Other highlights\n\n${highlightsAsMarkdown({ address, highlights: unmarked }, mark)}`;
}
