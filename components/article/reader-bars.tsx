import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useCountAsBottomBar } from '../ui/bottom-bar';
import { FOLD_MS } from '../ui/header-fold';

const OVER_BOTTOM = { position: 'absolute', bottom: 0, left: 0, right: 0 } as const;

export interface ReaderBarsProps {
  folded: boolean;
  onHeight(height: number): void;
  /** The keyboard has reached a control that is out of sight. */
  onFocus(): void;
  children: ReactNode;
}

/** The bars over the foot of the reader, which slide away with the header. */
export function ReaderBars({ folded, onHeight, onFocus, children }: ReaderBarsProps): ReactElement {
  const [height, setHeight] = useState(0);
  useCountAsBottomBar(height);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(folded ? height : 0, { duration: FOLD_MS }) }],
  }));
  return (
    <Animated.View style={[OVER_BOTTOM, sliding]}>
      <View
        className="border-t border-border bg-background"
        onFocus={folded ? onFocus : undefined}
        onLayout={({ nativeEvent: { layout } }) => {
          setHeight(layout.height);
          onHeight(layout.height);
        }}
      >
        {children}
      </View>
    </Animated.View>
  );
}
