import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

export interface SwipeActionsProps {
  /** Changes when a list recycles the row for another item. */
  itemId: string;
  open: boolean;
  onOpenChange(open: boolean): void;
  /** The two buttons that a swipe to the left uncovers. */
  actions: ReactNode;
  children: ReactNode;
}

export function SwipeActions({ itemId, open, onOpenChange, actions, children }: SwipeActionsProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [itemId]);
  useEffect(() => {
    if (!open) swipeable.current?.close();
  }, [open]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      // While they are covered, the buttons are left out, so that no keyboard or screen reader lands on them.
      renderRightActions={() => <View className="w-44 flex-row gap-2 pl-2">{open ? actions : null}</View>}
    >
      {children}
    </Swipeable>
  );
}
