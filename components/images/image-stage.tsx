import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { shownSize, type Size } from '~/lib/images/fit';
import { altLabel } from '~/lib/images/traits';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { Button } from '../ui/button';
import { FramedPicture } from './framed-picture';
import { GLIDE, useZoom, type Zoom } from './use-zoom';

/** A neighbour may never be looked at, so it comes only at about a thumbnail's size. */
const NEIGHBOUR_WIDTH = 170;
/** The height of the row of buttons under the picture. */
const CONTROLS_HEIGHT = 45;

export interface ImageStageProps {
  page: ExtractionSummary;
  images: ImageItem[];
  index: number;
  onTurn(index: number): void;
  isExpanded: boolean;
  onExpand(isExpanded: boolean): void;
}

interface SlideProps {
  page: ExtractionSummary;
  image: ImageItem;
  place: number;
  position: SharedValue<number>;
  stage: Size;
  zoom: Zoom;
  isCurrent: boolean;
}

function Slide({ page, image, place, position, stage, zoom: { scale, x, y }, isCurrent }: SlideProps): ReactElement {
  const along = useAnimatedStyle(() => ({ transform: [{ translateX: (place - position.get()) * stage.width }] }));
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? x.get() : 0 },
      { translateY: isCurrent ? y.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));
  const shownWidth = isCurrent ? undefined : NEIGHBOUR_WIDTH;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, along]}>
      <Animated.View style={zoomed}>
        <FramedPicture page={page} image={image} frame={stage} shownWidth={shownWidth} explains />
      </Animated.View>
    </Animated.View>
  );
}

function Pager({ stage, ...props }: ImageStageProps & { stage: Size }): ReactElement {
  const { page, images, index, onTurn, isExpanded, onExpand } = props;
  const current = images[index] as ImageItem;
  const position = useSharedValue(index);
  const zoom = useZoom({ stage, picture: shownSize(current, stage), position, index, count: images.length, onTurn });
  const resetZoom = useEffectEvent(zoom.reset);
  useEffect(() => position.set(withTiming(index, GLIDE)), [index, position]);
  useEffect(() => resetZoom(), [current.id, stage.width, stage.height]);
  const first = Math.max(0, index - 1);
  const control = { repeats: true, variant: 'ghost', size: 'icon' } as const;

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View
          role="img"
          accessible
          aria-label={altLabel(current)}
          collapsable={false}
          style={[stage, { overflow: 'hidden' }]}
        >
          {images.slice(first, index + 2).map((image, offset) => (
            <Slide
              key={image.id}
              {...{ page, image, position, stage, zoom }}
              place={first + offset}
              isCurrent={image === current}
            />
          ))}
        </View>
      </GestureDetector>
      <View className="flex-row border-b border-border bg-background px-1.5">
        <Button
          label="Previous image"
          icon={ChevronLeft}
          {...control}
          disabled={index === 0}
          onPress={() => onTurn(index - 1)}
        />
        <View className="flex-1 flex-row justify-center gap-2">
          <Button label="Zoom in or out" icon={ZoomIn} {...control} onPress={zoom.toggle} />
          <Button
            label={isExpanded ? 'Show details' : 'Hide details'}
            icon={isExpanded ? Minimize2 : Maximize2}
            {...control}
            onPress={() => onExpand(!isExpanded)}
          />
        </View>
        <Button
          label="Next image"
          icon={ChevronRight}
          {...control}
          disabled={index === images.length - 1}
          onPress={() => onTurn(index + 1)}
        />
      </View>
    </>
  );
}

/** The picture itself, to zoom into and swipe past, with buttons that do the same. */
export function ImageStage(props: ImageStageProps): ReactElement {
  const [room, setRoom] = useState<Size | null>(null);
  return (
    <View className="flex-1 bg-muted" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room?.width ? (
        <View className="absolute">
          <Pager {...props} stage={{ width: room.width, height: Math.max(1, room.height - CONTROLS_HEIGHT) }} />
        </View>
      ) : null}
    </View>
  );
}
