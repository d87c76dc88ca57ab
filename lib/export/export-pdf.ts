import { captionsOf } from '~/lib/article/pictures';
import { picturesIn } from '~/lib/article/rewrite';
import { tally } from '~/lib/article/tally';
import { paced } from '~/lib/async/steps';
import { SAVE_BUDGET_BYTES } from '~/lib/downloads/download-assets';
import { PlainError } from '~/lib/errors';
import { utf8Length } from '~/lib/text/utf8';
import { exportPath } from './export-file';
import type { ExportedFile, ExportJob } from './export-job';
import { gatherPictures } from './gather-pictures';
import { inlinePictures } from './inline-pictures';
import { printInTurn } from './print-queue';
import { describeReport, hasArticle, type Report } from './report';
import { reportAsHtml } from './report-html';

/** Android prints a blank page for over 14 MB of HTML. The rest is for the pictures' tags. */
export const PDF_HTML_BYTES = 13_500_000;
const MAX_THUMBNAILS = 200;
/** In pixels: the page's width at 150 to the inch, and a thumbnail's. */
const [PICTURE_WIDTH, THUMBNAIL_WIDTH] = [1000, 120];

function thumbnailsIn({ sections }: Report): string[] {
  const entries = sections.flatMap(({ blocks }) => blocks.flatMap((one) => ('entries' in one ? one.entries : [])));
  return entries.flatMap(({ picture }) => picture ?? []).slice(0, MAX_THUMBNAILS);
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
  const [pictures, thumbnails] = [new Map<string, string>(), new Map<string, string>()];
  const write = (): Promise<string> =>
    paced(reportAsHtml(report, { pictures, thumbnails, captions: captionsOf(extraction.images) }), gathering.signal);
  const textOnly = await write();
  const room = PDF_HTML_BYTES - utf8Length(textOnly);
  if (room < 0) throw new PlainError('This is too long for a PDF. Try .md or .txt instead.');

  const inArticle = tally(hasArticle(content) ? await paced(picturesIn(extraction.articleMarkdown)) : []);
  const listed = tally(thumbnailsIn(report));
  const found = await gatherPictures(device, extraction, [...new Set([...inArticle.keys(), ...listed.keys()])], {
    ...gathering,
    budgetBytes: SAVE_BUDGET_BYTES,
    widthFor: (address) => (inArticle.has(address) ? PICTURE_WIDTH : THUMBNAIL_WIDTH),
  });
  const wanted = [
    { shown: inArticle, width: PICTURE_WIDTH, into: pictures },
    { shown: listed, width: THUMBNAIL_WIDTH, into: thumbnails },
  ].flatMap(({ shown, ...use }) =>
    [...shown].flatMap(([address, times]) => {
      const file = found.get(address);
      return file ? { ...use, address, times, file } : [];
    }),
  );
  const inlined = await inlinePictures(platform, wanted, room, gathering.signal);
  wanted.forEach(({ into, address }, index) => inlined[index] && into.set(address, inlined[index]));

  const path = exportPath(platform, report.title, 'pdf');
  await printInTurn(platform, wanted.length ? await write() : textOnly, path, gathering.signal);
  return { path, missingPictures: inArticle.size - pictures.size };
}
