import type { ReactElement } from 'react';
import type { Comparison } from '~/lib/compare/compare-versions';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { CardList } from '../ui/list';
import { FindingSummary } from './finding-summary';

export function FindingChanges({ findings: { added, removed } }: Comparison): ReactElement {
  return (
    <CardList
      data={[...added, ...removed]}
      renderItem={({ item, index }) => (
        <Card className="grow p-3">
          <FindingSummary
            finding={item}
            trailing={
              index < added.length ? <Badge label="New" tone="destructive" /> : <Badge label="Fixed" tone="success" />
            }
          />
        </Card>
      )}
    />
  );
}
