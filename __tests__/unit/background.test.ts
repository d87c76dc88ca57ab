import { setInBackground } from '~/lib/async/foreground';
import { repeatIfInterrupted } from '~/lib/async/interruption';
import { within } from '~/lib/async/scope';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { readExtraction } from '~/lib/storage/extractions';
import { openDevice, storeExtraction } from '../support/device';
import { png, startSite } from '../support/site';
import { until } from '../support/until';

const stayAway = () => [true, false].forEach(setInBackground);
afterEach(() => (setInBackground(false), jest.useRealTimers()));

test('a time limit counts only the time in the foreground', async () => {
  jest.useFakeTimers();
  const onEnd = jest.fn();
  void within(1000, new Promise(() => undefined)).then(onEnd);
  await jest.advanceTimersByTimeAsync(600);
  setInBackground(true);
  await jest.advanceTimersByTimeAsync(60_000);
  setInBackground(false);
  await jest.advanceTimersByTimeAsync(399);
  expect(onEnd).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onEnd).toHaveBeenCalledWith(null);
});

test('failed work is repeated once, when the app is back, and only if it was away', async () => {
  jest.useFakeTimers();
  const work = jest.fn(() => Promise.reject(new Error('cut')));
  await expect(repeatIfInterrupted(work, undefined)).rejects.toThrow('cut');
  expect(work).toHaveBeenCalledTimes(1);

  const outcome = repeatIfInterrupted(() => (setInBackground(true), work()), undefined).catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(5000);
  expect(work).toHaveBeenCalledTimes(2);
  setInBackground(false);
  await jest.advanceTimersByTimeAsync(5000);
  expect([await outcome, work.mock.calls.length]).toEqual(['cut', 3]);
});

test('work that waits for its repeat can be cancelled', async () => {
  const controller = new AbortController();
  setInBackground(true);
  const outcome = repeatIfInterrupted(() => Promise.reject(new Error('cut')), controller.signal);
  setTimeout(() => controller.abort());
  await expect(outcome).rejects.toThrow('Cancelled.');
});

test('a download that the system cut in the background comes whole', async () => {
  const body = Buffer.concat([png(9, 9), Buffer.alloc(600_000)]);
  const device = openDevice();
  const site = await startSite({
    async '/pear.png'(_request, response) {
      if (site.requests.length > 1) return { type: 'image/png', body };
      response.writeHead(200, { 'content-length': body.length }).write(body.subarray(0, 400_000));
      await until(async () => (await device.platform.files.size('')) > 0);
      stayAway();
      response.destroy();
    },
  });
  const page = await storeExtraction(device, { finalUrl: site.at('/'), images: [{ src: site.at('/pear.png') }] });
  await downloadAssets(device, page.id, { images: [page.images[0].id] }).finally(site.close);
  const [{ localPath }] = (await readExtraction(device, page.id)).images;
  expect([site.requests.length, body.equals(await device.platform.files.read(localPath))]).toEqual([2, true]);
});
