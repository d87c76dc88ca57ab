import { picturesIn, readdress } from '~/lib/article/rewrite';
import { paced } from '~/lib/async/steps';
import { extensionOf, linkableImageStem, uniqueNames } from '~/lib/downloads/names';
import { exportPath } from './export-file';
import type { ExportedFile, ExportJob } from './export-job';
import { gatherPictures } from './gather-pictures';
import { describeReport } from './report';
import { reportAsMarkdown } from './report-markdown';
import { writeZip } from './zip';

const PICTURES_FOLDER = 'images';

/** Markdown and its pictures as one ZIP file. A picture that can't be had keeps its web address. */
export async function exportBundle({
  device,
  extraction,
  content,
  highlights,
  gathering,
}: ExportJob): Promise<ExportedFile> {
  const addresses = [...new Set(await paced(picturesIn(extraction.articleMarkdown)))];
  const found = await gatherPictures(device, extraction, addresses, gathering);
  const nameFor = uniqueNames();
  const entries = new Map(
    Array.from(found, ([address, { path }]) => {
      const name = nameFor(linkableImageStem(address), extensionOf(path));
      return [address, { name: `${PICTURES_FOLDER}/${name}`, path }];
    }),
  );

  const path = exportPath(device.platform, extraction.title, 'zip');
  const articleMarkdown = await paced(
    readdress(extraction.articleMarkdown, 'image', (address) => entries.get(address)?.name),
  );
  const text = await paced(reportAsMarkdown(describeReport({ ...extraction, articleMarkdown }, content, highlights)));
  const markdown = { name: path.replace(/^.*\/(.*)zip$/, '$1md'), text };
  await writeZip(device.platform.files, path, [markdown, ...entries.values()], { signal: gathering.signal });
  return { path, missingPictures: addresses.length - found.size };
}
