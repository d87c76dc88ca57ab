import { demoteHeadings } from '~/lib/article/rewrite';
import { mapInSteps, type Steps } from '~/lib/async/steps';
import { markWithSigns } from '~/lib/highlights/mark-markdown';
import { escapeMarkdown, fencedCode, inlineCode, isLinkable, markdownLink } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { highlightsAsMarkdown, withHighlights } from './highlights';
import type { Entry, ReportBlock, Report } from './report';

/** What JSON leaves as it is, but YAML refuses or takes for a line break. */
const NOT_IN_YAML = /[\x7f-\x9f\u2028\u2029\ufeff\ufffe\uffff]/g;

/** A JSON string is also a YAML one, so no title can end the front matter or become a date, list or tag. */
function yamlString(text: string): string {
  return JSON.stringify(text).replace(NOT_IN_YAML, (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function frontMatter({ title, address, author, date, fetched, tags, citation }: Report): string {
  const { site, language, doi, journal, volume, issue } = citation;
  const fields = {
    title,
    address,
    author,
    date,
    fetched,
    site,
    language,
    doi,
    journal,
    volume,
    issue,
    pages: citation.pages.join('-'),
  };
  return [
    '---',
    ...Object.entries(fields).flatMap(([key, value]) => (value ? `${key}: ${yamlString(value)}` : [])),
    ...(tags.length ? [`tags: [${tags.map(yamlString).join(', ')}]`] : []),
    '---',
  ].join('\n');
}

function entryMarkdown({ name, details, note = '', address }: Entry): string {
  const shownAddress =
    address && (isLinkable(address) ? markdownLink('', address) : inlineCode(collapseSpaces(address)));
  return `- ${[escapeMarkdown(name), escapeMarkdown(details), escapeMarkdown(note), shownAddress].filter(Boolean).join(' · ')}`;
}

function* blockMarkdown(block: ReportBlock, report: Report, isUnderHeading: boolean): Steps<string> {
  switch (block.type) {
    case 'article': {
      const markdown = yield* withHighlights(block.markdown, report, markWithSigns);
      return isUnderHeading ? yield* demoteHeadings(markdown) : markdown;
    }
    case 'highlights':
      return highlightsAsMarkdown(report, markWithSigns);
    case 'remark':
      return escapeMarkdown(block.text);
    case 'subheading':
      return `### ${escapeMarkdown(block.text)}`;
    case 'entries':
      return (yield* mapInSteps(block.entries, entryMarkdown)).join('\n');
    case 'pairs': {
      const rows = block.pairs.map(({ key, value }) => `| ${escapeMarkdown(key)} | ${escapeMarkdown(value)} |`);
      return ['| Name | Value |', '| --- | --- |', ...rows].join('\n');
    }
    case 'listing':
      return fencedCode(block.code, block.language);
  }
}

export function* reportAsMarkdown(report: Report): Steps<string> {
  const parts = [frontMatter(report), `# ${escapeMarkdown(report.title)}`];
  for (const { heading, blocks } of report.sections) {
    if (heading) parts.push(`## ${heading}`);
    for (const block of blocks) parts.push(yield* blockMarkdown(block, report, heading !== null));
  }
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
