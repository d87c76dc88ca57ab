import { describeByline } from '~/lib/article/facts';
import { formatDateTime } from '~/lib/text/format';
import { collapseSpaces } from '~/lib/text/spaces';
import { highlightsAsText } from './highlights';
import type { Entry, Passage, Report } from './report';

function underlined(text: string, sign: string): string {
  return `${text}\n${sign.repeat(text.length)}`;
}

function entryText({ name, details, address }: Entry): string {
  const lines = [name, details, address ?? ''].map(collapseSpaces).filter(Boolean);
  return `• ${lines.join('\n  ')}`;
}

function passageText(passage: Passage, report: Report): string {
  switch (passage.type) {
    case 'article':
      if (!report.highlights.length) return passage.text;
      return [passage.text, underlined('Highlights', '-'), highlightsAsText(report)].join('\n\n');
    case 'highlights':
      return highlightsAsText(report);
    case 'remark':
      return passage.text;
    case 'subheading':
      return underlined(passage.text, '-');
    case 'entries':
      return passage.entries.map(entryText).join('\n');
    case 'pairs':
      return passage.pairs.map(({ key, value }) => collapseSpaces(`${key}: ${value}`)).join('\n');
    case 'listing':
      return passage.code;
  }
}

/** Who wrote the page and when, and when it was fetched. */
export function provenanceOf({ author, date, fetched }: Report): string {
  const byline = describeByline({ author, publishedAt: date });
  return `${byline && `${byline} · `}Fetched ${formatDateTime(fetched)}`;
}

export function reportAsText(report: Report): string {
  const sections = report.sections.flatMap(({ heading, passages }) => [
    heading && `\n${underlined(heading, '=')}`,
    ...passages.map((passage) => passageText(passage, report)),
  ]);
  const opening = [report.title, report.address, provenanceOf(report)].join('\n');
  return `${[opening, ...sections].filter(Boolean).join('\n\n')}\n`;
}
