import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { isCaption } from '~/lib/article/pictures';
import type { Row } from '~/lib/article/rows';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';
import { Measure } from './measure';
import { ReaderBlock, textLook } from './reader-block';
import { useReading } from './reading-context';

/** Deeper frames are not indented further, or a long thread would leave no room for its words. */
const DEEPEST = 5;
const CAPTION_GAP = 8;

/** The room above a row, in points. */
function gapAbove({ block, frames, continues, note }: Row, previous: Row | undefined): number {
  if (!previous) return 0;
  if (continues) return block.type === 'code' || block.type === 'table' ? 4 : 0;
  if (block.type === 'heading') return previous.block.type === 'heading' ? 12 : 28;
  if (previous.block.type === 'heading') return 10;
  const isItem = frames.at(-1)?.kind === 'item' && previous.frames.some(({ kind }) => kind === 'item');
  return isItem || note ? 8 : 16;
}

export interface ReaderRowProps {
  row: Row;
  previous: Row | undefined;
  index: number;
}

/** A block inside its quotations and list items. */
export const ReaderRow = memo(function ReaderRow({ row, previous, index }: ReaderRowProps): ReactElement {
  const { rtl, images } = useReading();
  const captions = isCaption(row, previous, images);
  const gap = captions ? CAPTION_GAP : gapAbove(row, previous);
  const frames = row.frames.slice(-DEEPEST);
  return (
    <Measure style={{ flexDirection: rtl ? 'row-reverse' : 'row' }}>
      {frames.map(({ kind, opens, marker = '' }, depth) =>
        kind === 'quote' ? (
          // Within a quotation the bar runs on through the gap.
          <View key={depth} className={classes('w-4', rtl && 'items-end')} style={{ paddingTop: opens ? gap : 0 }}>
            <View className="w-[3px] flex-1 bg-border" />
          </View>
        ) : (
          <Text
            key={depth}
            aria-hidden={!opens}
            className={classes(
              textLook(row),
              'text-muted-foreground',
              marker.length > 1 ? 'min-w-9' : 'min-w-7',
              rtl ? 'pl-2' : 'pr-2 text-right',
            )}
            // A later row of an item keeps its marker unseen, so that it is indented alike at any text size.
            style={{ paddingTop: gap, opacity: opens ? 1 : 0, writingDirection: rtl ? 'rtl' : 'ltr' }}
          >
            {marker}
          </Text>
        ),
      )}
      <View style={{ flex: 1, paddingTop: gap }}>
        <ReaderBlock row={row} index={index} isCaption={captions} />
      </View>
    </Measure>
  );
});
