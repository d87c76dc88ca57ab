import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { formatNumber } from '~/lib/text/format';
import { BarRow } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { Input } from '../ui/input';
import { Text } from '../ui/text';

export interface FindBarProps {
  label: string;
  query: string;
  matches: { count: number; current: number };
  onQuery(query: string): void;
  onStep(by: 1 | -1): void;
  onClose(): void;
}

export function FindBar({ label, query, matches, onQuery, onStep, onClose }: FindBarProps): ReactElement {
  const { count, current } = matches;
  const found = count ? `${formatNumber(current + 1)} of ${formatNumber(count)}` : 'No match';
  return (
    <BarRow label="Find">
      <Input
        label={label}
        hideLabel
        icon={Search}
        placeholder="Find"
        className="mr-1 flex-1"
        value={query}
        // One that opens at a search's match is for reading, and the keyboard would cover the text.
        autoFocus={!query}
        returnKeyType="search"
        blurOnSubmit={false}
        onChangeText={onQuery}
        onSubmitEditing={() => onStep(1)}
        trailing={
          <Text variant="caption" aria-live="polite" className="pr-2">
            {query.trim() && found}
          </Text>
        }
      />
      <Button
        repeats
        variant="ghost"
        size="icon"
        label="Previous match"
        icon={ChevronUp}
        disabled={!count}
        onPress={() => onStep(-1)}
      />
      <Button
        repeats
        variant="ghost"
        size="icon"
        label="Next match"
        icon={ChevronDown}
        disabled={!count}
        onPress={() => onStep(1)}
      />
      <Button label="Close Find" icon={X} variant="ghost" size="icon" onPress={onClose} />
    </BarRow>
  );
}
