import { demoteHeadings } from '~/lib/article/rewrite';
import { markWithSigns } from '~/lib/highlights/mark-markdown';
import { escapeMarkdown, fencedCode, inlineCode, isLinkable, markdownLink } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { highlightsAsMarkdown, withHighlights } from './highlights';
import type { Entry, Passage, Report } from './report';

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

function entryMarkdown({ name, details, address }: Entry): string {
  const shownAddress =
    address && (isLinkable(address) ? markdownLink('', address) : inlineCode(collapseSpaces(address)));
  return `- ${[escapeMarkdown(name), escapeMarkdown(details), shownAddress].filter(Boolean).join(' · ')}`;
}

function passageMarkdown(passage: Passage, report: Report, isUnderHeading: boolean): string {
  switch (passage.type) {
    case 'article': {
      const markdown = withHighlights(passage.markdown, report, markWithSigns);
      return isUnderHeading ? demoteHeadings(markdown) : markdown;
    }
    case 'highlights':
      return highlightsAsMarkdown(report, markWithSigns);
    case 'remark':
      return escapeMarkdown(passage.text);
    case 'subheading':
      return `### ${escapeMarkdown(passage.text)}`;
    case 'entries':
      return passage.entries.map(entryMarkdown).join('\n');
    case 'pairs': {
      const rows = passage.pairs.map(({ key, value }) => `| ${escapeMarkdown(key)} | ${escapeMarkdown(value)} |`);
      return ['| Name | Value |', '| --- | --- |', ...rows].join('\n');
    }
    case 'listing':
      return fencedCode(passage.code, passage.language);
  }
}

export function reportAsMarkdown(report: Report): string {
  const sections = report.sections.flatMap(({ heading, passages }) => [
    heading && `## ${heading}`,
    ...passages.map((passage) => passageMarkdown(passage, report, heading !== null)),
  ]);
  return `${[frontMatter(report), `# ${escapeMarkdown(report.title)}`, ...sections].filter(Boolean).join('\n\n')}\n`;
}
