import { pacer } from '~/lib/async/pacer';
import { paced, type Steps } from '~/lib/async/steps';
import { pageAuditOf, auditAsCsv, type PageAudit } from '~/lib/audit/across-pages';
import { readForAudit } from '~/lib/audit/read-page';
import { citationOf } from '~/lib/citations/citation';
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { exportPath, exportText } from '~/lib/export/export-file';
import { printInTurn } from '~/lib/export/print-queue';
import type { Report } from '~/lib/export/report';
import { auditSectionsAcross } from '~/lib/export/report-audit';
import { reportAsHtml } from '~/lib/export/report-html';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import type { BulkOptions } from '~/lib/library/change-items';
import { explainFullDisk } from '~/lib/storage/transaction';
import { formatCount } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';

export type AuditFormat = 'pdf' | 'md' | 'csv';

function* describeAudit(pages: PageAudit[], newest: Extraction): Steps<Report> {
  const site = new URL('/', newest.finalUrl).href;
  return {
    title: `Audit of ${formatCount(pages.length, 'page')}`,
    address: pages.every(({ url }) => url.startsWith(site)) ? site : '',
    author: null,
    date: null,
    fetched: newest.fetchedAt,
    tags: [],
    citation: citationOf({ ...newest, meta: [] }),
    highlights: [],
    direction: 'ltr',
    sections: yield* auditSectionsAcross(pages),
  };
}

/** Writes one audit of stored pages to a file for sharing, and returns its path. */
export async function exportAudit(
  device: Device,
  ids: string[],
  options: BulkOptions & { format: AuditFormat },
): Promise<string> {
  const { format, signal, onProgress } = options;
  const { platform } = device;
  const pace = pacer(signal);
  const pages: PageAudit[] = [];
  let newest: Extraction | undefined;
  for (const id of new Set(ids)) {
    onProgress?.(pages.length, ids.length);
    await pace();
    const page = await readForAudit(device, id, signal);
    if (!page) continue;
    pages.push(pageAuditOf(page));
    if (!newest || page.fetchedAt > newest.fetchedAt) newest = page;
  }
  if (!newest) throw new PlainError('These results are no longer on the device. Extract the pages again.');

  const report = await paced(describeAudit(pages, newest), signal);
  try {
    if (format !== 'pdf') {
      const text = await paced(format === 'csv' ? auditAsCsv(pages) : reportAsMarkdown(report), signal);
      return await exportText(platform, report.title, format, text);
    }
    const path = exportPath(platform, report.title, format);
    const html = await paced(reportAsHtml(report, { pictures: new Map(), thumbnails: new Map() }), signal);
    await printInTurn(platform, html, path, signal);
    return path;
  } catch (error) {
    throw explainFullDisk(error);
  }
}
