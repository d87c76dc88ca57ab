import { toBase64 } from '@exodus/bytes/base64.js';
import { captionsOf } from '~/lib/article/pictures';
import { picturesIn } from '~/lib/article/rewrite';
import { tally } from '~/lib/article/tally';
import { identifyImage } from '~/lib/images/identify';
import { MEGABYTE } from '~/types/limits';
import type { Files } from '~/types/platform';
import { exportPath } from './export-file';
import type { ExportedFile, ExportJob } from './export-job';
import { gatherPictures, type PictureFile } from './gather-pictures';
import { printInTurn } from './print-queue';
import { describeReport, type Report } from './report';
import { reportAsHtml } from './report-html';

/** A phone holds the whole document in memory, several times over. */
export const PDF_PICTURE_BYTES = 24 * MEGABYTE;
const MAX_THUMBNAILS = 200;
/** In pixels: the page's width at 150 to the inch, and a thumbnail's. */
const [PICTURE_WIDTH, THUMBNAIL_WIDTH] = [1000, 120];

function thumbnailsIn({ sections }: Report): string[] {
  const entries = sections.flatMap(({ blocks }) => blocks.flatMap((one) => ('entries' in one ? one.entries : [])));
  return entries.flatMap(({ picture }) => picture ?? []).slice(0, MAX_THUMBNAILS);
}

/** As many of `wanted` as the budget allows, the earlier first. A picture is paid for each time that it shows. */
async function inlined(
  files: Files,
  wanted: Map<string, number>,
  found: Map<string, PictureFile>,
  budget: { bytes: number },
): Promise<Map<string, string>> {
  const pictures = new Map<string, string>();
  for (const [address, times] of wanted) {
    const file = found.get(address);
    if (!file || file.bytes * times > budget.bytes) continue;
    budget.bytes -= file.bytes * times;
    const bytes = await files.read(file.path);
    const identity = identifyImage(bytes);
    if (identity) pictures.set(address, `data:${identity.mimeType};base64,${toBase64(bytes)}`);
  }
  return pictures;
}

export async function exportPdf({
  device,
  extraction,
  content,
  highlights,
  gathering,
}: ExportJob): Promise<ExportedFile> {
  const { platform } = device;
  const report = describeReport(extraction, content, highlights);
  const inArticle = tally(content === 'highlights' ? [] : picturesIn(extraction.articleMarkdown));
  const listed = tally(thumbnailsIn(report));
  const found = await gatherPictures(device, extraction, [...new Set([...inArticle.keys(), ...listed.keys()])], {
    ...gathering,
    budgetBytes: PDF_PICTURE_BYTES,
    widthFor: (address) => (inArticle.has(address) ? PICTURE_WIDTH : THUMBNAIL_WIDTH),
  });
  const budget = { bytes: PDF_PICTURE_BYTES };
  const pictures = await inlined(platform.files, inArticle, found, budget);
  const thumbnails = await inlined(platform.files, listed, found, budget);

  const path = exportPath(platform, report.title, 'pdf');
  await printInTurn(
    platform,
    reportAsHtml(report, { pictures, thumbnails, captions: captionsOf(extraction.images) }),
    path,
    gathering.signal,
  );
  return { path, missingPictures: inArticle.size - pictures.size };
}
