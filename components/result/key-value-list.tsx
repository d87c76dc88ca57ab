import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { listRows, type EntryGroup, type Row } from '~/lib/metadata/rows';
import { useSectionView } from '~/stores/section-views';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Input } from '../ui/input';
import { List } from '../ui/list';
import { Text } from '../ui/text';
import { KeyValueRow } from './key-value-row';

export interface KeyValueListProps {
  extractionId: string;
  section: 'metadata' | 'headers';
  groups: EntryGroup[];
  header?: ReactElement | null;
}

export function KeyValueList({ extractionId, section, groups, header }: KeyValueListProps): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const [{ search }, setView] = useSectionView(extractionId, section);
  const [toggled, setToggled] = useState(new Set<string>());
  const rows = useMemo(() => listRows(groups, search, toggled), [groups, search, toggled]);

  function changeSearch(search: string): void {
    setView({ search });
    setToggled(new Set());
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function toggle(path: string): void {
    const next = new Set(toggled);
    if (!next.delete(path)) next.add(path);
    setToggled(next);
  }

  const clear = (): void => changeSearch('');
  const noMatch = (
    <EmptyState icon={SearchX} title="Nothing matches">
      <Button label={`Show all ${section}`} variant="outline" onPress={clear} />
    </EmptyState>
  );
  return (
    <>
      <Input
        label={`Search ${section}`}
        hideLabel
        icon={Search}
        placeholder="Search names and values"
        enterKeyHint="search"
        className="px-4 pb-1 pt-3"
        value={search}
        onChangeText={changeSearch}
        trailing={search ? <Button label="Clear search" icon={X} variant="ghost" size="icon" onPress={clear} /> : null}
      />
      <List
        ref={list}
        data={rows}
        ListHeaderComponent={header}
        ListEmptyComponent={search ? noMatch : null}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="heading" className="px-4 pb-1 pt-4 text-base">
              {item}
            </Text>
          ) : (
            <KeyValueRow row={item} onToggle={toggle} />
          )
        }
        getItemType={(row) => typeof row}
        contentContainerStyle={{ padding: 0, paddingBottom: 16 }}
      />
    </>
  );
}
