import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useFontScale } from '~/platform/font-scale';

/** Its labels fit up to 1.3 times the usual size of text. */
const ACTIONS_WIDTH = 176;
/** Cards side by side are equally high. */
const GROW = { flexGrow: 1 };

export interface SwipeActionsProps {
  /** Changes when a list recycles the row for another item. */
  itemId: string;
  enabled: boolean;
  open: boolean;
  onOpenChange(open: boolean): void;
  /** The two buttons that a swipe to the left uncovers. */
  actions: ReactNode;
  children: ReactNode;
}

export function SwipeActions({
  itemId,
  enabled,
  open,
  onOpenChange,
  actions,
  children,
}: SwipeActionsProps): ReactElement {
  const width = ACTIONS_WIDTH * Math.max(1, useFontScale() / 1.3);
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [itemId]);
  useEffect(() => {
    if (!open) swipeable.current?.close();
  }, [open]);

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      containerStyle={GROW}
      childrenContainerStyle={GROW}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      // While they are covered, the buttons are left out, so that no keyboard or screen reader lands on them.
      renderRightActions={() => (
        <View className="flex-row gap-2 pl-2" style={{ width }}>
          {open ? actions : null}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
