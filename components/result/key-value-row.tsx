import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { EntryRow } from '~/lib/metadata/rows';
import { copyText } from '../share/copy-text';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A value can be a whole picture as a `data:` address. Copying takes all of it. */
const SHOWN_LETTERS = 2000;
/** Deeper rows would leave no room for their text. */
const MAX_INDENTS = 8;

/** A tap opens or closes a branch, and copies any other value. */
export function KeyValueRow({ row, onToggle }: { row: EntryRow; onToggle(path: string): void }): ReactElement {
  const { key, value, branch, path, depth, isOpen } = row;
  return (
    <View className="flex-row items-center border-b border-border">
      <Pressable
        role="button"
        aria-expanded={branch && isOpen}
        accessibilityHint={branch ? undefined : 'Copies the value'}
        onPress={() => (branch ? onToggle(path) : copyText('Value', value))}
        className="min-h-11 flex-1 flex-row px-4 active:bg-muted"
      >
        {Array.from({ length: Math.min(depth, MAX_INDENTS) }, (_, level) => (
          <View key={level} className="w-4 border-l border-border" />
        ))}
        <View className="flex-1 gap-0.5 py-2.5 sm:flex-row sm:gap-4">
          <Text variant="code" className="text-muted-foreground sm:w-56">
            {key.slice(0, SHOWN_LETTERS)}
          </Text>
          <Text className={classes('text-sm sm:flex-1', branch && 'font-medium')} numberOfLines={branch && 2}>
            {value.length > SHOWN_LETTERS ? `${value.slice(0, SHOWN_LETTERS)}…` : value || '(empty)'}
          </Text>
        </View>
        {branch ? (
          <View className="justify-center pl-2">
            <Icon as={isOpen ? ChevronDown : ChevronRight} tone="muted-foreground" />
          </View>
        ) : null}
      </Pressable>
      {branch && !depth ? (
        <Button
          label={`Copy ${key}`}
          icon={Copy}
          variant="ghost"
          size="icon"
          className="mr-1"
          onPress={() => copyText('JSON', JSON.stringify(branch.data, null, 2))}
        />
      ) : null}
    </View>
  );
}
