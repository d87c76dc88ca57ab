import type { Entry, ReportBlock, Section } from './report';

export const remark = (text: string): ReportBlock => ({ type: 'remark', text });
export const subheading = (text: string): ReportBlock => ({ type: 'subheading', text });
export const detailsOf = (...details: (string | null | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export function listOf(entries: Entry[], ifEmpty: string): ReportBlock {
  return entries.length ? { type: 'entries', entries } : remark(ifEmpty);
}

/** Those without blocks are left out. */
export function sectionsOf(byHeading: Record<string, ReportBlock[]>): Section[] {
  return Object.entries(byHeading).flatMap(([heading, blocks]) => (blocks.length ? { heading, blocks } : []));
}
