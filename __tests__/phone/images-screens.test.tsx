import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Favicon } from '~/components/images/favicon';
import { ImageStage } from '~/components/images/image-stage';
import { Picture } from '~/components/images/picture';
import { useSelection } from '~/components/images/use-selection';
import { fetchPreview } from '~/lib/downloads/previews';
import { useRuns } from '~/stores/runs';
import { makeExtraction } from '../factories/extraction';

jest.mock('~/platform/device', () => ({ device: { platform: { files: { uri: (path) => `file:///app/${path}` } } } }));
jest.mock('~/lib/downloads/previews', () => ({ fetchPreview: jest.fn(), findPreview: () => undefined }));

const variants = [{ src: 'https://journal.example/small.png', width: 320, density: null }];
const page = makeExtraction({ faviconUrl: 'https://journal.example/icon.png', images: [{ variants }, {}, {}] });
const [image] = page.images;

const show = (element) =>
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { retry: false } } })}>
      {element}
    </QueryClientProvider>,
  );
const drawn = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const asked = () => fetchPreview.mock.calls.map(([, , { src }]) => src);

beforeEach(() => {
  fetchPreview.mockReset().mockImplementation(async (_device, _page, { src }) => ({ localPath: src.split('/').pop() }));
});

test('expo-image gets only files: of the smallest adequate variant, or of the original if that fails', async () => {
  show(<Picture page={page} image={image} shownWidth={150} />);
  await waitFor(() => expect(drawn()).toEqual(['file:///app/small.png']));
  fetchPreview.mockRejectedValueOnce(new Error('404'));
  show(<Picture page={page} image={image} shownWidth={150} />);
  await waitFor(() => expect(drawn()).toEqual(['file:///app/pear.png']));
});

test('a picture that is refused while the result is provisional is asked for again once it is final', async () => {
  useRuns.setState({ [page.id]: { stage: 'rendering', error: null } });
  fetchPreview.mockRejectedValueOnce(new Error('403'));
  const onError = jest.fn();
  show(<Picture page={page} image={image} onError={onError} />);
  await act(async () => undefined);
  expect(asked()).toHaveLength(1);
  useRuns.setState({ [page.id]: { stage: 'done', error: null } });
  await waitFor(() => expect(drawn()).toEqual(['file:///app/pear.png']));
  expect(onError).not.toHaveBeenCalled();
});

test('a transfer stops when its picture leaves the screen', () => {
  fetchPreview.mockReturnValue(new Promise(() => undefined));
  show(<Picture page={page} image={image} />).unmount();
  expect(fetchPreview.mock.calls[0][3].aborted).toBe(true);
});

test('nothing is asked for a download, a failed download, a tracking pixel or a favicon', () => {
  const onError = jest.fn();
  show(
    <>
      <Picture page={page} image={{ ...image, localPath: 'items/pear.png' }} />
      <Picture page={page} image={{ ...image, downloadError: 'Gone.' }} onError={onError} />
      <Picture page={page} image={{ ...image, width: 1, height: 1 }} />
      <Favicon page={page} />
    </>,
  );
  expect([asked(), drawn()]).toEqual([[], ['file:///app/items/pear.png']]);
  expect(onError.mock.calls).toEqual([[{ error: 'Gone.' }]]);
});

test('Android’s Back ends a selection, and is then given back', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const { result } = renderHook(() => useSelection(page.images));
  expect(listen).not.toHaveBeenCalled();
  act(() => result.current.toggle(image.id));
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect([result.current.isActive, remove.mock.calls.length]).toEqual([false, 1]);
  listen.mockRestore();
});

test.each([
  ['a long drag turns forward', 1, { translationX: -200 }, [[2]]],
  ['a short fling turns back', 1, { translationX: 30, velocityX: 900 }, [[0]]],
  ['a short drag stays', 1, { translationX: -60 }, []],
  ['the last picture stays', 2, { translationX: -300, velocityX: -900 }, []],
])('on the stage, %s', async (_name, index, drag, turns) => {
  const onTurn = jest.fn();
  const images = page.images.map((item) => ({ ...item, localPath: 'pear.png' }));
  show(
    <ImageStage page={page} images={images} index={index} onTurn={onTurn} isExpanded={false} onExpand={jest.fn()} />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag'), [{ translationX: 0 }, { translationX: 0 }, drag, drag]),
  );
  expect(onTurn.mock.calls).toEqual(turns);
});
