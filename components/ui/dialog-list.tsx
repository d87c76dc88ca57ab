import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ListScrollContext } from './header-fold';
import { List, type ListProps } from './list';

/** A `List` in a dialog that doesn't scroll itself. It is as high as its rows, up to most of the screen. */
export function DialogList<Item>(props: ListProps<Item>): ReactElement {
  const most = useWindowDimensions().height * 0.6;
  const [content, setContent] = useState(0);
  return (
    <View className="-mx-2" style={{ height: Math.min(content || most, most) }}>
      <ListScrollContext value={null}>
        <List
          contentContainerStyle={{ padding: 0 }}
          onContentSizeChange={(_width, height) => setContent(height)}
          {...props}
        />
      </ListScrollContext>
    </View>
  );
}
