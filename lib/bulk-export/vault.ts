// Many pages as one folder of files that link to each other. It needs no database: the caller brings each page.
import { pageKey } from '~/lib/address/same-page';
import { imagesByAddress } from '~/lib/article/pictures';
import { descendants, parseMarkdownInSteps } from '~/lib/article/tokens';
import { paced } from '~/lib/async/steps';
import { extensionOf, linkableImageStem, uniqueNames } from '~/lib/downloads/names';
import { describeReport } from '~/lib/export/report';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { reportAsText } from '~/lib/export/report-text';
import type { ZipEntry } from '~/lib/export/zip';
import { fileStem } from '~/lib/text/file-name';
import { replaceSpans } from '~/lib/text/spans';
import type { Extraction } from '~/types/extraction';
import type { Highlight } from '~/types/records';
import { indexAsMarkdown, indexAsText, linkTo, type PlacedPage, type VaultPage } from './vault-index';

const PICTURES_FOLDER = 'images';
/** Obsidian can't link to a note with one of these in its name. */
const NOT_IN_NOTE_NAMES = /[[\]^]/g;
/** A fragment that names a place in a page, and is neither a route nor a quotation. */
const PLACE = /#[\w%.-]+$/;

const FORMATS = {
  md: { page: reportAsMarkdown, index: indexAsMarkdown },
  txt: { page: reportAsText, index: indexAsText },
};
export type VaultFormat = keyof typeof FORMATS;

/** Takes each file, under its name in the vault: as text, or as the path of a file to copy. */
export type VaultSink = (file: ZipEntry) => Promise<void>;

export interface PageExtras {
  highlights?: Highlight[];
  /** The file of each of these pictures that can be had, by address. It is asked only for those that the vault lacks. */
  getPictures?(addresses: string[]): Promise<Map<string, { path: string }>>;
}

export interface Vault {
  /** Gives a page the name of its file. Links to it are relative in every page that is written afterwards. */
  place(page: VaultPage): string;
  /** A picture that can't be had keeps its web address. */
  writePage(page: Extraction, extras?: PageExtras): Promise<{ name: string; missingPictures: number }>;
  /** Lists the pages that were written. */
  writeIndex(): Promise<void>;
}

export function createVault(format: VaultFormat, sink: VaultSink): Vault {
  const indexName = `index.${format}`;
  const [pageNameFor, pictureNameFor] = [uniqueNames([indexName]), uniqueNames()];
  const placed = new Map<string, PlacedPage>();
  const written: PlacedPage[] = [];
  const namesByAddress = new Map<string, string>();
  const pictureNames = new Map<string, string>();

  function place({ id, title, requestedUrl, finalUrl, fetchedAt, tags }: VaultPage): PlacedPage {
    if (placed.has(id)) return placed.get(id)!;
    const name = pageNameFor(fileStem(title.replace(NOT_IN_NOTE_NAMES, ' '), 'page'), format);
    for (const key of [finalUrl, requestedUrl].map(pageKey))
      if (!namesByAddress.has(key)) namesByAddress.set(key, name);
    return placed.set(id, { name, title, finalUrl, fetchedAt, tags }).get(id)!;
  }

  /** Adds the pictures that the vault lacks, and returns the names of all that it then has, by address. */
  async function addPictures(page: Extraction, addresses: string[], extras: PageExtras): Promise<Map<string, string>> {
    const images = imagesByAddress(page.images);
    const sourceOf = (address: string): string => images.get(address)?.src ?? address;
    const lacking = addresses.filter((address) => !pictureNames.has(sourceOf(address)));
    for (const [address, { path }] of (lacking.length && (await extras.getPictures?.(lacking))) || []) {
      const src = sourceOf(address);
      if (pictureNames.has(src)) continue;
      const name = `${PICTURES_FOLDER}/${pictureNameFor(linkableImageStem(src), extensionOf(path))}`;
      await sink({ name, path });
      pictureNames.set(src, name);
    }
    const names = addresses.map((address) => [address, pictureNames.get(sourceOf(address)) ?? ''] as const);
    // Such an address is as large as its picture, so remembering them all would fill the memory.
    for (const src of addresses.map(sourceOf)) if (src.startsWith('data:')) pictureNames.delete(src);
    return new Map(names.filter(([, name]) => name));
  }

  function relativeLink(href: string): string | undefined {
    const name = namesByAddress.get(pageKey(href));
    return name && linkTo(name) + (PLACE.exec(href)?.[0] ?? '');
  }

  return {
    place: (page) => place(page).name,

    async writePage(page, extras = {}) {
      const { name } = place(page);
      const tokens = descendants(await paced(parseMarkdownInSteps(page.articleMarkdown))).filter(
        (token) => 'destination' in token,
      );
      const addresses = [...new Set(tokens.filter(({ type }) => type === 'image').map(({ href }) => href))];
      const pictures = await addPictures(page, addresses, extras);
      const replacements = tokens.flatMap(({ type, href, destination }) => {
        const text = type === 'image' ? pictures.get(href) : relativeLink(href);
        return text ? { ...destination, text } : [];
      });
      // A linked picture's address stands before its link's.
      const articleMarkdown = replaceSpans(
        page.articleMarkdown,
        replacements.sort((a, b) => a.from - b.from),
      );
      // Obsidian's tags can't hold spaces.
      const tags = page.tags.map((tag) => tag.replaceAll(' ', '-'));
      const report = describeReport({ ...page, articleMarkdown, tags }, 'article', extras.highlights);
      await sink({ name, text: await paced(FORMATS[format].page(report)) });
      written.push(place(page));
      return { name, missingPictures: extras.getPictures ? addresses.length - pictures.size : 0 };
    },

    writeIndex: () => sink({ name: indexName, text: FORMATS[format].index(written) }),
  };
}
