import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import type { Audit, Finding } from '~/lib/audit/audit';
import type { Place } from '~/lib/audit/rule';
import { outlineOf } from '~/lib/audit/rules/content';
import { useSectionView } from '~/stores/section-views';
import type { SectionProps } from '../result/section';
import { CardButton } from '../ui/card';
import { Icon } from '../ui/icon';
import { AuditList } from './audit-list';
import { AuditSummary } from './audit-summary';
import { EvidenceDialog } from './evidence-dialog';
import { FindingSummary, PREVIEWED_EVIDENCE } from './finding-summary';
import { PassedCard, UnknownCard } from './outcome-cards';
import { OutlineCard, OutlineDialog } from './outline';
import { SearchResultCard, SocialCard } from './preview-cards';
import { RedirectsCard } from './redirects-card';
import { showPlace, type OpenSection } from './show-place';
import { WeightCard } from './weight-card';

export interface AuditSectionProps extends SectionProps {
  audit: Audit;
  onOpenSection: OpenSection;
}

/** Where a tap leads, unless the evidence must first be listed. */
function directPlace({ place, evidence }: Finding): Place | undefined {
  if (!place) return evidence.length === 1 ? evidence[0]?.place : undefined;
  return 'view' in place || evidence.length <= PREVIEWED_EVIDENCE ? place : undefined;
}

export function AuditSection({ extraction, audit, onOpenSection }: AuditSectionProps): ReactElement {
  const { findings, unknown, passed, files } = audit;
  /** The rule whose evidence is listed, or `outline`. */
  const [opened, setOpened] = useState<string | null>(null);
  const close = (): void => setOpened(null);
  const [{ followed }, setView] = useSectionView(extraction.id, 'audit');
  const openedFinding = findings.find(({ rule }) => rule === opened);
  const headings = extraction.markup && outlineOf(extraction.markup);

  function show({ rule }: Finding, place: Place): void {
    setView({ followed: rule });
    showPlace(extraction.id, place, onOpenSection);
  }

  function findingCard(finding: Finding): ReactElement {
    const place = directPlace(finding);
    return (
      <CardButton
        key={finding.rule}
        accessibilityHint="Shows the evidence"
        className="grow"
        onPress={() => (place ? show(finding, place) : setOpened(finding.rule))}
      >
        <FindingSummary finding={finding} trailing={<Icon as={ChevronRight} size={16} tone="muted-foreground" />} />
      </CardButton>
    );
  }

  const cards = [
    ...findings.map(findingCard),
    unknown.length ? <UnknownCard key="unknown" unknown={unknown} /> : null,
    passed.length ? <PassedCard key="passed" passed={passed} /> : null,
    extraction.redirects.length ? <RedirectsCard key="redirects" extraction={extraction} /> : null,
    <WeightCard key="weight" extraction={extraction} files={files} />,
    headings && <OutlineCard key="outline" headings={headings} onShowAll={() => setOpened('outline')} />,
    <SearchResultCard key="search" extraction={extraction} />,
    <SocialCard key="social" extraction={extraction} />,
  ].filter((card) => card !== null);

  return (
    <>
      <AuditList header={<AuditSummary extraction={extraction} audit={audit} />} cards={cards} openAt={followed} />
      {openedFinding ? (
        <EvidenceDialog finding={openedFinding} onShow={(place) => show(openedFinding, place)} onClose={close} />
      ) : null}
      {opened === 'outline' && headings ? <OutlineDialog headings={headings} onClose={close} /> : null}
    </>
  );
}
