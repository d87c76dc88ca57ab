import { describeByline } from '~/lib/article/facts';
import { mapInSteps, type Steps } from '~/lib/async/steps';
import { formatDateTime } from '~/lib/text/format';
import { collapseSpaces } from '~/lib/text/spaces';
import { highlightsAsText } from './highlights';
import type { Entry, ReportBlock, Report } from './report';

function underlined(text: string, sign: string): string {
  return `${text}\n${sign.repeat(text.length)}`;
}

function entryText({ name, details, note = '', address }: Entry): string {
  const lines = [name, details, note, address ?? ''].map(collapseSpaces).filter(Boolean);
  return `• ${lines.join('\n  ')}`;
}

function* blockText(block: ReportBlock, report: Report): Steps<string> {
  switch (block.type) {
    case 'article':
      if (!report.highlights.length) return block.text;
      return [block.text, underlined('Highlights', '-'), highlightsAsText(report)].join('\n\n');
    case 'highlights':
      return highlightsAsText(report);
    case 'remark':
      return block.text;
    case 'subheading':
      return underlined(block.text, '-');
    case 'entries':
      return (yield* mapInSteps(block.entries, entryText)).join('\n');
    case 'pairs':
      return block.pairs.map(({ key, value }) => collapseSpaces(`${key}: ${value}`)).join('\n');
    case 'listing':
      return block.code;
  }
}

/** Who wrote the page and when, and when it was fetched. */
export function provenanceOf({ author, date, fetched }: Report): string {
  const byline = describeByline({ author, publishedAt: date });
  return `${byline && `${byline} · `}Fetched ${formatDateTime(fetched)}`;
}

export function* reportAsText(report: Report): Steps<string> {
  const parts = [[report.title, report.address, provenanceOf(report)].join('\n')];
  for (const { heading, blocks } of report.sections) {
    if (heading) parts.push(`\n${underlined(heading, '=')}`);
    for (const block of blocks) parts.push(yield* blockText(block, report));
  }
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
