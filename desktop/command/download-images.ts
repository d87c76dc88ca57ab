import pLimit from 'p-limit';
import { imageAsset } from '~/lib/downloads/assets';
import { CONCURRENT_DOWNLOADS } from '~/lib/downloads/jobs';
import { messageOf } from '~/lib/errors';
import type { PageResult } from '~/lib/extraction/extract-page';
import type { ExtractionEdit } from '~/types/extraction';
import type { Browser } from '~/types/platform';
import type { UserFolder } from './download-folder';

export type ImageDownloader = (result: PageResult, onEdit: (edit: ExtractionEdit) => void) => Promise<void>;

/** Downloads every picture of each page that it is given. Nothing unfinished outlives the process. */
export function imageDownloader({ fetch, randomId }: Browser, folder: UserFolder, stallMs: number): ImageDownloader {
  const services = { fetch, randomId, files: folder.files };
  process.on('exit', folder.tidy);

  return async ({ extraction, access }, onEdit) => {
    const assets = extraction.images.map((image) => imageAsset(image));
    await pLimit(CONCURRENT_DOWNLOADS).map(assets, (asset) =>
      asset.download(services, { access, folder, stallMs }).then(
        ({ edit }) => onEdit(edit),
        (failure: unknown) => onEdit(asset.failed(messageOf(failure))),
      ),
    );
  };
}
