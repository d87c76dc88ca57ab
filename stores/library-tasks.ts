// The tasks that the Library, the Batch tab and the shared-address sheet start.
import { Cancelled } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { isErrorPage, warningsOf } from '~/lib/extraction/condition';
import { extractAndStore } from '~/lib/extraction/extract-and-store';
import type { Stage } from '~/lib/extraction/extract-page';
import type { BulkOptions } from '~/lib/library/change-items';
import { listVersions } from '~/lib/library/versions';
import { device } from '~/platform/device';
import type { Extraction } from '~/types/extraction';
import { saveResult } from './library-actions';
import { useSettings } from './settings';
import { defineTask } from './tasks';

/** Where a task on many pages shows its progress. */
export type BulkPlace = 'library' | 'batch' | 'dialog';

export const bulkTask = defineTask<{ label: string; done: number; total: number }>();
/** Its subject is the address. */
export const saveAddressTask = defineTask<Stage>();

export function runBulk<Result>(
  place: BulkPlace,
  label: string,
  work: (options: BulkOptions) => Promise<Result>,
): Promise<Result> {
  return bulkTask.run(place, { label, done: 0, total: 0 }, async ({ signal, onProgress }) => {
    const result = await work({ signal, onProgress: (done, total) => onProgress({ label, done, total }) });
    if (signal.aborted) throw new Cancelled();
    return result;
  });
}

/**
 * Extracts a valid address and saves the result unseen. So a wall or an error page is refused. Unless `desktop` says
 * otherwise, it asks as the newest saved version did, so that the two can be compared.
 */
export function saveAddress(address: string, desktop?: boolean): Promise<Extraction> {
  return saveAddressTask.run(address, 'fetching', async ({ signal, onProgress }) => {
    const { timeoutSec } = useSettings.getState();
    desktop ??= (await listVersions(device, address))[0]?.desktop;
    const page = await extractAndStore(device, address, { timeoutSec, desktop, signal, onStage: onProgress });
    if (isErrorPage(page)) {
      throw new PlainError(`Not saved: ${warningsOf(page).join(', ')}. You can look at it on the Extract tab.`);
    }
    await saveResult(page.id);
    return page;
  });
}
