import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '~/components/ui/button';

jest.unmock('~/components/ui/press-guard');
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const press = (nativeEvent) => fireEvent.press(screen.getByRole('button'), { nativeEvent });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

test.each([
  ['a finger', { pageX: 300, pageY: 700 }, { pageX: 308, pageY: 694 }],
  ['a screen reader', {}, {}],
])('Cancel does not take the second press that %s meant for Start', (_, first, second) => {
  const [start, cancel] = [jest.fn(), jest.fn()];
  render(<Button label="Start" onPress={start} />);
  press(first);
  screen.rerender(<Button label="Cancel" onPress={cancel} />);
  wait(350);
  press(second);
  expect(start).toHaveBeenCalledTimes(1);
  expect(cancel).not.toHaveBeenCalled();

  wait(200);
  press(second);
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('a button that repeats takes every tap', () => {
  const next = jest.fn();
  render(<Button label="Next image" repeats onPress={next} />);
  for (let tap = 0; tap < 3; tap++) press({ pageX: 300, pageY: 700 });
  expect(next).toHaveBeenCalledTimes(3);
});
