#!/usr/bin/env node
// The `extract` command: the app's own pipeline, with one result per page on standard output or in a folder.
import { constants } from 'node:os';
import { unlessAborted } from '~/lib/async/unless-aborted';
import { messageOf } from '~/lib/errors';
import { readCommandLine, requireFolderForHtml, USAGE } from './command/command-line';
import { crawlSites } from './command/crawl-site';
import { extractList } from './command/extract-list';
import { BadInput, readInputs } from './command/input';
import { isClosedPipe, writeOutput } from './command/output';
import { say, showStatus } from './command/progress';
import { prepareRun, type Run } from './command/run';

function reportOutputFailure(error: unknown): void {
  if (isClosedPipe(error)) return;
  say(`The output could not be written: ${messageOf(error)}`);
  process.exitCode = 1;
}

/** However the run ends, Chromium closes first, so that its profile has gone when the command has. */
async function runAndExit(run: Run): Promise<void> {
  const { ending } = run;
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(name, () => {
      process.exitCode = 128 + constants.signals[name];
      ending.abort();
    });
  }
  await unlessAborted(run.isSite ? crawlSites(run) : extractList(run), ending.signal).catch(
    (error: unknown) => ending.signal.aborted || reportOutputFailure(error),
  );
  ending.abort();
  showStatus(run.out ? 'Linking the pages' : '');
  await Promise.all([run.browser.close(), run.out?.close().catch(reportOutputFailure)]);
  showStatus('');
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
    requireFolderForHtml(commandLine);
    return runAndExit(await prepareRun(commandLine));
  } catch (error) {
    console.error(error instanceof BadInput ? error.message : `${messageOf(error)}\n\n${USAGE}`);
    process.exitCode = 2;
  }
}

void main();
