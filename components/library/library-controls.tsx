import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Funnel from 'lucide-react-native/icons/funnel';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Facet, LibraryFacets, LibrarySort, LibraryView } from '~/lib/library/list';
import { MAX_SEARCH_LENGTH } from '~/lib/storage/search-tokens';
import { Button } from '../ui/button';
import type { Choice } from '../ui/choice';
import { Input } from '../ui/input';
import { SelectButton } from '../ui/select-button';
import { ToggleChip } from '../ui/toggle-chip';

const SORTS: Choice<LibrarySort>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'title', label: 'Title' },
  { value: 'domain', label: 'Domain' },
];
const SEARCH_SORTS: Choice<LibrarySort>[] = [{ value: 'relevance', label: 'Best match' }, ...SORTS];

function choicesOf(all: string, facets: Facet[]): Choice<string>[] {
  return [{ value: '', label: all }, ...facets.map(({ name, count }) => ({ value: name, label: name, count }))];
}

export interface LibraryControlsProps {
  view: LibraryView;
  facets: LibraryFacets;
  onChange(change: Partial<LibraryView>): void;
  onRenameTag(tag: string): void;
}

export function LibraryControls({ view, facets, onChange, onRenameTag }: LibraryControlsProps): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <Input
        label="Search the library"
        hideLabel
        icon={Search}
        placeholder="Words, “a phrase”, author or note"
        returnKeyType="search"
        className="px-4"
        value={view.search}
        error={
          view.search.length > MAX_SEARCH_LENGTH
            ? `Only the first ${MAX_SEARCH_LENGTH} characters are searched for.`
            : null
        }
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
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row items-center gap-2 px-4">
          <SelectButton
            label="Sort"
            icon={ArrowUpDown}
            choices={view.search ? SEARCH_SORTS : SORTS}
            value={view.sort}
            onChange={(sort) => onChange({ sort })}
          />
          <ToggleChip
            label="Unread"
            count={facets.unread}
            checked={Boolean(view.unread)}
            onChange={(unread) => onChange({ unread })}
          />
          {facets.tags.length ? (
            <SelectButton
              label="Tag"
              icon={Tag}
              choices={choicesOf('All tags', facets.tags)}
              value={view.tag ?? ''}
              onChange={(tag) => onChange({ tag: tag || null })}
              actionFor={(tag) => tag !== '' && { label: `Rename ${tag}`, icon: Pencil, run: () => onRenameTag(tag) }}
            />
          ) : null}
          <SelectButton
            label="Domain"
            icon={Funnel}
            choices={choicesOf('All domains', facets.domains)}
            value={view.domain ?? ''}
            onChange={(domain) => onChange({ domain: domain || null })}
          />
          <ToggleChip
            label="Has highlights"
            count={facets.highlighted}
            checked={Boolean(view.highlighted)}
            onChange={(highlighted) => onChange({ highlighted })}
          />
        </View>
      </ScrollView>
    </View>
  );
}
