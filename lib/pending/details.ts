// The slow details of a stored extraction, which arrive as edits.
import { Cancelled } from '~/lib/async/scope';
import type { Device } from '~/lib/device';
import { fetchForFilesOf } from '~/lib/downloads/crawl-fetch';
import { downloadAssets } from '~/lib/downloads/download-assets';
import { accessFor } from '~/lib/extraction/access';
import { bufferEdits } from '~/lib/extraction/edit';
import type { PageResult } from '~/lib/extraction/extract-page';
import { fillDetails } from '~/lib/extraction/fill-details';
import { imageMeasurer } from '~/lib/images/measure';
import { editExtraction } from '~/lib/storage/extractions';
import type { Extraction } from '~/types/extraction';
import type { Fetch } from '~/types/platform';

/** Fetches and stores the details that the extraction lacks. Resolves to whether every server answered. */
export async function storeDetails(
  device: Device,
  extraction: Extraction,
  unreadFonts: PageResult['unreadFonts'],
): Promise<boolean> {
  const { id } = extraction;
  const controller = new AbortController();
  const { signal } = controller;
  const fetchFile = fetchForFilesOf(device, id);
  let unanswered = 0;
  const fetch: Fetch = async (request, requestSignal) => {
    unanswered++;
    const response = await fetchFile(request, requestSignal);
    unanswered--;
    return response;
  };

  const access = accessFor(device, extraction);
  const edits = bufferEdits(async (edit) => void (await editExtraction(device, id, edit)));
  const options = { signal, onEdit: edits.add };
  const measure = imageMeasurer(fetch, extraction.images, access, options);
  const filled = fillDetails(fetch, { extraction, access, unreadFonts }, options, measure).then(edits.flush);
  const { headers, cookies } = device.live.get(id) ?? { headers: extraction.headers, cookies: [] };
  const details = { done: filled.catch(() => undefined), measure };
  device.live.set(id, { headers, cookies, details, stopDetails: () => controller.abort() });
  device.announce({ type: 'work', id });
  // Once, now, so that no list ever has to ask the site for it.
  downloadAssets(device, id, { favicon: true }, { signal }).catch(() => undefined);

  await filled.finally(() => delete device.live.get(id)?.details);
  if (signal.aborted) throw new Cancelled();
  return unanswered === 0;
}
