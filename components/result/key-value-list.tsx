import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { copyText } from '../share/copy-text';
import { List } from '../ui/list';
import { Text } from '../ui/text';

/** A value can be a whole picture as a `data:` address. Copying takes all of it. */
const SHOWN_LETTERS = 2000;

export interface Pair {
  key: string;
  value: string;
}

/** A string is the heading of the pairs after it. */
export type KeyValueRow = Pair | string;

function renderRow({ item }: { item: KeyValueRow }): ReactElement {
  if (typeof item === 'string') {
    return (
      <Text variant="heading" className="px-4 pb-1 pt-5 text-base">
        {item}
      </Text>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint="Copies the value"
      onPress={() => copyText('Value', item.value)}
      className="min-h-11 gap-0.5 border-b border-border px-4 py-2.5 active:bg-muted sm:flex-row sm:gap-4"
    >
      <Text variant="code" className="text-muted-foreground sm:w-56">
        {item.key.slice(0, SHOWN_LETTERS)}
      </Text>
      <Text className="text-sm sm:flex-1">
        {item.value.length > SHOWN_LETTERS ? `${item.value.slice(0, SHOWN_LETTERS)}…` : item.value || '(empty)'}
      </Text>
    </Pressable>
  );
}

export function KeyValueList({ rows, header }: { rows: KeyValueRow[]; header?: ReactElement | null }): ReactElement {
  return (
    <List
      data={rows}
      ListHeaderComponent={header}
      renderItem={renderRow}
      getItemType={(row) => typeof row}
      contentContainerStyle={{ padding: 0, paddingBottom: 16 }}
    />
  );
}
