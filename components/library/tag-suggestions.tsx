import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Facet } from '~/lib/library/list';
import { suggestTags } from '~/lib/library/suggest-tags';
import { ToggleChip } from '../ui/toggle-chip';

export interface TagSuggestionsProps {
  existing: Facet[];
  typed: string;
  onChange(typed: string): void;
}

export function TagSuggestions({ existing, typed, onChange }: TagSuggestionsProps): ReactNode {
  const suggestions = suggestTags(existing, typed);
  return suggestions.length ? (
    <View role="group" aria-label="Your tags" className="flex-row flex-wrap gap-2">
      {suggestions.map(({ tag, isChosen, toggled }) => (
        <ToggleChip key={tag} label={tag} checked={isChosen} onChange={() => onChange(toggled)} />
      ))}
    </View>
  ) : null;
}
