// What a screen has open must not reach into the screen that covers it.
import { PortalHost } from '@rn-primitives/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler, Text } from 'react-native';
import { useSelection } from '~/components/images/use-selection';
import { TagsDialog } from '~/components/library/tags-dialog';
import { SharedAddressSheet } from '~/components/shared-address/shared-address-sheet';
import { BehindDialogs } from '~/components/ui/behind-dialogs';
import { Button } from '~/components/ui/button';
import { setSharedText } from '~/stores/shared-text';

jest.mock('~/platform/network', () => ({ useIsOffline: () => false }));
jest.mock('~/stores/runs', () => ({ startRun: () => 'new' }));
jest.mock('~/lib/batch/queue', () => ({ enqueue: async () => ({ added: 1, merged: 0 }) }));

const client = new QueryClient();
const backHandlers = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

const pressBack = () => act(() => void [...backHandlers].reverse().some((handler) => handler()));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const tagsField = () => screen.queryByLabelText(/^Tags, with/, { includeHiddenElements: true });

function Root() {
  return (
    <QueryClientProvider client={client}>
      <BehindDialogs>
        <Stack />
      </BehindDialogs>
      <PortalHost />
      <SharedAddressSheet />
    </QueryClientProvider>
  );
}

function Home() {
  const [isTagging, setTagging] = useState(false);
  const selection = useSelection([]);
  return (
    <>
      <Button label="Tag" onPress={() => setTagging(true)} />
      <Button label={selection.isActive ? 'Selecting' : 'Select'} onPress={() => selection.set([])} />
      {isTagging ? <TagsDialog ids={['pears']} title="Pears" onClose={() => setTagging(false)} /> : null}
    </>
  );
}

function share(choice) {
  act(() => setSharedText('https://a.org/1'));
  press(choice);
}

beforeEach(() => {
  const Other = () => <Text>In front</Text>;
  const tabs = { '(tabs)/_layout': () => <Tabs />, '(tabs)/index': Home, '(tabs)/batch': Other };
  renderRouter({ _layout: Root, ...tabs, 'result/[id]': Other });
});

test.each(['Extract now', 'Add to Batch queue'])(
  'after "%s", a dialog waits with its screen, and comes back with what was typed',
  async (choice) => {
    press('Tag');
    fireEvent.changeText(await screen.findByLabelText(/^Tags, with/), 'fruit, to re');
    share(choice);
    await screen.findByText('In front');
    await waitFor(() => expect(tagsField()).toBeNull());

    act(() => router.back());
    expect(tagsField()).toHaveDisplayValue('fruit, to re');
  },
);

test('Android’s Back ends a selection only while its screen is in front', () => {
  press('Select');
  share('Extract now');
  pressBack();
  // The router listens for Back on Android only.
  if (router.canGoBack()) act(() => router.back());
  expect(screen.getByRole('button', { name: 'Selecting' })).toBeOnTheScreen();
  pressBack();
  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});
