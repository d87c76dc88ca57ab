import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { ReaderEventOf } from '~/types/reader';
import { classes } from '../ui/classes';
import { Dialog } from '../ui/dialog';
import { List } from '../ui/list';
import { Text } from '../ui/text';

const ROW_HEIGHT = 48;
const INDENT = 16;
const LETTERS_A_LINE = 36;

type ListedHeading = ReaderEventOf<'headings'>['headings'][number];

export interface ContentsDialogProps {
  headings: ListedHeading[];
  rtl: boolean;
  onChoose(index: number): void;
  onClose(): void;
}

export function ContentsDialog({ headings, rtl, onChoose, onClose }: ContentsDialogProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const topLevel = headings.reduce((top, { level }) => Math.min(top, Math.max(level, 2)), Infinity);
  const lines = headings.reduce((sum, { text }) => sum + (text.length > LETTERS_A_LINE ? 1.25 : 1), 0);

  const renderHeading = ({ item, index }: { item: ListedHeading; index: number }): ReactElement => {
    const depth = Math.max(0, item.level - topLevel);
    return (
      <Pressable
        role="button"
        className="min-h-12 justify-center rounded-md px-2 py-1.5 active:bg-muted"
        onPress={() => onChoose(index)}
      >
        <Text
          numberOfLines={2}
          className={classes(depth ? 'text-muted-foreground' : 'font-medium', rtl && 'text-right')}
          style={rtl ? { marginRight: depth * INDENT } : { marginLeft: depth * INDENT }}
        >
          {item.text}
        </Text>
      </Pressable>
    );
  };

  return (
    <Dialog
      title="Contents"
      description={headings.length ? undefined : 'This article has no headings. Use Find to look for a passage.'}
      scrolls={false}
      onClose={onClose}
    >
      <View className="-mx-2" style={{ height: Math.min(lines * ROW_HEIGHT * Math.max(1, fontScale), height * 0.6) }}>
        <List data={headings} renderItem={renderHeading} contentContainerStyle={{ padding: 0 }} />
      </View>
    </Dialog>
  );
}
