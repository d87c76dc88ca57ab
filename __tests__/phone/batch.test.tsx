import { BatchLoop } from '~/components/batch/batch-loop';
import { batch } from '~/stores/batch';
import { goToBackground, setAppState } from '../support/app-state';
import { renderOnPhone } from '../support/phone-screen';

jest.mock('~/platform/network', () => ({ useIsOffline: () => false }));
jest.mock('~/stores/batch', () => ({
  batch: { recover: jest.fn(async () => undefined), pause: jest.fn(), resume: jest.fn(), setOnline: jest.fn() },
}));

test('a run pauses in the background but not under Face ID, and resumes on return', async () => {
  await renderOnPhone(<BatchLoop />);
  expect(batch.recover).toHaveBeenCalledTimes(1);
  expect(batch.setOnline).toHaveBeenLastCalledWith(true);
  await setAppState('inactive');
  expect(batch.pause).not.toHaveBeenCalled();

  batch.resume.mockClear();
  await goToBackground();
  expect([batch.pause.mock.calls.length, batch.resume.mock.calls.length]).toEqual([1, 0]);
  await setAppState('active');
  expect(batch.resume).toHaveBeenCalledTimes(1);
});
