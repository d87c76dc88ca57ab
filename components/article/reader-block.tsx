import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Row } from '~/lib/article/rows';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';
import { ReaderTable } from './reader-table';
import { CAPTION, RunningText } from './running-text';
import { Sideways } from './sideways';

/** By level, from 1. */
const HEADINGS = ['text-2xl font-bold', 'text-[22px] font-bold leading-7', 'text-[19px] font-semibold leading-7'];
const SMALLEST_HEADING = 'text-[17px] font-semibold leading-7';
/** A phone can't draw a view of any width, so a line of minified code wraps here. */
const CODE = { maxWidth: 2400, writingDirection: 'ltr' } as const;

export function textLook({ note, frames }: Row): string {
  const isQuoted = frames.some(({ kind }) => kind === 'quote');
  return classes(note ? 'text-[15px] leading-6' : 'text-[17px] leading-7', isQuoted && 'text-foreground/80');
}

export interface ReaderBlockProps {
  row: Row;
  /** Keeps a recycled row from inheriting how far another was scrolled sideways. */
  index: number;
  isCaption: boolean;
}

export function ReaderBlock({ row, index, isCaption }: ReaderBlockProps): ReactElement {
  const { block } = row;
  switch (block.type) {
    case 'paragraph':
      return <RunningText content={block.content} className={isCaption ? CAPTION : textLook(row)} />;
    case 'heading':
      return (
        <RunningText
          content={block.content}
          role="heading"
          aria-level={block.level}
          className={classes('tracking-tight', HEADINGS[block.level - 1] ?? SMALLEST_HEADING)}
        />
      );
    case 'code':
      return (
        <View className="overflow-hidden rounded-lg border border-border bg-muted/50">
          {block.language && !row.continues ? (
            <Text variant="caption" className="-mb-1 px-3 pt-2">
              {block.language}
            </Text>
          ) : null}
          <Sideways key={index} label="Code">
            <Text variant="code" selectable className="p-3" style={CODE}>
              {block.code.replaceAll('\t', '    ')}
            </Text>
          </Sideways>
        </View>
      );
    case 'formula':
      return (
        <Text selectable className="px-4 py-1 text-center text-[17px] italic leading-7">
          {block.text}
        </Text>
      );
    case 'source':
      return (
        <Text variant="code" selectable>
          {block.code}
        </Text>
      );
    case 'table':
      return <ReaderTable key={index} table={block} />;
    case 'rule':
      return <View role="separator" className="my-2 h-px bg-border" />;
  }
}
