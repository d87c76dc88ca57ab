import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { toast } from 'sonner-native';
import { ArticleSection } from '~/components/article/article-section';
import { shareFile } from '~/platform/share-file';
import { changeSettings } from '~/stores/settings';
import { makeExtraction } from '../factories/extraction';

const mockWritten = [];

jest.useFakeTimers();
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('~/platform/network', () => ({ useIsOffline: () => false }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('sonner-native', () => ({ toast: { success: jest.fn(), warning: jest.fn(), error: jest.fn() } }));
jest.mock('~/components/images/picture', () => ({ Picture: () => null }));
jest.mock('~/platform/share-file', () => ({ shareFile: jest.fn() }));
jest.mock('~/platform/device', () => ({
  device: {
    onChange() {},
    platform: { randomId: () => 'id', files: { append: async (_path, bytes) => void mockWritten.push(bytes) } },
  },
}));

const MARKDOWN = [
  '# Notes from the orchard',
  '[Ledger](https://journal.example/ledger) [Ring](tel:+441234) [Run](javascript:a()) [App](intent://a) 10<sup>6</sup>[^1]',
  '## Frost',
  '1. ![Star](https://journal.example/star.png) Inline ![Wall](https://journal.example/wall.png "In May. © Agency") after',
  '> | a |\n> | --- |\n> | ![😀](https://journal.example/smile.png) |',
  '```js\ncode\n```',
  '$$\nx^2\n$$',
  '[^1]: Note',
].join('\n\n');

async function show(overrides = {}) {
  const images = [{ src: 'https://journal.example/star.png', width: 16, height: 16 }];
  render(
    <ArticleSection
      extraction={makeExtraction({ articleMarkdown: MARKDOWN, images, ...overrides })}
      provisional={false}
    />,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeAll(() => changeSettings({ defaultFormat: 'markdown' }));
beforeEach(() => jest.clearAllMocks());

test('it starts in the format of the setting, and draws every kind of block as text that can be selected', async () => {
  await show();
  for (const text of [/10⁶/, 'Frost', /Inline/, 'In May. © Agency', 'after', '😀', 'code', 'x²', 'Note']) {
    expect(screen.getByText(text).props.selectable).toBe(true);
  }
  expect(screen.getByRole('button', { name: 'Wall' })).toBeTruthy();
});

test('only web, mail and telephone links open', async () => {
  await show();
  expect(screen.getAllByRole('link').map(({ children }) => children.join(''))).toEqual(['Ledger', 'Ring', '[1]']);
  for (const name of ['Ledger', 'Ring']) fireEvent.press(screen.getByText(name));
  expect(openURL.mock.calls).toEqual([['https://journal.example/ledger'], ['tel:+441234']]);
});

test('right-to-left text starts at the right, and code at the left', async () => {
  await show({ direction: 'rtl' });
  expect(screen.getByText('Frost')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  expect(screen.getByText('code')).toHaveStyle({ writingDirection: 'ltr' });
});

test('text that the clipboard refuses is offered as a file', async () => {
  setStringAsync.mockRejectedValue(new Error('TransactionTooLargeException'));
  await show();
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  await waitFor(() => expect(toast.warning).toHaveBeenCalled());
  toast.warning.mock.calls[0][1].action.onClick();
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith('temp/id/Markdown.md', 'text/markdown'));
  expect(Buffer.concat(mockWritten).toString()).toBe(MARKDOWN);
});
