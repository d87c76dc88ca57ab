import type { ReactElement } from 'react';
import type { ReaderEventOf } from '~/types/reader';
import { classes } from '../ui/classes';
import { Dialog } from '../ui/dialog';
import { DialogList } from '../ui/dialog-list';
import { GuardedPressable } from '../ui/press-guard';
import { Text } from '../ui/text';

const INDENT = 16;

type ListedHeading = ReaderEventOf<'headings'>['headings'][number];

export interface ContentsDialogProps {
  headings: ListedHeading[];
  rtl: boolean;
  onChoose(index: number): void;
  onClose(): void;
}

export function ContentsDialog({ headings, rtl, onChoose, onClose }: ContentsDialogProps): ReactElement {
  const topLevel = headings.reduce((top, { level }) => Math.min(top, Math.max(level, 2)), Infinity);

  const renderHeading = ({ item, index }: { item: ListedHeading; index: number }): ReactElement => {
    const depth = Math.max(0, item.level - topLevel);
    return (
      <GuardedPressable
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
      </GuardedPressable>
    );
  };

  return (
    <Dialog
      title="Contents"
      description={headings.length ? undefined : 'This article has no headings. Use Find to look for a passage.'}
      scrolls={false}
      onClose={onClose}
    >
      {headings.length ? <DialogList data={headings} renderItem={renderHeading} /> : null}
    </Dialog>
  );
}
