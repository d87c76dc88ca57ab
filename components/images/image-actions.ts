// What the grid and the detail do with pictures. Each tells the user how it went, and none rejects.
import { toast } from 'sonner-native';
import { identifyFile } from '~/lib/downloads/download-file';
import { markIfPartial } from '~/lib/extraction/condition';
import { archiveImages } from '~/lib/images/archive';
import { imagesCsv } from '~/lib/images/csv';
import { withFormats } from '~/lib/images/formats';
import { formatCount, formatNumber } from '~/lib/text/format';
import { device } from '~/platform/device';
import { hapticTap } from '~/platform/haptics';
import { addToPhotos } from '~/platform/photos';
import { shareFile } from '~/platform/share-file';
import { exportImages } from '~/stores/result-tasks';
import { pictureFile } from '~/stores/use-picture-file';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { downloadFiles } from '../library/save-first';
import { shareText } from '../share/share-text';
import { showFailure } from '../ui/toasts';

function reporting<Subject>(
  action: (page: ExtractionSummary, subject: Subject) => Promise<void>,
): (page: ExtractionSummary, subject: Subject) => Promise<void> {
  return (page, subject) => action(page, subject).catch(showFailure);
}

export const downloadImages = reporting(async (page, images: ImageItem[]) => {
  const { total, downloaded, failures } = await downloadFiles(page, { images: images.map(({ id }) => id) });
  if (failures.length) {
    const count = total === 1 ? 'Image' : `${formatNumber(failures.length)} of ${formatCount(total, 'image')}`;
    toast.error(`${count} not downloaded`, { description: new Set(failures).size === 1 ? failures[0] : undefined });
  } else if (downloaded) {
    hapticTap();
    toast.success(`${total === 1 ? 'Image' : formatCount(total, 'image')} downloaded`);
  }
});

export const shareZip = reporting(async (page, images: ImageItem[]) => {
  const { path, leftOut } = await exportImages(page, images, (measured, task) =>
    archiveImages(device, page, measured, task),
  );
  if (leftOut) toast.warning(`${formatCount(leftOut, 'image')} left out`, { description: 'The ZIP file says why.' });
  await shareFile(path, 'application/zip');
});

export const shareCsv = reporting(async (page, images: ImageItem[]) => {
  const measured = await exportImages(page, images, (final, { signal }) => withFormats(device, page, final, signal));
  const unsized = measured.filter(({ width }) => width === null).length;
  if (unsized) toast.warning(`The CSV has no size for ${formatCount(unsized, 'image')}.`);
  await shareText(markIfPartial(page, `${page.title} images`), 'csv', imagesCsv(measured));
});

export const shareImage = reporting(async (page, image: ImageItem) => {
  const path = await pictureFile(page, image);
  await shareFile(path, (await identifyFile(device.platform.files, path)).mimeType);
});

export const saveToPhotos = reporting(async (page, image: ImageItem) => {
  if (await addToPhotos(await pictureFile(page, image))) {
    hapticTap();
    toast.success('Saved to Photos');
  } else {
    toast.info('Photos can’t take this file, so it is shared instead.');
    await shareImage(page, image);
  }
});
