import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Table } from '~/lib/article/rows';
import { textOf, type Inline } from '~/lib/article/spans';
import { classes } from '../ui/classes';
import { useReading } from './reading-context';
import { RunningText } from './running-text';
import { Sideways } from './sideways';

const LETTER_WIDTH = 8;
const CELL_PADDING = 24;
/** In letters. A longer line wraps, and a longer word breaks. */
const [SHORT_LINE, LONGEST_LINE, PICTURE_LETTERS] = [12, 30, 14];
const WIDE_LETTER = /[\u2e80-\ud7ff\uff00-\uff60]/g;

/** How many letters wide a cell should be: its longest word at least, and more for more text. */
function lettersFor(cell: Inline | undefined): number {
  const spans = cell?.spans() ?? [];
  const text = textOf(spans.filter(({ picture }) => !picture)).replace(WIDE_LETTER, 'm ');
  const longest = (pieces: string[]): number => pieces.reduce((most, { length }) => Math.max(most, length), 0);
  const line = longest(text.split('\n'));
  const wrapped = Math.min(line, Math.max(SHORT_LINE, 3 * Math.sqrt(line)));
  const least = spans.some(({ picture }) => picture) ? PICTURE_LETTERS : 2;
  return Math.min(LONGEST_LINE, Math.max(least, wrapped, longest(text.split(/\s/)) + 1));
}

/** Native views have no table layout, so the columns' widths are worked out from their text. */
export function ReaderTable({ table }: { table: Table }): ReactElement {
  const { rtl } = useReading();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => (table.header ? [table.header, ...table.rows] : table.rows), [table]);
  const letters = useMemo(
    () => (rows[0] ?? []).map((_cell, column) => Math.max(...rows.map((cells) => lettersFor(cells[column])))),
    [rows],
  );
  const widths = letters.map((count) => count * LETTER_WIDTH * fontScale + CELL_PADDING);

  return (
    <View className="overflow-hidden rounded-lg border border-border">
      <Sideways label="Table" rtl={rtl}>
        <View role="table" className="grow" style={{ width: widths.reduce((sum, width) => sum + width, 0) }}>
          {rows.map((cells, index) => {
            const isHeader = cells === table.header;
            const look = [rtl ? 'flex-row-reverse' : 'flex-row', index > 0 && 'border-t', isHeader && 'bg-muted'];
            return (
              <View key={index} role="row" className={classes('border-border', look)}>
                {cells.map((cell, column) => (
                  <View
                    key={column}
                    role={isHeader ? 'columnheader' : 'cell'}
                    className="px-3 py-2"
                    style={{ flexBasis: widths[column], flexGrow: widths[column] }}
                  >
                    <RunningText content={cell} className={isHeader ? 'text-sm font-semibold' : 'text-sm'} />
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </Sideways>
    </View>
  );
}
