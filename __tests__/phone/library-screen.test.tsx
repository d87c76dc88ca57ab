import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast } from 'sonner-native';
import { LibraryScreen } from '~/components/library/library-screen';
import { deleteAllData } from '~/lib/library/space';
import { insertExtraction } from '~/lib/storage/extraction-rows';
import { device } from '~/platform/device';
import { clearPictureCaches } from '~/platform/picture-cache';
import { queryClient } from '~/stores/query-client';
import { makeExtraction } from '../factories/extraction';

jest.mock('~/platform/services', () => ({
  platform: { ...jest.requireActual('~/platform/sql'), ...jest.requireActual('~/platform/files') },
}));
jest.mock('~/platform/network');
jest.mock('~/platform/picture-cache', () => ({ clearPictureCaches: jest.fn() }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: () => true }));
jest.mock('sonner-native', () => ({ toast: { custom: jest.fn(), dismiss: jest.fn(), error: jest.fn() } }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The list and the queries also update from timers of their own, outside `act`.
const { error } = console;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || error(message, ...rest);

// The time for Undo must not run out on a slow machine.
const { setTimeout } = globalThis;
globalThis.setTimeout = (work, ms, ...rest) => (ms === 5000 ? 0 : setTimeout(work, ms, ...rest));

/** Also what an open dialog hides from screen readers. */
const BEHIND = { includeHiddenElements: true };
const pears = makeExtraction({ title: 'Pears', saved: true, images: [{ localPath: 'a.png' }] });
const tides = makeExtraction({
  title: 'Tides',
  finalUrl: 'https://sea.example/',
  saved: true,
  articleText: 'Barnacles close.',
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

beforeEach(async () => {
  await deleteAllData(device);
  for (const item of [pears, tides]) await device.db.transaction((sql) => insertExtraction(sql, item));
  render(
    <QueryClientProvider client={queryClient}>
      <LibraryScreen />
      <PortalHost />
    </QueryClientProvider>,
  );
  await screen.findByText(/1 asset/);
});

afterEach(() => queryClient.clear());

test('a search narrows the list, and a row opens its result', async () => {
  fireEvent.changeText(screen.getByLabelText('Search the library'), 'barnacle');
  await gone('Pears');
  fireEvent.press(await screen.findByText('Tides'));
  expect(router.push).toHaveBeenCalledWith({ pathname: '/result/[id]', params: { id: tides.id, find: 'Barnacles' } });
});

test('tags that are refused stay in the field, and good ones show in the row', async () => {
  await press('Actions for Pears');
  await press('Tag');
  fireEvent.changeText(await screen.findByLabelText(/^Tags, with/), 'x'.repeat(41));
  await press('Save tags');
  await screen.findByText(/up to 40 characters/);
  fireEvent.changeText(screen.getByDisplayValue('x'.repeat(41)), 'fruit ,autumn');
  await press('Close');
  await screen.findByText('These tags are not saved yet.');
  await press('Save tags');
  expect(await screen.findByText('fruit, autumn')).toBeOnTheScreen();
});

test.each([
  ['still lists the item', 'pears', '1 page'],
  ['lists nothing', 'zzz', 'No pages match'],
])('the menu and typed tags outlast a search that ends late and %s', async (_name, search, outcome) => {
  const searchFor = (text) => fireEvent.changeText(screen.getByLabelText('Search the library', BEHIND), text);
  searchFor(search);
  fireEvent.press(screen.getByRole('button', { name: 'Actions for Pears' }));
  await screen.findByText(outcome, BEHIND);
  fireEvent.press(screen.getByRole('button', { name: 'Tag' }));
  fireEvent.changeText(await screen.findByLabelText(/^Tags, with/), 'fruit');
  searchFor('');
  await screen.findByText('2 pages', BEHIND);
  await press('Save tags');
  expect(await screen.findByText('fruit')).toBeOnTheScreen();
});

test('a delete drops the cached pictures, and Undo brings the row back', async () => {
  await press('Actions for Pears');
  await press('Delete');
  await gone('Pears');
  expect(clearPictureCaches).toHaveBeenCalled();
  await act(async () => toast.custom.mock.lastCall[0].props.onUndo());
  expect(await screen.findByText('Pears')).toBeOnTheScreen();
  expect(toast.error).not.toHaveBeenCalled();
});
