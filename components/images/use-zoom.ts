import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '~/lib/images/fit';

const MAX_ZOOM = 8;
const STEP_ZOOM = 2.5;
/** A drag turns the page if, with this many seconds of its speed added, it covers a third of the stage. */
const FLING_SECONDS = 0.2;
export const GLIDE = { duration: 200 };

export interface ZoomOptions {
  stage: Size;
  /** The picture's size on the stage before any zoom. */
  picture: Size;
  /** How many pictures the strip has moved along, which a drag changes while nothing is zoomed. */
  position: SharedValue<number>;
  index: number;
  count: number;
  onTurn(index: number): void;
}

export interface Zoom {
  gesture: ComposedGesture;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** Zooms in on the middle, or back out. */
  toggle(): void;
  reset(): void;
}

/** Pinch or tap twice to zoom. A drag moves a zoomed picture, and otherwise turns to its neighbour. */
export function useZoom({ stage, picture, position, index, count, onTurn }: ZoomOptions): Zoom {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Keeps the picture's edges from coming away from the stage's. */
  function place(toScale: number, toX: number, toY: number, glides = false): void {
    'worklet';
    const slackX = Math.max(0, (picture.width * toScale - stage.width) / 2);
    const slackY = Math.max(0, (picture.height * toScale - stage.height) / 2);
    const [placedX, placedY] = [clamp(toX, -slackX, slackX), clamp(toY, -slackY, slackY)];
    scale.set(glides ? withTiming(toScale, GLIDE) : toScale);
    x.set(glides ? withTiming(placedX, GLIDE) : placedX);
    y.set(glides ? withTiming(placedY, GLIDE) : placedY);
  }

  /** What is at the given point of the stage stays there. */
  function zoomAbout(toScale: number, pointX: number, pointY: number, glides = false): void {
    'worklet';
    const factor = toScale / scale.get();
    const [fromX, fromY] = [pointX - stage.width / 2, pointY - stage.height / 2];
    place(toScale, fromX - (fromX - x.get()) * factor, fromY - (fromY - y.get()) * factor, glides);
  }

  function toggleAbout(pointX: number, pointY: number): void {
    'worklet';
    zoomAbout(scale.get() > 1 ? 1 : STEP_ZOOM, pointX, pointY, true);
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange((event) => zoomAbout(clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM), event.focalX, event.focalY));
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((event, succeeded) => {
      if (succeeded) toggleAbout(event.x, event.y);
    });
  const drag = Gesture.Pan()
    .withTestId('drag')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) place(scale.get(), x.get() + changeX, y.get() + changeY);
      else if (numberOfPointers === 1) position.set(clamp(position.get() - changeX / stage.width, -0.1, count - 0.9));
    })
    .onEnd(({ velocityX }) => {
      const travel = scale.get() > 1 ? 0 : position.get() - index - (velocityX * FLING_SECONDS) / stage.width;
      const target = clamp(index + (Math.abs(travel) > 1 / 3 ? Math.sign(travel) : 0), 0, count - 1);
      position.set(withTiming(target, GLIDE));
      if (target !== index) scheduleOnRN(onTurn, target);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    scale,
    x,
    y,
    toggle: () => toggleAbout(stage.width / 2, stage.height / 2),
    reset: () => place(1, 0, 0),
  };
}
