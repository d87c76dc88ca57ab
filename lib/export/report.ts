// What a shared document says. Each format only decides how that looks.
import { withoutHeadline } from '~/lib/article/facts';
import type { Severity } from '~/lib/audit/rule';
import { citationOf, type Citation } from '~/lib/citations/citation';
import { maskCookies } from '~/lib/text/cookie-mask';
import { headersNotice, PARTIAL_NOTICE } from '~/lib/extraction/condition';
import { isSuccess } from '~/lib/http/request';
import { altLabel, shortAddress, sizeLabel } from '~/lib/images/traits';
import { linkName, outcomeTag, redirectOf } from '~/lib/links/tags';
import { sourceName, sourceSize } from '~/lib/sources/source-name';
import { META_GROUP_NAMES, type FontItem, type SourceFile } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import type { LinkItem } from '~/types/link';
import type { Highlight } from '~/types/records';
import { auditSections, findingsSummary } from './report-audit';
import { detailsOf, listOf, remark, sectionsOf, subheading } from './report-blocks';

export type ReportContent = 'article' | 'full' | 'audit' | 'highlights';

export const hasArticle = (content: string): boolean => content === 'article' || content === 'full';
export const hasFindings = (content: string): boolean => content === 'audit' || content === 'full';

/** One row of a list. */
export interface Entry {
  name: string;
  details: string;
  address: string | null;
  /** The address of a picture to show beside it, where the format can. */
  picture?: string;
  /** A line of its own below. */
  note?: string;
  /** How far a printed page indents it. */
  depth?: number;
}

export interface Pair {
  key: string;
  value: string;
  /** From 0 to 1. A printed page draws it as a bar. */
  share?: number;
  severity?: Severity;
}

export type ReportBlock =
  | { type: 'article'; text: string; markdown: string }
  | { type: 'highlights' }
  | { type: 'remark'; text: string }
  | { type: 'subheading'; text: string; severity?: Severity }
  | { type: 'entries'; entries: Entry[] }
  | { type: 'pairs'; pairs: Pair[] }
  | { type: 'listing'; code: string; language: string };

export interface Section {
  /** Null when the article is all there is. */
  heading: string | null;
  blocks: ReportBlock[];
}

export interface Report {
  title: string;
  address: string;
  author: string | null;
  /** In ISO 8601, as `fetched` is. */
  date: string | null;
  fetched: string;
  tags: string[];
  citation: Citation;
  highlights: Highlight[];
  direction: Extraction['direction'];
  sections: Section[];
}

function imageEntry(image: ImageItem): Entry {
  const details = detailsOf(sizeLabel(image), image.format, image.inArticle && 'in the article');
  return { name: altLabel(image), details, address: shortAddress(image.src), picture: image.src };
}

function linkEntry(link: LinkItem): Entry {
  const { href, type, rel, count, checkResult } = link;
  const redirect = redirectOf(link);
  const details = detailsOf(
    checkResult && outcomeTag(checkResult).label,
    checkResult?.status === null && checkResult.reason,
    redirect && `redirects to ${redirect}`,
    type !== 'web' && type,
    rel && `rel ${rel}`,
    count > 1 && `${count} times`,
  );
  return { name: linkName(link) || 'No text', details, address: shortAddress(href) };
}

function fontEntry({ family, weight, style, format, sourceUrl }: FontItem): Entry {
  const address = sourceUrl && shortAddress(sourceUrl);
  return { name: family, details: detailsOf(`Weight ${weight}`, style, format), address };
}

function sourceEntry(source: SourceFile): Entry {
  const { kind, url } = source;
  const size = sourceSize(source);
  return { name: sourceName(source), details: detailsOf(kind.toUpperCase(), size), address: url && shortAddress(url) };
}

function articleBlocks(extraction: Extraction): ReportBlock[] {
  const { partial, statusCode, articleFound, articleText, articleMarkdown, previousPageUrl, nextPageUrl } = extraction;
  return [
    ...(partial ? [remark(PARTIAL_NOTICE)] : []),
    ...(isSuccess(statusCode) ? [] : [remark(`The server answered with status ${statusCode}.`)]),
    ...(articleFound ? [] : [remark('No main article found. This is all the text on the page.')]),
    { type: 'article', text: withoutHeadline(articleText), markdown: withoutHeadline(articleMarkdown) },
    ...(previousPageUrl ? [remark(`The article’s previous page is at ${previousPageUrl}`)] : []),
    ...(nextPageUrl ? [remark(`The article continues at ${nextPageUrl}`)] : []),
  ];
}

function linkBlocks(links: LinkItem[]): ReportBlock[] {
  return ['Internal', 'External'].flatMap((side) => {
    const entries = links.filter(({ internal }) => internal === (side === 'Internal')).map(linkEntry);
    return [subheading(`${side} (${entries.length})`), listOf(entries, 'None.')];
  });
}

function metaBlocks({ meta }: Extraction): ReportBlock[] {
  return Object.entries(META_GROUP_NAMES).flatMap(([name, heading]): ReportBlock[] => {
    const pairs = meta.filter(({ group }) => group === name);
    return pairs.length ? [subheading(heading), { type: 'pairs', pairs }] : [];
  });
}

function allSections(extraction: Extraction): Section[] {
  const { images, links, fonts, sources, statusCode, headers, html } = extraction;
  const notice = headersNotice(extraction);
  const pairs = maskCookies(headers).map(({ name, value }) => ({ key: name, value }));
  return sectionsOf({
    Findings: findingsSummary(extraction),
    Article: articleBlocks(extraction),
    Images: [listOf(images.map(imageEntry), 'No images.')],
    Links: linkBlocks(links),
    Fonts: [listOf(fonts.map(fontEntry), 'No web fonts.')],
    Sources: [listOf(sources.map(sourceEntry), 'No stylesheets or scripts.')],
    Metadata: metaBlocks(extraction),
    Headers: [
      remark(notice ? `${notice.title}. ${notice.description}` : `Response with status ${statusCode}.`),
      { type: 'pairs', pairs },
    ],
    HTML: [{ type: 'listing', code: html, language: 'html' }],
  });
}

const SECTIONS_OF: Record<ReportContent, (extraction: Extraction) => Section[]> = {
  article: (extraction) => [{ heading: null, blocks: articleBlocks(extraction) }],
  full: allSections,
  audit: auditSections,
  highlights: () => [{ heading: null, blocks: [{ type: 'highlights' }] }],
};

export function describeReport(extraction: Extraction, content: ReportContent, highlights: Highlight[] = []): Report {
  const { title, finalUrl, author, publishedAt, fetchedAt, tags, direction } = extraction;
  const report = {
    title,
    address: finalUrl,
    author,
    date: publishedAt,
    fetched: fetchedAt,
    tags,
    citation: citationOf(extraction),
    highlights,
    direction,
    sections: SECTIONS_OF[content](extraction),
  };
  if (content !== 'audit') return report;
  // It goes to the page's owner, who should not see the auditor's tags.
  return { ...report, title: `Audit of ${title}`, author: null, date: null, tags: [], direction: 'ltr' };
}
