// What the command does with each page, whether a list or a crawl brought it.
import { validateAddress } from '~/lib/address/validate';
import { Cancelled } from '~/lib/async/scope';
import { auditAsJson } from '~/lib/audit/audit';
import { STALL_MS } from '~/lib/downloads/transfer';
import { messageOf } from '~/lib/errors';
import { applyEdit, bufferEdits } from '~/lib/extraction/edit';
import { extractPage, type ExtractOptions, type PageResult } from '~/lib/extraction/extract-page';
import { fillDetails } from '~/lib/extraction/fill-details';
import { cachingFetch } from '~/lib/http/caching-fetch';
import { patientFetch } from '~/lib/http/patient-fetch';
import { checkPageLinks } from '~/lib/links/check-page';
import { politeFetch } from '~/lib/links/polite-fetch';
import { fetchSingleFile } from '~/lib/snapshot/single-file';
import type { Fetch } from '~/types/platform';
import { createDesktopBrowser, type DesktopBrowser } from '../services/browser';
import type { CommandLine } from './command-line';
import { openUserFolder } from './download-folder';
import { imageDownloader, type ImageDownloader } from './download-images';
import { openOutFolder, type OutFolder } from './out-folder';
import { writeOutput } from './output';
import { reportPage, showStatus } from './progress';

export const CONCURRENT_VIEWS = 2;
/** A page's details and downloads need no view, so the next pages load meanwhile. */
export const CONCURRENT_JOBS = 2 * CONCURRENT_VIEWS;

export interface Run extends CommandLine {
  browser: DesktopBrowser;
  /** For the pages' pictures, stylesheets and scripts. */
  fileFetch: Fetch;
  download?: ImageDownloader;
  /** Shared by all pages, so that its limits for each host hold across them. */
  linkFetch?: Fetch;
  out?: OutFolder;
  /** Aborted once the run is over, so that pages which were cut short don't count as failed. */
  ending: AbortController;
}

interface Content {
  /** The page in the chosen format. */
  content: string;
  missingFiles?: number;
}

export type Outcome = { requestedUrl: string } & (({ result: PageResult } & Content) | { error: string });

export async function prepareRun(commandLine: CommandLine): Promise<Run> {
  const { addresses, isSite, downloadFolder, outFolder, format, timeoutSec, checkLinks } = commandLine;
  const browser = createDesktopBrowser({}, isSite ? Infinity : addresses.length);
  const stallMs = Math.min(STALL_MS, timeoutSec * 1000);
  const siteFetch = isSite ? patientFetch(browser.fetch) : browser.fetch;
  const fileFetch = isSite || format === 'html' ? cachingFetch(siteFetch) : siteFetch;
  const forFiles = { ...browser, fetch: fileFetch };
  return {
    ...commandLine,
    browser,
    fileFetch,
    ending: new AbortController(),
    download: downloadFolder ? imageDownloader(forFiles, openUserFolder(downloadFolder, isSite), stallMs) : undefined,
    linkFetch: checkLinks ? politeFetch(browser.fetch, timeoutSec * 1000) : undefined,
    out: outFolder ? await openOutFolder(outFolder, format, forFiles, stallMs) : undefined,
  };
}

export function loadPage(
  { browser, timeoutSec, desktop, format, ending }: Run,
  address: string,
  confine?: ExtractOptions['confine'],
): Promise<PageResult> {
  return extractPage(browser, address, {
    timeoutSec,
    desktop,
    confine,
    snapshot: format === 'html',
    signal: ending.signal,
  });
}

async function contentOf({ format, fileFetch, ending }: Run, result: PageResult): Promise<Content> {
  const { extraction } = result;
  if (format === 'html') {
    const { pieces, missingFiles } = await fetchSingleFile(fileFetch, result, { signal: ending.signal });
    return { content: pieces.join(''), missingFiles };
  }
  if (format === 'json') return { content: `${JSON.stringify({ ...extraction, ...auditAsJson(extraction) })}\n` };
  return { content: `${format === 'markdown' ? extraction.articleMarkdown : extraction.articleText}\n\n` };
}

/** Adds what takes further requests. */
export async function completePage(run: Run, loaded: PageResult): Promise<Outcome> {
  const { format, fileFetch, download, linkFetch } = run;
  let { extraction } = loaded;
  const edits = bufferEdits((edit) => void (extraction = applyEdit(extraction, edit)));
  if (format === 'json' || download) await fillDetails(fileFetch, loaded, { onEdit: edits.add });
  // Measuring may have found a picture's larger file, which is then the one to download.
  await edits.flush();
  await download?.({ ...loaded, extraction }, edits.add);
  if (linkFetch) {
    await checkPageLinks(linkFetch, extraction, extraction.links, {
      onResults: (links) => edits.add({ patch: { links } }),
    });
  }
  await edits.flush();
  const result = { ...loaded, extraction };
  return { requestedUrl: extraction.requestedUrl, result, ...(await contentOf(run, result)) };
}

export function failureOf(address: string, error: unknown): Outcome {
  return { requestedUrl: validateAddress(address).url ?? address, error: messageOf(error) };
}

function print(text: string): Promise<void> {
  showStatus('');
  return writeOutput(text);
}

/** Prints an outcome or writes it into the folder, and resolves to a word on it. Rejects if it can't be written. */
export async function deliver(run: Run, outcome: Outcome): Promise<string> {
  const { out, format } = run;
  if (run.ending.signal.aborted) throw new Cancelled();
  if ('error' in outcome) {
    if (out) out.state.record({ failed: [outcome] });
    else if (format === 'json') await print(`${JSON.stringify(outcome)}\n`);
    process.exitCode ??= 1;
    return outcome.error;
  }
  const { result, content, missingFiles = 0 } = outcome;
  if (!out) await print(content);
  return reportPage(result.extraction, missingFiles + ((await out?.write(result, content)) ?? 0), run);
}
