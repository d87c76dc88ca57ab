import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatNumber } from '~/lib/text/format';
import type { ChoiceProps } from './choice';
import { classes } from './classes';
import { Text } from './text';
import { useTextRoom } from './use-text-room';

/** Room for a label and its count. */
const LEAST_TAB_WIDTH = 72;

/** Underlined tabs, in as many rows as it takes to show them all. */
export function Tabs<Value extends string>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  const rows = Math.ceil(choices.length / Math.max(1, Math.floor(useTextRoom() / LEAST_TAB_WIDTH)));
  const width = `${Math.floor(1000 / Math.ceil(choices.length / rows)) / 10}%` as const;
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap">
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(choice.value)}
            className="min-h-11 items-center justify-center rounded-md active:bg-muted"
            style={{ width }}
          >
            <View
              className={classes(
                'flex-row items-baseline gap-1 border-b-2 py-1.5',
                chosen ? 'border-primary' : 'border-transparent',
              )}
            >
              <Text variant="label" className={chosen ? 'text-primary' : 'text-muted-foreground'}>
                {choice.label}
              </Text>
              {choice.count === undefined ? null : <Text variant="caption">{formatNumber(choice.count)}</Text>}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
