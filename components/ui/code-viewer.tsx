import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { blockAt, cutIntoBlocks } from '~/lib/text/code-blocks';
import { List } from './list';
import { Text } from './text';

/** Of the monospaced font at the `code` size, with a little to spare for rounding. */
const LETTER_WIDTH = 7.9;
const PADDING = 32;

/** Read-only text of any size. Only the blocks in view are drawn, so one line of megabytes is no slower. */
export function CodeViewer({ label, code }: { label: string; code: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columns = Math.floor((width - PADDING) / (LETTER_WIDTH * fontScale));
  const blocks = useMemo(() => (columns > 0 ? cutIntoBlocks(code, columns) : []), [code, columns]);

  return (
    <View className="flex-1 bg-muted/50" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <List
        role="region"
        aria-label={label}
        data={blocks}
        renderItem={({ item }) => (
          <Text variant="code" selectable>
            {blockAt(code, item, columns)}
          </Text>
        )}
      />
    </View>
  );
}
