import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { columnWidths } from '~/lib/article/columns';
import type { Table } from '~/lib/article/rows';
import { classes } from '../ui/classes';
import { MEASURE } from './measure';
import { useReading } from './reading-context';
import { RunningText } from './running-text';
import { Sideways } from './sideways';

const LETTER_WIDTH = 7.8;
const CELL_PADDING = 24;
/** The screen's margins and the table's border. */
const MARGINS = 34;

export function ReaderTable({ table }: { table: Table }): ReactElement {
  const { rtl } = useReading();
  const { width, fontScale } = useWindowDimensions();
  const rows = useMemo(() => (table.header ? [table.header, ...table.rows] : table.rows), [table]);
  const widths = useMemo(() => {
    const room = Math.min(width, MEASURE) - MARGINS;
    return columnWidths(rows, { room, letter: LETTER_WIDTH * fontScale, padding: CELL_PADDING });
  }, [rows, width, fontScale]);

  return (
    <View className="overflow-hidden rounded-lg border border-border">
      <Sideways label="Table" rtl={rtl}>
        <View role="table" className="grow" style={{ width: widths.reduce((sum, one) => sum + one, 0) }}>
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
