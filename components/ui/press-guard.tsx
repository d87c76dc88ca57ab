// A press often puts another control under the finger: Cancel in place of Start, or a dialog's "Delete everything".
// So for a moment an unseen shield covers the spot, and takes the second tap of a double tap.
import { useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far a finger strays between two taps. */
const SLOP = 24;

interface Press {
  control: string;
  x: number;
  y: number;
}

const useRecentPress = create<Press | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Keys get past the shield, and so does a tap that lands before a busy phone has drawn it. */
function isRepeat({ control, x, y }: Press): boolean {
  const recent = useRecentPress.getState();
  return recent?.control === control && Math.hypot(x - recent.x, y - recent.y) < SLOP;
}

/** A `Pressable` that takes a double tap as one press. */
export function GuardedPressable({ onPress, ...props }: PressableProps): ReactElement {
  const control = useId();

  function pressOnce(event: GestureResponderEvent): void {
    // A key or a screen reader gives no place, so its shield lies off the screen.
    const press = { control, x: event.nativeEvent.pageX || -SLOP, y: event.nativeEvent.pageY || -SLOP };
    if (isRepeat(press)) return;
    useRecentPress.setState(press, true);
    clearTimeout(timer);
    timer = setTimeout(() => useRecentPress.setState(null, true), DOUBLE_TAP_MS);
    onPress?.(event);
  }

  return <Pressable {...props} onPress={pressOnce} />;
}

/** The last child of each layer that fills the window. */
export function PressShield(): ReactNode {
  const press = useRecentPress();
  if (!press) return null;
  const area = { left: press.x - SLOP, top: press.y - SLOP, width: 2 * SLOP, height: 2 * SLOP };
  return (
    <View
      aria-hidden
      collapsable={false}
      className="absolute web:select-none"
      style={{ pointerEvents: 'auto', ...area }}
    />
  );
}
