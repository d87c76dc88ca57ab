import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PageFile } from '~/lib/audit/files';
import { describeShare, weightOf } from '~/lib/audit/weight';
import type { Extraction } from '~/types/extraction';
import { Progress } from '../ui/progress';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { AuditCard } from './audit-card';

const GROUPINGS = [
  { value: 'byKind', label: 'By kind' },
  { value: 'byHost', label: 'By host' },
] as const;

export function WeightCard({ extraction, files }: { extraction: Extraction; files: PageFile[] }): ReactElement {
  const [grouping, setGrouping] = useState<'byKind' | 'byHost'>('byKind');
  const weight = useMemo(() => weightOf(extraction, files), [extraction, files]);
  return (
    <AuditCard title="Weight" detail={describeShare(weight.total)}>
      <Segmented<typeof grouping> label="Weight" choices={GROUPINGS} value={grouping} onChange={setGrouping} />
      {weight[grouping].map((share) => (
        <View key={share.name} className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="label" className="shrink">
              {share.name}
            </Text>
            <Text variant="caption">{describeShare(share)}</Text>
          </View>
          <Progress label={`Share of ${share.name}`} fraction={share.bytes / weight.total.bytes} />
        </View>
      ))}
      <Text variant="caption">{weight.note}</Text>
    </AuditCard>
  );
}
