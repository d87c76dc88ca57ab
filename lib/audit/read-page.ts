import { unlessAborted } from '~/lib/async/unless-aborted';
import type { Device } from '~/lib/device';
import { readExtraction } from '~/lib/storage/extractions';
import type { Extraction } from '~/types/extraction';
import { readStoredMarkup } from './stored-markup';

/** A stored extraction with its markup, once any measuring of its files has ended. */
export async function readForAudit(device: Device, id: string, signal?: AbortSignal): Promise<Extraction | null> {
  const details = device.live.get(id)?.details?.done;
  if (details) await unlessAborted(details, signal);
  const page = await readExtraction(device, id);
  return !page || page.markup ? page : { ...page, ...(await readStoredMarkup(page, signal)) };
}
