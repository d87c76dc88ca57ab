// One audit of many pages.
import { pageKey } from '~/lib/address/same-page';
import type { Steps } from '~/lib/async/steps';
import { csvInSteps, type Cell } from '~/lib/export/csv';
import { isErrorPage } from '~/lib/extraction/condition';
import { groupBy } from '~/lib/group-by';
import type { Extraction } from '~/types/extraction';
import { auditCaveat, auditPage, RULES, type Audit } from './audit';
import { searchPreview, type Preview } from './previews';
import { SEVERITIES, type Rule } from './rule';

/** What is kept of each page, so that only one is in memory at a time. */
export interface PageAudit extends Pick<Audit, 'findings' | 'unknown'> {
  url: string;
  /** The same for every address of one page. */
  key: string;
  caveat: string | null;
  /** Null for a page that search engines will not list. */
  listing: Preview | null;
}

export interface Occurrence {
  /** Of the page. */
  url: string;
  detail?: string;
}

export interface SharedFinding extends Pick<Rule, 'rule' | 'severity' | 'title' | 'message'> {
  pageCount: number;
  /** By the value at fault, which is empty where something is absent. */
  occurrences: Map<string, Occurrence[]>;
}

export function pageAuditOf(page: Extraction): PageAudit {
  const { findings, unknown } = auditPage(page);
  const isListed =
    !isErrorPage(page) && !findings.some(({ rule }) => rule === 'noindex' || rule === 'canonical-elsewhere');
  return {
    url: page.finalUrl,
    key: pageKey(page.finalUrl),
    findings,
    unknown: unknown.map(({ unchecked: _everyLink, ...rule }) => rule),
    caveat: auditCaveat(page),
    listing: isListed ? searchPreview(page) : null,
  };
}

function repeated(pages: PageAudit[], field: keyof Preview): SharedFinding {
  const finding: SharedFinding = {
    rule: `${field}-repeated`,
    severity: 'warning',
    title: `Repeated ${field}s`,
    message: `Search results can’t tell these pages apart: give each a ${field} of its own.`,
    pageCount: 0,
    occurrences: new Map(),
  };
  for (const [text, group] of groupBy(pages, ({ listing }) => listing?.[field])) {
    if (!text || group.every(({ key }) => key === group[0]!.key)) continue;
    finding.occurrences.set(text, group);
    finding.pageCount += group.length;
  }
  return finding;
}

/** The gravest first, and then the most widespread. */
export function* findingsAcross(pages: PageAudit[]): Steps<SharedFinding[]> {
  const byRule = new Map<string, SharedFinding>(
    RULES.map((rule) => [rule.rule, { ...rule, pageCount: 0, occurrences: new Map() }]),
  );
  for (const { url, findings } of pages) {
    for (const { rule, evidence } of findings) {
      const shared = byRule.get(rule)!;
      shared.pageCount++;
      for (const { value, detail } of evidence.length ? evidence : [{ value: '' }]) {
        if (!shared.occurrences.has(value)) shared.occurrences.set(value, []);
        shared.occurrences.get(value)!.push({ url, detail });
      }
    }
    yield;
  }
  const rank = ({ severity }: SharedFinding): number => SEVERITIES.indexOf(severity);
  return [...byRule.values(), repeated(pages, 'title'), repeated(pages, 'description')]
    .filter(({ pageCount }) => pageCount)
    .sort((first, second) => rank(first) - rank(second) || second.pageCount - first.pageCount);
}

function* rowsOf(findings: SharedFinding[], pages: PageAudit[]): Generator<Cell[]> {
  for (const { severity, rule, title, message, occurrences } of findings) {
    for (const [value, places] of occurrences) {
      for (const { url, detail = '' } of places) yield [severity, rule, title, url, value, detail, message];
    }
  }
  for (const { url, unknown } of pages) {
    for (const { rule, subject, reason } of unknown) yield ['unknown', rule, subject, url, '', '', reason];
  }
}

/** A row for each occurrence, and then one for each check whose outcome is unknown. */
export function* auditAsCsv(pages: PageAudit[]): Steps<string> {
  const rows = rowsOf(yield* findingsAcross(pages), pages);
  return yield* csvInSteps(['severity', 'rule', 'finding', 'page', 'evidence', 'detail', 'message'], rows);
}
