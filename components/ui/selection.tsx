import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '~/lib/text/format';
import { BottomBar } from './bottom-bar';
import { Button } from './button';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';
import type { IdSelection } from './use-selection';

export function SelectionMark({ selected, className }: { selected: boolean; className?: string }): ReactElement {
  return (
    <View
      className={classes(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        selected ? 'border-card bg-primary' : 'border-input bg-card',
        className,
      )}
    >
      {selected ? <Icon as={Check} size={14} tone="primary-foreground" /> : null}
    </View>
  );
}

export interface SelectionRowProps {
  selection: IdSelection;
  shownIds: string[];
  /** How many of those are selected. */
  count: number;
}

export function SelectionRow({ selection, shownIds, count }: SelectionRowProps): ReactElement {
  const hasAll = count > 0 && count === shownIds.length;
  return (
    <BottomBar className="flex-row items-center gap-2 pr-1.5">
      <Text variant="label" aria-live="polite" className="flex-1">{`${formatNumber(count)} selected`}</Text>
      <Button
        label={hasAll ? 'Select none' : 'Select all'}
        variant="ghost"
        size="small"
        disabled={!shownIds.length}
        onPress={() => selection.set(hasAll ? [] : shownIds)}
      />
      <Button label="Stop selecting" icon={X} variant="ghost" size="icon" onPress={selection.stop} />
    </BottomBar>
  );
}
