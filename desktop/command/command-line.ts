import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { PlainError } from '~/lib/errors';
import { PAGE_LIMIT_RULE, readPageLimit } from '~/lib/site/page-limit';
import { version } from '~/package.json';
import { TIMEOUT_SECONDS } from '~/types/settings';
import { PAGE_LIMIT } from '~/types/site';

/** Of the files that `--out` writes. */
export const EXTENSIONS = { json: 'json', markdown: 'md', text: 'txt', html: 'html' };
export type Format = keyof typeof EXTENSIONS;

const FORMATS = Object.keys(EXTENSIONS) as Format[];
const MAX_TIMEOUT_SECONDS = 3600;

export const USAGE = `Usage: extract [OPTION]... ADDRESS...

  --input FILE       also take the addresses in a list, CSV, bookmark file, sitemap or feed (- for standard input)
  --list             with --input, print each address with its title, tags and date, and extract nothing
  --site             extract every page at or under each address's folder, as robots.txt allows
  --max-pages N      with --site, stop each site after N pages (default ${PAGE_LIMIT.default})
  --out DIR          write a file for each page, its pictures and a manifest; run it again to go on
  --timeout SECONDS  how long each page may take to load (default ${TIMEOUT_SECONDS.default})
  --desktop          ask as a desktop browser would, in a view 1,280 wide
  --download DIR     download every listed image into DIR
  --check-links      check each page's links, and give each its checkResult
  --format FORMAT    json (one line per address, the default), the article as markdown or text,
                     or html: the page as it looked, in one file
  --version          print the version`;

export interface CommandLine {
  addresses: string[];
  /** Paths, or `-`. */
  inputs: string[];
  listOnly: boolean;
  isSite: boolean;
  maxPages: number;
  outFolder: string | null;
  timeoutSec: number;
  desktop: boolean;
  format: Format;
  downloadFolder: string | null;
  checkLinks: boolean;
}

/** Call it once `addresses` has those of the inputs too. */
export function requireFolderForHtml({ format, outFolder, isSite, addresses }: CommandLine): void {
  if (format === 'html' && !outFolder && (isSite || addresses.length > 1)) {
    throw new PlainError('--format html prints one page. For several, give --out DIR.');
  }
}

/** For `--help` and `--version`, the text to print. */
export function readCommandLine(args: string[]): CommandLine | string {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      input: { type: 'string', multiple: true, default: [] },
      list: { type: 'boolean', default: false },
      site: { type: 'boolean', default: false },
      'max-pages': { type: 'string' },
      out: { type: 'string' },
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
  const limit = values['max-pages'];
  const maxPages = limit === undefined ? PAGE_LIMIT.default : readPageLimit(limit);
  if (maxPages === null) throw new PlainError(`--max-pages takes ${PAGE_LIMIT_RULE}, not "${limit}".`);
  if (limit && !values.site) throw new PlainError('--max-pages needs --site.');
  if (values.list && (values.site || values.out)) throw new PlainError('--list goes with neither --site nor --out.');
  if (values.out === '') throw new PlainError('--out takes a folder.');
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
    isSite: values.site,
    maxPages,
    outFolder: values.out ? locate(values.out) : null,
    timeoutSec,
    desktop: values.desktop,
    format,
    downloadFolder: values.download ? locate(values.download) : null,
    checkLinks: values['check-links'],
  };
}
