import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const LINE_WIDTHS = ['70%', '100%', '94%', '100%', '58%', '100%', '88%', '42%'] as const;

/** Pulsing lines, where content is on its way. */
export function Skeleton({ lines = LINE_WIDTHS.length }: { lines?: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={pulse}>
      <View className="gap-3">
        {LINE_WIDTHS.slice(0, lines).map((width, index) => (
          <View key={index} className="h-4 rounded bg-muted" style={{ width }} />
        ))}
      </View>
    </Animated.View>
  );
}
