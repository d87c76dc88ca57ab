// Findings are never stored: they follow from an extraction, so they keep up with its sizes and link checks.
import { PARTIAL_NOTICE } from '~/lib/extraction/condition';
import { groupBy } from '~/lib/group-by';
import { formatCount } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import { filesOf, type PageFile } from './files';
import { SEVERITIES, type Evidence, type Rule } from './rule';
import { CONTENT_RULES } from './rules/content';
import { INDEXING_RULES } from './rules/indexing';
import { RESOURCE_RULES } from './rules/resources';
import { SECURITY_RULES } from './rules/security';

export const RULES = SEVERITIES.flatMap((severity) =>
  [...INDEXING_RULES, ...RESOURCE_RULES, ...CONTENT_RULES, ...SECURITY_RULES].filter(
    (rule) => rule.severity === severity,
  ),
);

export interface Finding extends Rule {
  evidence: Evidence[];
}

export interface Audit {
  /** Errors first. */
  findings: Finding[];
  unknown: (Rule & { reason: string; unchecked?: string[] })[];
  passed: Rule[];
  files: PageFile[];
}

export function auditPage(extraction: Extraction): Audit {
  const page = { ...extraction, files: filesOf(extraction) };
  const audit: Audit = { findings: [], unknown: [], passed: [], files: page.files };
  for (const rule of RULES) {
    if (rule.appliesTo?.(page) === false) continue;
    const outcome = rule.check(page);
    if (outcome === 'missing') audit.findings.push({ ...rule, evidence: [] });
    else if ('unknown' in outcome) {
      const { unknown: reason, unchecked, evidence } = outcome;
      audit.unknown.push({ ...rule, reason, unchecked });
      if (evidence?.length) audit.findings.push({ ...rule, evidence });
    } else if (outcome.length) audit.findings.push({ ...rule, evidence: outcome });
    else audit.passed.push(rule);
  }
  return audit;
}

interface AuditJson {
  findings: (Pick<Rule, 'rule' | 'severity' | 'message'> & { evidence: string[]; details: (string | null)[] })[];
  unknownRules: { rule: string; reason: string }[];
}

/** The fields that the command adds to an extraction. */
export function auditAsJson(extraction: Extraction): AuditJson {
  const { findings, unknown } = auditPage(extraction);
  return {
    findings: findings.map(({ rule, severity, message, evidence }) => ({
      rule,
      severity,
      message,
      evidence: evidence.map(({ value }) => value),
      details: evidence.map(({ detail }) => detail ?? null),
    })),
    unknownRules: unknown.map(({ rule, reason }) => ({ rule, reason })),
  };
}

/** "2 errors, 1 warning, 0 notes". */
export function summariseFindings(findings: Pick<Rule, 'severity'>[]): string {
  return SEVERITIES.map((name) => formatCount(findings.filter(({ severity }) => severity === name).length, name)).join(
    ', ',
  );
}

export function subjectsOf(rules: Rule[]): string {
  return rules.map(({ subject }) => subject).join(' · ');
}

export function unknownByReason(unknown: Audit['unknown']): { subjects: string; reason: string }[] {
  const byReason = groupBy(unknown, ({ reason }) => reason);
  return Array.from(byReason, ([reason, rules]) => ({ subjects: subjectsOf(rules), reason }));
}

/** Why the findings may not be those of the page that was asked for. */
export function auditCaveat({ wall, partial }: Pick<Extraction, 'wall' | 'partial'>): string | null {
  if (wall) return 'A sign-in, consent or bot check stood in place of the page, and the findings describe that.';
  return partial ? PARTIAL_NOTICE : null;
}
