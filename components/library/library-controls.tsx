import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Funnel from 'lucide-react-native/icons/funnel';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DomainCount, LibrarySort, LibraryView } from '~/lib/library/list';
import { formatCount } from '~/lib/text/format';
import { Button } from '../ui/button';
import type { Choice } from '../ui/choice';
import { Input } from '../ui/input';
import { SelectButton } from '../ui/select-button';
import { Text } from '../ui/text';

const SORTS: Choice<LibrarySort>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'title', label: 'Title' },
  { value: 'domain', label: 'Domain' },
];

export interface LibraryControlsProps {
  view: LibraryView;
  onChange(change: Partial<LibraryView>): void;
  domains: DomainCount[];
  total: number;
}

export function LibraryControls({ view, onChange, domains, total }: LibraryControlsProps): ReactElement {
  const domainChoices = [
    { value: '', label: 'All domains' },
    ...domains.map(({ domain, count }) => ({ value: domain, label: domain, count })),
  ];
  return (
    <View className="gap-2 px-4 pt-2">
      <Input
        label="Search the library"
        hideLabel
        icon={Search}
        placeholder="Title, address, text or tag"
        returnKeyType="search"
        value={view.search}
        onChangeText={(search) => onChange({ search })}
        trailing={
          view.search ? (
            <Button
              label="Clear search"
              icon={X}
              variant="ghost"
              size="icon"
              onPress={() => onChange({ search: '' })}
            />
          ) : null
        }
      />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <SelectButton
          label="Domain"
          icon={Funnel}
          choices={domainChoices}
          value={view.domain ?? ''}
          onChange={(domain) => onChange({ domain: domain || null })}
        />
        <SelectButton
          label="Sort"
          icon={ArrowUpDown}
          choices={SORTS}
          value={view.sort}
          onChange={(sort) => onChange({ sort })}
        />
        <Text variant="detail" aria-live="polite" className="grow text-right">
          {formatCount(total, 'page')}
        </Text>
      </View>
    </View>
  );
}
