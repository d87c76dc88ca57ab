// The addresses that the command takes from files.
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pageKey } from '~/lib/address/same-page';
import { validateAddress } from '~/lib/address/validate';
import { messageOf, PlainError } from '~/lib/errors';
import { describeFound, describeRefusal } from '~/lib/import/describe';
import { findPages } from '~/lib/import/find-pages';
import { fileOfBytes } from '~/lib/import/picked-file';
import type { FoundPages, ImportedPage } from '~/types/import';
import type { ReadableFile } from '~/types/picked-file';
import type { CommandLine } from './command-line';
import { folderFiles } from '../services/files';

const REFUSALS_SHOWN = 10;

export class BadInput extends PlainError {}

async function openInput(path: string): Promise<ReadableFile> {
  if (path === '-') return fileOfBytes(await buffer(process.stdin));
  const stats = await stat(path);
  // A pipe, as from `<(…)`, can only be read from start to end.
  if (!stats.isFile()) return fileOfBytes(await readFile(path));
  return { size: stats.size, read: (offset, length) => folderFiles(path).read('', offset, length) };
}

async function findIn(path: string): Promise<FoundPages> {
  try {
    return await findPages(await openInput(path));
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new BadInput(`--input ${path}: ${isMissing ? 'There is no such file.' : messageOf(error)}`);
  }
}

/** The addresses given as arguments, and then each further page of the files. It says on standard error what it left out. */
export async function readInputs({ addresses, inputs }: CommandLine): Promise<ImportedPage[]> {
  const pages = addresses.map((address): ImportedPage => ({
    url: validateAddress(address).url ?? address,
    title: null,
    tags: [],
    addedAt: null,
  }));
  for (const path of inputs) {
    const found = await findIn(path);
    const notes = [...found.refused.slice(0, REFUSALS_SHOWN).map(describeRefusal), ...found.warnings];
    console.error([describeFound(found), ...notes].join('\n  '));
    const known = new Set(pages.map(({ url }) => pageKey(url)));
    for (const page of found.pages) if (!known.size || !known.has(pageKey(page.url))) pages.push(page);
  }
  if (!pages.length) throw new BadInput('--input holds no web address.');
  return pages;
}
