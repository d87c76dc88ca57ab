import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { PlainError } from '~/lib/errors';
import { version } from '~/package.json';
import { TIMEOUT_SECONDS } from '~/types/settings';

const FORMATS = ['json', 'markdown', 'text'] as const;
const MAX_TIMEOUT_SECONDS = 3600;

export const USAGE = `Usage: extract [OPTION]... ADDRESS...

  --input FILE       also take the addresses in a list, CSV, bookmark file, sitemap or feed (- for standard input)
  --list             with --input, print each address with its title, tags and date, and extract nothing
  --timeout SECONDS  how long each page may take to load (default ${TIMEOUT_SECONDS.default})
  --desktop          ask as a desktop browser would, in a view 1,280 wide
  --download DIR     download every listed image into DIR
  --check-links      check each page's links, and give each its checkResult
  --format FORMAT    json (one line per address, the default), or the article as markdown or text
  --version          print the version`;

export interface CommandLine {
  addresses: string[];
  /** Paths, or `-`. */
  inputs: string[];
  listOnly: boolean;
  timeoutSec: number;
  desktop: boolean;
  format: (typeof FORMATS)[number];
  downloadFolder: string | null;
  checkLinks: boolean;
}

/** For `--help` and `--version`, the text to print. */
export function readCommandLine(args: string[]): CommandLine | string {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      input: { type: 'string', multiple: true, default: [] },
      list: { type: 'boolean', default: false },
      timeout: { type: 'string', default: String(TIMEOUT_SECONDS.default) },
      desktop: { type: 'boolean', default: false },
      download: { type: 'string' },
      format: { type: 'string', default: 'json' },
      'check-links': { type: 'boolean', default: false },
      version: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return USAGE;
  if (values.version) return version;

  const timeoutSec = Number(values.timeout);
  if (!(timeoutSec >= 1 && timeoutSec <= MAX_TIMEOUT_SECONDS)) {
    throw new PlainError(
      `--timeout takes a number of seconds from 1 to ${MAX_TIMEOUT_SECONDS}, not "${values.timeout}".`,
    );
  }
  const format = FORMATS.find((name) => name === values.format);
  if (!format) throw new PlainError(`--format takes ${FORMATS.join(', ')}, not "${values.format}".`);
  if (values.download === '') throw new PlainError('--download takes a folder.');
  if (values.input.includes('')) throw new PlainError('--input takes a file, or - for standard input.');
  if (values.list && !values.input.length) throw new PlainError('--list needs --input.');
  if (!positionals.length && !values.input.length) throw new PlainError('Give at least one address.');
  // `npm run` moves to the project's root, and names the user's own folder in INIT_CWD.
  const locate = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);
  return {
    addresses: positionals,
    inputs: values.input.map((path) => (path === '-' ? path : locate(path))),
    listOnly: values.list,
    timeoutSec,
    desktop: values.desktop,
    format,
    downloadFolder: values.download ? locate(values.download) : null,
    checkLinks: values['check-links'],
  };
}
