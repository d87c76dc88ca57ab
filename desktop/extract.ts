#!/usr/bin/env node
// The `extract` command: the app's own pipeline, with one result per address on standard output.
import { constants } from 'node:os';
import pLimit from 'p-limit';
import { validateAddress } from '~/lib/address/validate';
import { unlessAborted } from '~/lib/async/unless-aborted';
import { auditAsJson } from '~/lib/audit/audit';
import { STALL_MS } from '~/lib/downloads/transfer';
import { messageOf } from '~/lib/errors';
import { warningsOf } from '~/lib/extraction/condition';
import { applyEdit, bufferEdits } from '~/lib/extraction/edit';
import { extractPage } from '~/lib/extraction/extract-page';
import { fillDetails } from '~/lib/extraction/fill-details';
import { checkPageLinks } from '~/lib/links/check-page';
import { politeFetch } from '~/lib/links/polite-fetch';
import { summariseCheck } from '~/lib/links/summaries';
import { formatCount } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import type { Fetch } from '~/types/platform';
import { readCommandLine, USAGE, type CommandLine } from './command-line';
import { imageDownloader, type ImageDownloader } from './download-images';
import { BadInput, readInputs } from './input';
import { isClosedPipe, writeOutput } from './output';
import { createDesktopBrowser, type DesktopBrowser } from './services/browser';

const CONCURRENT_VIEWS = 2;
/** A page's details and downloads need no view, so the next pages load meanwhile. */
const CONCURRENT_JOBS = 2 * CONCURRENT_VIEWS;

type Outcome = Extraction | { requestedUrl: string; error: string };

interface Run extends CommandLine {
  browser: DesktopBrowser;
  download?: ImageDownloader;
  /** Shared by all pages, so that its limits for each host hold across them. */
  linkFetch?: Fetch;
}

const viewSlots = pLimit(CONCURRENT_VIEWS);
const jobSlots = pLimit(CONCURRENT_JOBS);

async function extractOne(address: string, run: Run): Promise<Outcome> {
  const { browser, timeoutSec, desktop, format, download, linkFetch } = run;
  try {
    const result = await viewSlots(extractPage, browser, address, { timeoutSec, desktop });
    let { extraction } = result;
    const edits = bufferEdits((edit) => void (extraction = applyEdit(extraction, edit)));
    if (format === 'json' || download) await fillDetails(browser.fetch, result, { onEdit: edits.add });
    // Measuring may have found a picture's larger file, which is then the one to download.
    await edits.flush();
    await download?.({ ...result, extraction }, edits.add);
    if (linkFetch) {
      await checkPageLinks(linkFetch, extraction, extraction.links, {
        onResults: (links) => edits.add({ patch: { links } }),
      });
    }
    await edits.flush();
    return format === 'json' ? { ...extraction, ...auditAsJson(extraction) } : extraction;
  } catch (error) {
    return { requestedUrl: validateAddress(address).url ?? address, error: messageOf(error) };
  }
}

async function print(outcome: Outcome, { format }: CommandLine): Promise<void> {
  if (format === 'json') await writeOutput(`${JSON.stringify(outcome)}\n`);
  else if (!('error' in outcome)) {
    await writeOutput(`${format === 'markdown' ? outcome.articleMarkdown : outcome.articleText}\n\n`);
  }
}

function reportDownloads({ images }: Extraction): string {
  const saved = images.filter((image) => image.localPath).length;
  return `, ${saved} of ${formatCount(images.length, 'image')} downloaded`;
}

function reportLinks({ links }: Extraction): string {
  const having = (outcome: string): LinkItem[] => links.filter(({ checkResult }) => checkResult?.outcome === outcome);
  const broken = having('broken');
  const tally = { ok: having('ok').length, broken: broken.length, unchecked: having('unchecked').length };
  const { title, description } = summariseCheck(tally);
  const lines = broken.map(({ href, checkResult }) => `\n  ${href} (${checkResult?.status ?? checkResult?.reason})`);
  return `. ${title}; ${description}${lines.join('')}`;
}

function report(outcome: Outcome, { downloadFolder, checkLinks }: CommandLine): string {
  if ('error' in outcome) return outcome.error;
  // Markdown and text have no field that would say so.
  const warnings = warningsOf(outcome).join(', ');
  const done = warnings ? `done (${warnings})` : 'done';
  return `${done}${downloadFolder ? reportDownloads(outcome) : ''}${checkLinks ? reportLinks(outcome) : ''}`;
}

async function extractAll(run: Run, signal: AbortSignal): Promise<void> {
  const total = run.addresses.length;
  const outcomes = run.addresses.map((address) => jobSlots(extractOne, address, run));
  // Each is dropped once printed, so that a long list doesn't hold every page in memory.
  for (let next = outcomes.shift(); next; next = outcomes.shift()) {
    const outcome = await unlessAborted(next, signal);
    await unlessAborted(print(outcome, run), signal);
    if ('error' in outcome) process.exitCode = 1;
    console.error(`[${total - outcomes.length}/${total}] ${outcome.requestedUrl}: ${report(outcome, run)}`);
  }
}

function reportOutputFailure(error: unknown): void {
  if (isClosedPipe(error)) return;
  console.error(`The output could not be written: ${messageOf(error)}`);
  process.exitCode = 1;
}

/** However the run ends, Chromium closes first, so that its profile has gone when the command has. */
async function runAndExit(run: Run): Promise<void> {
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(name, () => {
      process.exitCode = 128 + constants.signals[name];
      interruption.abort();
    });
  }
  await extractAll(run, interruption.signal).catch(
    (error: unknown) => interruption.signal.aborted || reportOutputFailure(error),
  );
  await run.browser.close();
  // After the log has drained. Jobs that were cut short would keep the process alive.
  process.stderr.write('', () => process.exit());
}

async function main(): Promise<void> {
  try {
    const commandLine = readCommandLine(process.argv.slice(2));
    if (typeof commandLine === 'string') return void console.log(commandLine);
    if (commandLine.inputs.length) {
      const pages = await readInputs(commandLine);
      if (commandLine.listOnly) {
        return writeOutput(pages.map((page) => `${JSON.stringify(page)}\n`).join('')).catch(reportOutputFailure);
      }
      commandLine.addresses = pages.map(({ url }) => url);
    }
    const { addresses, downloadFolder, timeoutSec, checkLinks } = commandLine;
    const browser = createDesktopBrowser({}, addresses.length);
    const stallMs = Math.min(STALL_MS, timeoutSec * 1000);
    const download = downloadFolder ? imageDownloader(browser, downloadFolder, stallMs) : undefined;
    const linkFetch = checkLinks ? politeFetch(browser.fetch, timeoutSec * 1000) : undefined;
    return runAndExit({ ...commandLine, browser, download, linkFetch });
  } catch (error) {
    console.error(error instanceof BadInput ? error.message : `${messageOf(error)}\n\n${USAGE}`);
    process.exitCode = 2;
  }
}

void main();
