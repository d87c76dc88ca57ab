import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Text } from 'react-native';
import { BehindDialogs } from '~/components/ui/behind-dialogs';
import { Button } from '~/components/ui/button';
import { Dialog } from '~/components/ui/dialog';
import { renderOnPhone } from '../support/phone-screen';

function Screen() {
  const [isOpen, setOpen] = useState(false);
  return (
    <BehindDialogs>
      <Button label="Sort" onPress={() => setOpen(true)} />
      {isOpen ? (
        <Dialog title="Order" onClose={() => setOpen(false)}>
          <Text>Newest first</Text>
        </Dialog>
      ) : null}
    </BehindDialogs>
  );
}

const viewsAround = ({ parent }) =>
  parent ? [...(typeof parent.type === 'string' ? [parent] : []), ...viewsAround(parent)] : [];
const dismiss = jest.spyOn(Keyboard, 'dismiss');
const onBack = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(async () => {
  await renderOnPhone(<Screen />);
  dismiss.mockClear();
  fireEvent.press(screen.getByRole('button', { name: 'Sort' }));
});

test('it sends away a keyboard that would cover it', () => {
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('no view around its content claims a touch, which would keep it from scrolling', () => {
  const views = viewsAround(screen.getByText('Newest first'));
  expect(views.map(({ type }) => type)).toContain('RCTScrollView');
  expect(views.filter(({ type, props }) => type === 'View' && props.onStartShouldSetResponder)).toEqual([]);
});

test('the outermost text of its title limits the lines', () => {
  expect(screen.getAllByRole('heading')[0].props.numberOfLines).toBe(3);
});

test('a screen reader can’t reach the screen behind it, until Back closes it', async () => {
  expect(screen.queryByRole('button', { name: 'Sort' })).toBeNull();
  await act(async () => expect(onBack.mock.lastCall[1]()).toBe(true));
  expect(screen.getByRole('button', { name: 'Sort' })).toBeOnTheScreen();
  expect(screen.queryByText('Newest first')).toBeNull();
});
