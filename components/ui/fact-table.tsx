import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Text } from './text';
import { useIsCramped } from './use-text-room';

const SHOWN_LETTERS = 1000;
const NAME_COLUMN = { minWidth: 72 };

export interface Fact {
  name: string;
  /** A fact without one is left out. */
  value: string | null | undefined;
  /** Shown in bold, and never cut short. */
  isKey?: boolean;
}

/** A few names and values, for a dialog. */
export function FactTable({ facts }: { facts: Fact[] }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className="gap-2 rounded-lg bg-muted p-3">
      {facts.map(({ name, value, isKey }) =>
        value ? (
          <View key={name} className={isCramped ? undefined : 'flex-row gap-3'}>
            <Text variant="detail" className="shrink-0" style={NAME_COLUMN}>
              {name}
            </Text>
            <Text
              selectable
              numberOfLines={isKey ? undefined : 5}
              className={classes('shrink text-left text-sm', isKey && 'font-semibold')}
            >
              {value.slice(0, SHOWN_LETTERS)}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}
