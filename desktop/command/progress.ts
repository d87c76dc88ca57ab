// What the command says on standard error. On a terminal, a line of counts stays below the others.
import { warningsOf } from '~/lib/extraction/condition';
import { summariseCheck } from '~/lib/links/summaries';
import { formatCount } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import type { LinkItem } from '~/types/link';
import type { CommandLine } from './command-line';

const { stderr } = process;

/** An empty text clears the line. */
export function showStatus(text: string): void {
  if (!stderr.isTTY) return;
  stderr.cursorTo(0);
  stderr.clearLine(0);
  stderr.write(text.slice(0, (stderr.columns || 80) - 1));
}

export function say(line: string): void {
  showStatus('');
  // A sitemap's text could otherwise steer the terminal.
  console.error(line.replace(/(?!\n)\p{Cc}/gu, ' '));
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

export function reportPage(
  page: Extraction,
  missingFiles: number,
  { downloadFolder, checkLinks }: CommandLine,
): string {
  // Markdown and text have no field that would say so.
  const warnings = [
    ...warningsOf(page),
    ...(missingFiles ? [`${formatCount(missingFiles, 'file')} not downloaded`] : []),
  ];
  const done = warnings.length ? `done (${warnings.join(', ')})` : 'done';
  return `${done}${downloadFolder ? reportDownloads(page) : ''}${checkLinks ? reportLinks(page) : ''}`;
}
