import { Cancelled } from '~/lib/async/scope';
import { paced } from '~/lib/async/steps';
import { readForAudit } from '~/lib/audit/read-page';
import { citationAsBibtex } from '~/lib/citations/bibtex';
import { citationAsRis } from '~/lib/citations/ris';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { highlightsOfPage } from '~/lib/highlights/list';
import { explainFullDisk } from '~/lib/storage/transaction';
import { readExtraction } from '~/lib/storage/extractions';
import { TEMP_FOLDER } from '~/lib/storage/paths';
import { exportBundle } from './export-bundle';
import { exportCaptured } from './export-captured';
import { exportText } from './export-file';
import type { ExportedFile, ExportJob } from './export-job';
import { exportPdf } from './export-pdf';
import { describeReport, hasFindings, type Report, type ReportContent } from './report';
import { reportAsMarkdown } from './report-markdown';
import { reportAsText } from './report-text';

function asText(
  extension: string,
  write: (report: Report) => string | Promise<string>,
): (job: ExportJob) => Promise<ExportedFile> {
  return async ({ device, extraction, content, highlights }) => {
    const report = describeReport(extraction, content, highlights);
    return {
      path: await exportText(device.platform, report.title, extension, await write(report)),
      missingPictures: 0,
    };
  };
}

const WRITERS = {
  txt: asText('txt', (report) => paced(reportAsText(report))),
  md: asText('md', (report) => paced(reportAsMarkdown(report))),
  zip: exportBundle,
  pdf: exportPdf,
  html: exportCaptured,
  bib: asText('bib', ({ citation }) => citationAsBibtex(citation)),
  ris: asText('ris', ({ citation }) => citationAsRis(citation)),
};

export type DocumentFormat = keyof typeof WRITERS;

export interface ExportOptions extends Omit<ExportJob['gathering'], 'folder'> {
  format: DocumentFormat;
  content: ReportContent;
}

/** Writes a stored extraction to a file for sharing. */
export async function exportDocument(device: Device, id: string, options: ExportOptions): Promise<ExportedFile> {
  const { format, content, signal, onProgress } = options;
  const extraction = await (hasFindings(content) ? readForAudit(device, id, signal) : readExtraction(device, id));
  if (!extraction) throw new PlainError('This result is no longer on the device. Extract the page again.');
  const highlights = await highlightsOfPage(device, id);

  const folder = `${TEMP_FOLDER}/${device.platform.randomId()}`;
  try {
    const file = await WRITERS[format]({
      device,
      extraction,
      content,
      highlights,
      gathering: { folder, signal, onProgress },
    });
    if (signal?.aborted) throw new Cancelled();
    return file;
  } catch (error) {
    throw explainFullDisk(error);
  } finally {
    await device.platform.files.remove(folder);
  }
}
