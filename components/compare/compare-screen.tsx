import { router, useLocalSearchParams } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Comparison, ListChanges } from '~/lib/compare/compare-versions';
import { formatDateTime } from '~/lib/text/format';
import { useComparison } from '~/stores/use-comparison';
import { useVersions } from '~/stores/use-versions';
import { FindingChanges } from '../audit/finding-changes';
import { MissingResult } from '../result/missing-result';
import { StackScreen } from '../ui/screen';
import { SelectButton } from '../ui/select-button';
import { Tabs } from '../ui/tabs';
import { Text } from '../ui/text';
import { ImageChanges, LinkChanges } from './list-changes';
import { NoChanges } from './no-changes';
import { TextChanges } from './text-changes';

const countOf = ({ added, removed }: ListChanges<unknown>): number => added.length + removed.length;

const SECTIONS = {
  Text: { Body: TextChanges, count: ({ text }) => text.blocks.filter((block) => 'parts' in block).length },
  Links: { Body: LinkChanges, count: ({ links }) => countOf(links) },
  Images: { Body: ImageChanges, count: ({ images }) => countOf(images) },
  Findings: { Body: FindingChanges, count: ({ findings }) => countOf(findings) },
} satisfies Record<string, { Body: ComponentType<Comparison>; count(comparison: Comparison): number }>;

type SectionName = keyof typeof SECTIONS;

function VersionChoice({ before, after }: Comparison): ReactElement {
  const choices = useVersions(after.finalUrl, [before, after]).map(({ id, fetchedAt }) => ({
    value: id,
    label: formatDateTime(fetchedAt),
  }));
  return (
    <View className="w-full max-w-2xl gap-2 self-center px-4 pb-1">
      <Text variant="detail" numberOfLines={1}>
        {after.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <SelectButton
          label="From"
          icon={Minus}
          className="grow gap-1 px-2"
          choices={choices}
          value={before.id}
          onChange={(id) => router.setParams({ before: id })}
        />
        <SelectButton
          label="To"
          icon={Plus}
          className="grow gap-1 px-2"
          choices={choices}
          value={after.id}
          onChange={(id) => router.setParams({ after: id })}
        />
      </View>
    </View>
  );
}

export function CompareScreen(): ReactElement {
  const ids = useLocalSearchParams<{ before: string; after: string }>();
  const query = useComparison(ids.before, ids.after);
  const comparison = query.data;
  const [section, setSection] = useState<SectionName>('Text');
  if (!comparison) return <MissingResult query={query} />;

  const { Body, count } = SECTIONS[section];
  const choices = Object.entries(SECTIONS).map(([name, one]) => ({
    value: name as SectionName,
    label: name,
    count: one.count(comparison),
  }));
  return (
    <StackScreen title="Compare">
      <VersionChoice {...comparison} />
      <Tabs<SectionName> label="What changed" choices={choices} value={section} onChange={setSection} />
      <View role="tabpanel" aria-label={section} className="flex-1 border-t border-border">
        {count(comparison) ? (
          <Body key={`${ids.before} ${ids.after}`} {...comparison} />
        ) : (
          <NoChanges section={section} />
        )}
      </View>
    </StackScreen>
  );
}
