import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, type ReactElement, type Ref } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { ListScrollContext } from './header-fold';

const EDGE = 16;

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** Every long list is one of these, so that its rows are recycled. */
export function List<Item>({ contentContainerStyle, ...props }: ListProps<Item>): ReactElement {
  const reportScroll = useContext(ListScrollContext);
  // With nothing left to scroll, a folded header could not be brought back.
  const isEmpty = !props.data?.length;
  useEffect(() => () => reportScroll?.(0, 0), [reportScroll, isEmpty]);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // It is meant for chats, and would hold the old first row in place after a sort or a filter.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[{ padding: EDGE }, contentContainerStyle]}
      tabIndex={0}
      {...props}
      onScroll={(event) => {
        const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
        reportScroll?.(contentOffset.y, contentSize.height - layoutMeasurement.height);
        props.onScroll?.(event);
      }}
    />
  );
}

/** Lists of cards have two columns in landscape. */
export function useCardColumns(): number {
  const { width, height } = useWindowDimensions();
  return width > height && width >= 700 ? 2 : 1;
}

/** The list's own view around a row, with the space between cards. */
function Cell({ style, ...props }: ViewProps): ReactElement {
  return <View style={[style, { padding: 4 }]} {...props} />;
}

/** A `List` whose rows are cards, evenly spaced in `numColumns` or else in `useCardColumns` columns. */
export function CardList<Item>({ numColumns, ...props }: ListProps<Item>): ReactElement {
  const usualColumns = useCardColumns();
  return (
    <List
      numColumns={numColumns ?? usualColumns}
      contentContainerStyle={{ padding: EDGE - 4 }}
      ListHeaderComponentStyle={{ padding: 4 }}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}
