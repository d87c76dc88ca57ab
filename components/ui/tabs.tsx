import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Choice, ChoiceProps } from './choice';
import { ChoiceLabel } from './choice-label';
import { classes } from './classes';
import { useTextRoom } from './use-text-room';

/** Room for an average label and its count. */
const LEAST_TAB_WIDTH = 72;

/** Underlined tabs, in as many rows as it takes to show them all. */
export function Tabs<Value extends string>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const rows = Math.ceil(choices.length / Math.max(1, Math.floor(useTextRoom() / LEAST_TAB_WIDTH)));
  const startOf = (row: number): number => Math.floor((row * choices.length) / rows);

  function renderTab(choice: Choice<Value>): ReactElement {
    const chosen = choice.value === value;
    return (
      <Pressable
        key={choice.value}
        role="tab"
        aria-selected={chosen}
        onPress={() => onChange(choice.value)}
        className="min-h-11 min-w-11 grow items-center justify-center rounded-md active:bg-muted"
      >
        <View
          className={classes(
            'flex-row items-baseline gap-1 border-b-2 py-1.5',
            chosen ? 'border-primary' : 'border-transparent',
          )}
        >
          <ChoiceLabel choice={choice} chosen={chosen} />
        </View>
      </Pressable>
    );
  }

  return (
    <View role="tablist" aria-label={label} className="px-1">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row">
          {choices.slice(startOf(row), startOf(row + 1)).map(renderTab)}
        </View>
      ))}
    </View>
  );
}
