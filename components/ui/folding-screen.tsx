import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { FOLD_MS, HeaderFoldContext, ListScrollContext, useHeaderFold, type ScrollListener } from './header-fold';
import { ScreenFrame, TopBar, type ScreenProps } from './screen';

const OVER_TOP = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } as const;

export interface FoldingScreenProps extends ScreenProps<string | ReactElement> {
  /** Stands under the top bar, and folds away with it. */
  header: ReactNode;
  /** The content runs under the header and keeps its own room for it, so that a fold doesn't move it. */
  underHeader?: boolean;
}

/** A `StackScreen` whose top folds away as a `List` in it scrolls. Other content tells `HeaderFoldContext` itself. */
export function FoldingScreen({ title, actions, header, underHeader, children }: FoldingScreenProps): ReactElement {
  const [height, setHeight] = useState(0);
  const fold = useHeaderFold(height);
  const { folded, onScroll } = fold;
  const shift = useDerivedValue(() => withTiming(folded ? -height : 0, { duration: FOLD_MS }));
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: shift.value }] }));
  // The content is laid out once for each fold, and slides in between.
  const contentStyle = useAnimatedStyle(() => {
    const translateY = underHeader ? 0 : shift.value;
    return { marginBottom: translateY < 0 ? -height : 0, transform: [{ translateY }] };
  });

  // A list that the keyboard or a screen reader scrolls leaves the header where it is.
  const isByHand = useRef(false);
  const noteHand = (): void => void (isByHand.current = true);
  const onListScroll = useCallback<ScrollListener>((...scroll) => isByHand.current && onScroll(...scroll), [onScroll]);

  return (
    <ScreenFrame clearsHomeBar>
      <View className="flex-1 overflow-hidden web:overflow-clip" {...{ onTouchStart: noteHand, onWheel: noteHand }}>
        <Animated.View style={[OVER_TOP, headerStyle]}>
          <View
            className="border-b border-border bg-background"
            onLayout={({ nativeEvent }) => nativeEvent.layout.height && setHeight(nativeEvent.layout.height)}
            onFocus={() => fold.setFolded(false)}
          >
            <TopBar title={title} actions={actions} />
            {header}
          </View>
        </Animated.View>
        <Animated.View style={[{ flex: 1, marginTop: underHeader ? 0 : height }, contentStyle]}>
          <HeaderFoldContext value={fold}>
            <ListScrollContext value={underHeader ? null : onListScroll}>{children}</ListScrollContext>
          </HeaderFoldContext>
        </Animated.View>
      </View>
    </ScreenFrame>
  );
}
