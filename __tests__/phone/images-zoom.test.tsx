import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSharedValue } from 'react-native-reanimated';
import { useZoom } from '~/components/images/use-zoom';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  clamp: (value, least, most) => Math.min(most, Math.max(least, value)),
}));

const onTurn = jest.fn();
const onZoom = jest.fn();

function Stage() {
  const sizes = { stage: { width: 400, height: 400 }, picture: { width: 400, height: 200 } };
  const zoom = useZoom({ ...sizes, position: useSharedValue(1), index: 1, count: 3, onTurn });
  onZoom(zoom);
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View />
    </GestureDetector>
  );
}

beforeEach(() => {
  onTurn.mockClear();
  render(<Stage />);
});

const placed = () => ['scale', 'x', 'y'].map((name) => onZoom.mock.lastCall[0][name].get() + 0);
const perform = (gesture, events) => act(async () => fireGestureHandler(getByGestureTestId(gesture), events));
const pinch = (scale, focalX, focalY) =>
  perform(
    'pinch',
    [1, 1, 1, scale, scale].map((step) => ({ scale: step, focalX, focalY })),
  );
const drag = (by) =>
  perform(
    'drag',
    [0, 0, 0, by, by].map((translationX) => ({ translationX })),
  );

test('a pinch keeps the point between the fingers in place, and the picture over the stage', async () => {
  await pinch(2, 300, 250);
  // At twice its size the picture is just as high as the stage, so it can't move up.
  expect(placed()).toEqual([2, -100, 0]);
  await pinch(2, 300, 250);
  expect(placed()).toEqual([4, -300, -50]);
});

test('a pinch stops at eight times the size, and at the whole picture', async () => {
  await pinch(50, 200, 200);
  expect(placed()).toEqual([8, 0, 0]);
  await pinch(0.01, 0, 0);
  expect(placed()).toEqual([1, 0, 0]);
});

test('a double tap zooms in on its point, and another zooms out', async () => {
  await perform('double-tap', [
    { x: 100, y: 200 },
    { x: 100, y: 200 },
    { x: 100, y: 200 },
  ]);
  expect(placed()).toEqual([2.5, 150, 0]);
  await perform('double-tap', [{ x: 0, y: 0 }]);
  expect(placed()).toEqual([1, 0, 0]);
});

test('a single tap does nothing', async () => {
  await perform('double-tap', [{ state: State.BEGAN }, { state: State.FAILED }]);
  expect(placed()).toEqual([1, 0, 0]);
});

test('a zoomed picture is dragged to its edge, and never turned', async () => {
  await pinch(2, 200, 200);
  await drag(-900);
  expect(placed()).toEqual([2, -200, 0]);
  expect(onTurn).not.toHaveBeenCalled();
});
