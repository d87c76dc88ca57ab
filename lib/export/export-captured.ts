import { pacer } from '~/lib/async/pacer';
import { markIfPartial } from '~/lib/extraction/condition';
import { storedSingleFile } from '~/lib/snapshot/single-file';
import { exportPath } from './export-file';
import type { ExportedFile, ExportJob } from './export-job';

/** The page as it looked, as one .html file. */
export async function exportCaptured({ device, extraction, gathering }: ExportJob): Promise<ExportedFile> {
  const { folder, signal, onProgress } = gathering;
  const { files } = device.platform;
  const { pieces, missingFiles } = await storedSingleFile(device, extraction, { signal, onProgress });
  const unfinished = `${folder}/page`;
  const pace = pacer(signal);
  for (const piece of pieces) {
    await files.append(unfinished, new TextEncoder().encode(piece));
    await pace();
  }
  const path = exportPath(device.platform, markIfPartial(extraction, extraction.title), 'html');
  await files.move(unfinished, path);
  return { path, missingPictures: missingFiles };
}
