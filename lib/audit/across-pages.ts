// One audit of many pages.
import { pageKey } from '~/lib/address/same-page';
import { toCsv } from '~/lib/export/csv';
import { isErrorPage } from '~/lib/extraction/condition';
import { groupBy } from '~/lib/group-by';
import type { Extraction } from '~/types/extraction';
import { auditCaveat, auditPage, RULES, type Audit } from './audit';
import { searchPreview, type Preview } from './previews';
import { SEVERITIES, type Evidence, type Rule } from './rule';

/** What is kept of each page, so that only one is in memory at a time. */
export interface PageAudit extends Pick<Audit, 'findings' | 'unknown'> {
  url: string;
  caveat: string | null;
  /** Null for a page that search engines will not list. */
  listing: Preview | null;
}

export interface SharedFinding extends Pick<Rule, 'rule' | 'severity' | 'title' | 'message'> {
  pageCount: number;
  /** One for each piece of evidence on each page. Where something is absent, its `value` is empty. */
  occurrences: (Evidence & { url: string })[];
}

export function pageAuditOf(page: Extraction): PageAudit {
  const { findings, unknown } = auditPage(page);
  const isListed =
    !isErrorPage(page) && !findings.some(({ rule }) => rule === 'noindex' || rule === 'canonical-elsewhere');
  return {
    url: page.finalUrl,
    findings,
    unknown,
    caveat: auditCaveat(page),
    listing: isListed ? searchPreview(page) : null,
  };
}

function repeated(pages: PageAudit[], field: keyof Preview): SharedFinding {
  const texts = pages.flatMap(({ url, listing }) => (listing?.[field] ? { url, value: listing[field] } : []));
  const occurrences = [...groupBy(texts, ({ value }) => value).values()]
    .filter(([first, ...others]) => others.some(({ url }) => pageKey(url) !== pageKey(first!.url)))
    .flat();
  return {
    rule: `${field}-repeated`,
    severity: 'warning',
    title: `Repeated ${field}s`,
    message: `Search results can’t tell these pages apart: give each a ${field} of its own.`,
    pageCount: occurrences.length,
    occurrences,
  };
}

/** The gravest first, and then the most widespread. */
export function findingsAcross(pages: PageAudit[]): SharedFinding[] {
  const found = pages.flatMap(({ url, findings }) => findings.map(({ rule, evidence }) => ({ url, rule, evidence })));
  const byRule = groupBy(found, ({ rule }) => rule);
  const shared = RULES.map((rule): SharedFinding => {
    const failing = byRule.get(rule.rule) ?? [];
    const occurrences = failing.flatMap(({ url, evidence }) =>
      evidence.length ? evidence.map(({ value, detail }) => ({ url, value, detail })) : [{ url, value: '' }],
    );
    return { ...rule, pageCount: failing.length, occurrences };
  });
  const rank = ({ severity }: SharedFinding): number => SEVERITIES.indexOf(severity);
  return [...shared, repeated(pages, 'title'), repeated(pages, 'description')]
    .filter(({ pageCount }) => pageCount)
    .sort((first, second) => rank(first) - rank(second) || second.pageCount - first.pageCount);
}

/** A row for each occurrence, and then one for each check whose outcome is unknown. */
export function auditAsCsv(pages: PageAudit[]): string {
  const found = findingsAcross(pages).flatMap(({ severity, rule, title, message, occurrences }) =>
    occurrences.map(({ url, value, detail = '' }) => [severity, rule, title, url, value, detail, message]),
  );
  const unknown = pages.flatMap((page) =>
    page.unknown.map(({ rule, subject, reason }) => ['unknown', rule, subject, page.url, '', '', reason]),
  );
  return toCsv(['severity', 'rule', 'finding', 'page', 'evidence', 'detail', 'message'], [...found, ...unknown]);
}
