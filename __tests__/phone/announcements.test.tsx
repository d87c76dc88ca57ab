import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { LockGate } from '~/components/lock/lock-gate';
import { Alert } from '~/components/ui/alert';
import { Input } from '~/components/ui/input';
import { Text } from '~/components/ui/text';
import { Toasts } from '~/components/ui/toasts';
import { useLock } from '~/stores/lock';
import { useSettings } from '~/stores/settings';
import { goToBackground, setAppState } from '../support/app-state';
import { renderOnPhone } from '../support/phone-screen';

jest.mock('~/platform/app-switcher', () => ({ hideFromAppSwitcher: async () => undefined }));
jest.useFakeTimers();

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const Count = ({ pages }) => <Text aria-live="polite">{pages} pages</Text>;

/** What is said in the next second. Android reads its live regions itself, and would say everything twice. */
async function expectSaid(...messages) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const expected = Platform.OS === 'ios' ? messages : [];
  expect(announce.mock.calls).toEqual(expected.map((message) => [message, { queue: true }]));
  announce.mockClear();
}

test('alerts and the errors of fields are said once, and other text is not', async () => {
  const form = () => (
    <>
      <Text>Address</Text>
      <Input label="Code" error="A code has 8 letters." />
      <Alert icon={CircleAlert} title="Could not pair" description="The server is down." />
    </>
  );
  const { rerender } = render(form());
  await expectSaid('A code has 8 letters.', 'Could not pair\nThe server is down.');
  rerender(form());
  await expectSaid();
});

test('a count is said only where it comes to rest', async () => {
  const { rerender } = render(<Count pages={30} />);
  for (const pages of [12, 2]) rerender(<Count pages={pages} />);
  await expectSaid('2 pages');
});

test('each toast is said once, the same words twice too', async () => {
  await renderOnPhone(<Toasts />);
  for (let time = 0; time < 2; time++) {
    act(() => void toast.warning('1 image left out', { description: 'The ZIP file says why.' }));
    await expectSaid('1 image left out\nThe ZIP file says why.');
  }
});

test('a covered screen waits until it is in front, and does not repeat itself', async () => {
  const Counted = () => <Count pages={useSettings((settings) => settings.timeoutSec)} />;
  useSettings.setState({ timeoutSec: 5 });
  const routes = getMockContext({ _layout: () => <Stack />, index: Counted, cover: () => null });
  render(<ExpoRoot context={routes} location="/" />);
  await expectSaid('5 pages');
  for (const [timeoutSec, ...said] of [[5], [6, '6 pages']]) {
    act(() => router.push('/cover'));
    act(() => useSettings.setState({ timeoutSec }));
    await expectSaid();
    act(() => router.back());
    await expectSaid(...said);
  }
});

test('nothing is said from behind the lock’s cover', async () => {
  useSettings.setState({ lockEnabled: true });
  useLock.setState({ locked: false });
  const app = (pages) => (
    <LockGate>
      <Count pages={pages} />
    </LockGate>
  );
  const { rerender } = render(app(3));
  await expectSaid('3 pages');
  await goToBackground();
  rerender(app(2));
  await expectSaid();
  await setAppState('active');
  await expectSaid('2 pages');
});
