import type { Extraction } from '~/types/extraction';
import { auditPage, type Audit, type Finding } from './audit';

export interface FindingChanges {
  added: Finding[];
  /** Those that are fixed. */
  removed: Finding[];
}

function onlyIn({ findings }: Audit, other: Audit): Finding[] {
  return findings.flatMap((finding) => {
    const uncertainty = other.unknown.find(({ rule }) => rule === finding.rule);
    if (uncertainty && !uncertainty.unchecked) return [];
    const counterpart = other.findings.find(({ rule }) => rule === finding.rule);
    const known = new Set(uncertainty?.unchecked);
    counterpart?.evidence.forEach(({ value }) => known.add(value));
    const evidence = finding.evidence.filter(({ value }) => !known.has(value));
    return evidence.length || (!counterpart && !finding.evidence.length) ? { ...finding, evidence } : [];
  });
}

/** Each finding keeps only the evidence that changed. What either side could not check is neither fixed nor new. */
export function compareFindings(before: Extraction, after: Extraction): FindingChanges {
  const [earlier, later] = [auditPage(before), auditPage(after)];
  // Redirects belong to the address that was asked for, not to the page.
  const isComparable = ({ rule }: Finding): boolean =>
    rule !== 'redirect-chain' || before.requestedUrl === after.requestedUrl;
  return { added: onlyIn(later, earlier).filter(isComparable), removed: onlyIn(earlier, later).filter(isComparable) };
}
