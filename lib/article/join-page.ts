// A later page of an article, as an edit to the extraction of its first.
import { itemKeysFor } from '~/lib/extraction/item-ids';
import type { Extraction, ExtractionEdit, ItemPatch, PartItem } from '~/types/extraction';
import { withoutHeadline } from './facts';
import { noteLabelsIn, relabelNotes } from './rewrite';
import { tally } from './tally';

interface Body {
  text: string;
  markdown: string;
}

const PLAIN_MARK = /\[([^[\]\s]+)\]/g;
/** Hermes has no `Intl.Segmenter`. For one headline this is near enough. */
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
  first: Extraction,
  page: Extraction,
): { added: PartItem<P>[]; patched: ItemPatch<P>[] } {
  const addressOf = (item: PartItem<'images' | 'links'>): string => ('src' in item ? item.src : item.href);
  const known = new Map(first[part].map((item) => [addressOf(item), item]));
  const items = (page[part] as PartItem<P>[]).filter(({ inArticle }) => inArticle);
  return {
    added: items
      .filter((item) => !known.has(addressOf(item)))
      .map((item, index) => ({ ...item, ...itemKeysFor(first.id, part, first[part].length + index) })),
    patched: items.flatMap((item) => {
      const listed = known.get(addressOf(item));
      return listed && !listed.inArticle ? ({ id: listed.id, inArticle: true } as ItemPatch<P>) : [];
    }),
  };
}

/** Whether the page says nothing new, as when a site answers any page number with its first or last page. */
export function isRepeat(first: Extraction, page: Extraction): boolean {
  const unlabelled = (markdown: string): string => relabelNotes(markdown, () => '');
  return unlabelled(first.articleMarkdown).includes(unlabelled(withoutHeadline(page.articleMarkdown)));
}

export function joinPage(first: Extraction, page: Extraction): ExtractionEdit {
  // A headline that isn't the first page's, or that with a page number, names a part of the article.
  const namesPart = !page.title.includes(first.title) && !first.title.includes(page.title);
  const body = withOwnLabels(
    namesPart
      ? { text: page.articleText, markdown: `#${page.articleMarkdown}` }
      : { text: withoutHeadline(page.articleText), markdown: withoutHeadline(page.articleMarkdown) },
    first.articleMarkdown,
  );
  const droppedWords = namesPart ? 0 : (page.title.match(WORD)?.length ?? 0);
  const [images, links] = [joinItems('images', first, page), joinItems('links', first, page)];
  return {
    fields: {
      articleText: `${first.articleText}\n\n${body.text}`,
      articleMarkdown: `${first.articleMarkdown}\n\n${body.markdown}`,
      pageText: `${first.pageText}\n\n${page.pageText}`,
      wordCount: first.wordCount + Math.max(0, page.wordCount - droppedWords),
      nextPageUrl: page.nextPageUrl,
    },
    append: { images: images.added, links: links.added },
    patch: { images: images.patched, links: links.patched },
  };
}
