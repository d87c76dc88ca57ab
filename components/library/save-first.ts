import { toast } from 'sonner-native';
import type { AssetSelection } from '~/lib/downloads/assets';
import type { DownloadSummary } from '~/lib/downloads/download-assets';
import type { SaveOptions } from '~/lib/library/save';
import { fetchFiles } from '~/lib/pending/run';
import { device } from '~/platform/device';
import { saveResult } from '~/stores/library-actions';
import type { ExtractionSummary } from '~/types/extraction';

type Page = Pick<ExtractionSummary, 'id' | 'saved'>;

/** Saves an unsaved result before work that would be lost with it, and says so however that work ends. */
export async function saveFirst({ id, saved }: Page, options?: SaveOptions): Promise<void> {
  if (saved) return;
  await saveResult(id, options);
  toast.info('The page is now in your library.', { id: `saved ${id}` });
}

/** Downloads files of a result, and no others. Rejects with `Cancelled` if it is stopped. */
export async function downloadFiles(page: Page, which: AssetSelection): Promise<DownloadSummary> {
  await saveFirst(page, { downloadFiles: false });
  return fetchFiles(device, page.id, { which });
}
