import type { Device } from '~/lib/device';
import { cachingFetch } from '~/lib/http/caching-fetch';
import { patientFetch } from '~/lib/http/patient-fetch';
import { selectList } from '~/lib/storage/rows';
import type { Fetch } from '~/types/platform';

/** One for the device, so that its memory stays bounded. */
const latest = new WeakMap<Device, { crawlId: string; fetch: Fetch }>();

async function chooseFetch(device: Device, extractionId: string): Promise<Fetch> {
  const [crawlId] = await device.db.read((sql) =>
    selectList<string | null>(
      sql,
      'SELECT crawl_id AS value FROM extractions JOIN crawls ON crawls.id = crawl_id WHERE extractions.id = ?',
      [extractionId],
    ),
  );
  if (!crawlId) return device.platform.fetch;
  if (latest.get(device)?.crawlId !== crawlId) {
    latest.set(device, { crawlId, fetch: cachingFetch(patientFetch(device.platform.fetch)) });
  }
  return latest.get(device)!.fetch;
}

/** For the files of a stored page. The pages of a crawl share their answers. */
export function fetchForFilesOf(device: Device, extractionId: string): Fetch {
  let chosen: Promise<Fetch> | undefined;
  return async (request, signal) => (await (chosen ??= chooseFetch(device, extractionId)))(request, signal);
}
