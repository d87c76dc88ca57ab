import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CheckFilter, LinkOrder, LinkSelection, LinkView } from '~/lib/links/select';
import { OUTCOME_NAMES } from '~/lib/links/tags';
import { formatCount } from '~/lib/text/format';
import { Button } from '../ui/button';
import type { Choice } from '../ui/choice';
import { Input } from '../ui/input';
import { SelectButton } from '../ui/select-button';
import { Text } from '../ui/text';
import { ToggleChip } from '../ui/toggle-chip';

const ORDERS: Choice<LinkOrder>[] = [
  { value: 'page', label: 'Page order' },
  { value: 'name', label: 'A to Z' },
  { value: 'host', label: 'By host' },
];

/** These have a filter only while some link has them. */
const RARER_OUTCOMES: CheckFilter[] = ['redirected', 'unchecked'];

export interface LinkFiltersProps {
  view: LinkView;
  selection: LinkSelection;
  hasArticle: boolean;
  hasNameless: boolean;
  /** Some link of the page has a check result. */
  isChecked: boolean;
  onChange(change: Partial<LinkView>): void;
}

export function LinkFilters({
  view,
  selection,
  hasArticle,
  hasNameless,
  isChecked,
  onChange,
}: LinkFiltersProps): ReactElement {
  const [searching, setSearching] = useState(view.search !== '');

  function endSearch(): void {
    setSearching(false);
    onChange({ search: '' });
  }

  const outcomeChip = (outcome: CheckFilter): ReactElement => (
    <ToggleChip
      key={outcome}
      label={OUTCOME_NAMES[outcome]}
      count={selection.outcomes[outcome]}
      checked={view.outcome === outcome}
      onChange={(checked) => onChange({ outcome: checked ? outcome : null })}
    />
  );

  return (
    <View className="gap-2">
      {searching ? (
        <Input
          label="Search links"
          hideLabel
          icon={Search}
          placeholder="Text, address or rel"
          autoFocus={!view.search}
          enterKeyHint="search"
          value={view.search}
          onChangeText={(search) => onChange({ search })}
          trailing={<Button label="End search" icon={X} variant="ghost" size="icon" onPress={endSearch} />}
        />
      ) : null}
      <View className="flex-row flex-wrap items-center gap-2">
        {searching ? null : (
          <Button label="Search links" icon={Search} variant="outline" size="icon" onPress={() => setSearching(true)} />
        )}
        <SelectButton
          label="Order"
          icon={ArrowUpDown}
          choices={ORDERS}
          value={view.order}
          onChange={(order) => onChange({ order })}
        />
        {hasArticle ? (
          <ToggleChip label="In article" checked={view.inArticle} onChange={(inArticle) => onChange({ inArticle })} />
        ) : null}
        {hasNameless ? (
          <ToggleChip label="No name" checked={view.nameless} onChange={(nameless) => onChange({ nameless })} />
        ) : null}
        {isChecked ? outcomeChip('broken') : null}
        {RARER_OUTCOMES.filter((outcome) => selection.outcomes[outcome] || view.outcome === outcome).map(outcomeChip)}
        <Text variant="caption" aria-live="polite" className="ml-auto">
          {formatCount(selection.links.length, 'link')}
        </Text>
      </View>
    </View>
  );
}
