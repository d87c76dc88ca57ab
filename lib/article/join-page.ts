// Another page of an article, as an edit to the stored extraction.
import { itemKeysFor } from '~/lib/extraction/item-ids';
import type { Extraction, ExtractionEdit, ItemPatch, PartItem } from '~/types/extraction';
import { withoutHeadline } from './facts';
import { noteLabelsIn, relabelNotes } from './rewrite';
import { tally } from './tally';
import { descendants, parseMarkdown, type Token } from './tokens';

/** The end of the stored article at which a page is joined. */
export type Side = 'previousPageUrl' | 'nextPageUrl';

interface Body {
  text: string;
  markdown: string;
}

const MOST_LEAD_BLOCKS = 8;
const BYLINE = /^\*\*[^*]{1,40}\*\*( · |$)/;
const PLAIN_MARK = /\[([^[\]\s]+)\]/g;
/** Hermes has no `Intl.Segmenter`. For a headline and a standfirst this is near enough. */
const WORD = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]{1,2}|[\p{L}\p{M}\p{N}]+(?:['’.,][\p{L}\p{N}]+)*/gu;

/** Pages often number their footnotes from 1 again. Then they are numbered on from the last that is taken. */
function withOwnLabels(body: Body, earlierMarkdown: string): Body {
  const taken = new Set(noteLabelsIn(earlierMarkdown).map((label) => label.toLowerCase()));
  const uses = tally(noteLabelsIn(body.markdown));
  const labels = [...uses.keys()];
  if (!labels.some((label) => taken.has(label.toLowerCase()))) return body;
  const last = [...taken].reduce((most, label) => Math.max(most, Number(label) || 0), 0);
  const renamed = new Map(labels.map((label, index) => [label, String(last + index + 1)]));

  // In plain text a mark looks like `list[1]`. In doubt the page's numbers stay, since its notes follow it there.
  const plainUses = tally(Array.from(body.text.matchAll(PLAIN_MARK), ([, label = '']) => label));
  const isClear = labels.every((label) => plainUses.get(label) === uses.get(label));
  return {
    markdown: relabelNotes(body.markdown, (label) => renamed.get(label)),
    text: isClear ? body.text.replace(PLAIN_MARK, (_mark, label) => `[${renamed.get(label) ?? label}]`) : body.text,
  };
}

/** The pictures or links of the page's article: those that are new, and those that were listed as outside the article. */
function joinItems<P extends 'images' | 'links'>(
  part: P,
  stored: Extraction,
  page: Extraction,
): { added: PartItem<P>[]; patched: ItemPatch<P>[] } {
  const addressOf = (item: PartItem<'images' | 'links'>): string => ('src' in item ? item.src : item.href);
  const known = new Map(stored[part].map((item) => [addressOf(item), item]));
  const items = (page[part] as PartItem<P>[]).filter(({ inArticle }) => inArticle);
  return {
    added: items
      .filter((item) => !known.has(addressOf(item)))
      .map((item, index) => ({ ...item, ...itemKeysFor(stored.id, part, stored[part].length + index) })),
    patched: items.flatMap((item) => {
      const listed = known.get(addressOf(item));
      return listed && !listed.inArticle ? ({ id: listed.id, inArticle: true } as ItemPatch<P>) : [];
    }),
  };
}

/** The later page without its headline, and without the standfirst and lead picture that each page opens with. */
function newPartOf(later: Extraction, earlier: Extraction): Body {
  const [markdown, before] = [withoutHeadline(later.articleMarkdown), withoutHeadline(earlier.articleMarkdown)];
  const blocksOf = (source: string): Token[] => parseMarkdown(source.split('\n\n', MOST_LEAD_BLOCKS).join('\n\n'));
  const lead = new Set(blocksOf(before).map(({ from, to }) => before.slice(from, to)));
  const repeated: Token[] = [];
  for (const block of blocksOf(markdown)) {
    if (!/^(paragraph|heading)$/.test(block.type) || !lead.has(markdown.slice(block.from, block.to))) break;
    repeated.push(block);
  }
  // One person may open both pages of a thread.
  const last = repeated.at(-1);
  if (last && BYLINE.test(markdown.slice(last.from, last.to))) repeated.pop();
  const hasText = (block: Token): boolean => descendants([block]).some((token) => 'text' in token && token.text.trim());
  return {
    markdown: markdown.slice(repeated.at(-1)?.to).trimStart(),
    text: withoutHeadline(later.articleText).split('\n\n').slice(repeated.filter(hasText).length).join('\n\n'),
  };
}

/** Whether the page says nothing new, as when a site answers any page number with its first or last page. */
export function isRepeat(stored: Extraction, page: Extraction): boolean {
  const unlabelled = (markdown: string): string => relabelNotes(markdown, () => '');
  return unlabelled(stored.articleMarkdown).includes(unlabelled(newPartOf(page, stored).markdown));
}

export function joinPage(stored: Extraction, page: Extraction, side: Side = 'nextPageUrl'): ExtractionEdit {
  const [earlier, later] = side === 'nextPageUrl' ? [stored, page] : [page, stored];
  // A headline that isn't the earlier page's, or that with a page number, names a part of the article.
  const namesPart = !later.title.includes(earlier.title) && !earlier.title.includes(later.title);
  const { text, markdown } = newPartOf(later, earlier);
  const [headline] = later.articleMarkdown.split('\n', 1);
  const body = withOwnLabels(
    namesPart ? { text: `${later.title}\n\n${text}`, markdown: `#${headline}\n\n${markdown}` } : { text, markdown },
    earlier.articleMarkdown,
  );
  const dropped = later.articleText.slice(namesPart ? later.title.length : 0, later.articleText.length - text.length);
  const [images, links] = [joinItems('images', stored, page), joinItems('links', stored, page)];
  return {
    fields: {
      title: earlier.title,
      author: earlier.author ?? later.author,
      publishedAt: earlier.publishedAt ?? later.publishedAt,
      articleText: `${earlier.articleText}\n\n${body.text}`,
      articleMarkdown: `${earlier.articleMarkdown}\n\n${body.markdown}`,
      pageText: `${earlier.pageText}\n\n${later.pageText}`,
      wordCount: earlier.wordCount + Math.max(0, later.wordCount - (dropped.match(WORD)?.length ?? 0)),
      [side]: page[side],
    },
    append: { images: images.added, links: links.added },
    patch: { images: images.patched, links: links.patched },
  };
}
