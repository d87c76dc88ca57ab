import { useState, type ReactElement } from 'react';
import type { Finding } from '~/lib/audit/audit';
import type { Comparison } from '~/lib/compare/compare-versions';
import { Badge } from '../ui/badge';
import { Card, CardButton } from '../ui/card';
import { CardList } from '../ui/list';
import { EvidenceDialog } from './evidence-dialog';
import { FindingSummary } from './finding-summary';

export function FindingChanges({ findings: { added, removed } }: Comparison): ReactElement {
  const [opened, setOpened] = useState<Finding | null>(null);

  function renderChange({ item, index }: { item: Finding; index: number }): ReactElement {
    const badge =
      index < added.length ? <Badge label="New" tone="destructive" /> : <Badge label="Fixed" tone="success" />;
    const summary = <FindingSummary finding={item} trailing={badge} />;
    return item.evidence.length ? (
      <CardButton accessibilityHint="Lists the evidence" className="grow" onPress={() => setOpened(item)}>
        {summary}
      </CardButton>
    ) : (
      <Card className="grow p-3">{summary}</Card>
    );
  }

  return (
    <>
      <CardList data={[...added, ...removed]} renderItem={renderChange} />
      {opened ? <EvidenceDialog finding={opened} onClose={() => setOpened(null)} /> : null}
    </>
  );
}
