import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Braces from 'lucide-react-native/icons/braces';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeTotal, EVERY_SOURCE, listSources, selectSources, type SourceView } from '~/lib/sources/select';
import { useSectionView } from '~/stores/section-views';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { CardList } from '../ui/list';
import { ScreenScroll } from '../ui/screen';
import { Segmented } from '../ui/segmented';
import { SelectButton } from '../ui/select-button';
import { Text } from '../ui/text';
import { ToggleChip } from '../ui/toggle-chip';
import type { SectionProps } from './section';
import { SourceRow } from './source-row';

const KINDS = [
  { value: 'all', label: 'All' },
  { value: 'css', label: 'CSS' },
  { value: 'js', label: 'JS' },
] as const;
const ORDERS = [
  { value: 'page', label: 'Page order' },
  { value: 'size', label: 'Largest' },
] as const;
const FILTERS = [
  ['thirdParty', 'Third party'],
  ['broken', 'Broken'],
] as const;

export function SourcesSection({ extraction }: SectionProps): ReactElement {
  const [view, setView] = useSectionView(extraction.id, 'sources');
  const sources = useMemo(() => listSources(extraction), [extraction]);
  if (!sources.length) {
    return (
      <ScreenScroll>
        <EmptyState icon={Braces} title="No stylesheets or scripts" description="This page is plain HTML." />
      </ScreenScroll>
    );
  }
  const shown = selectSources(sources, view);
  const countWith = (change: Partial<SourceView>): number =>
    selectSources(sources, { ...view, order: 'page', ...change }).length;

  const header = (
    <View className="gap-2">
      <Segmented<SourceView['kind']>
        label="Sources to show"
        choices={KINDS.map((kind) => ({ ...kind, count: countWith({ kind: kind.value }) }))}
        value={view.kind}
        onChange={(kind) => setView({ ...view, kind })}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <SelectButton<SourceView['order']>
          label="Order"
          icon={ArrowUpDown}
          choices={ORDERS}
          value={view.order}
          onChange={(order) => setView({ ...view, order })}
        />
        {FILTERS.map(([filter, label]) => {
          const count = countWith({ [filter]: true });
          return count || view[filter] ? (
            <ToggleChip
              key={filter}
              label={label}
              count={count}
              checked={view[filter]}
              onChange={(checked) => setView({ ...view, [filter]: checked })}
            />
          ) : null;
        })}
      </View>
      <Text variant="caption">{describeTotal(shown)}</Text>
    </View>
  );
  return (
    <CardList
      data={shown}
      renderItem={({ item }) => <SourceRow source={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No sources match">
          <Button label="Show all sources" variant="outline" onPress={() => setView(EVERY_SOURCE)} />
        </EmptyState>
      }
    />
  );
}
