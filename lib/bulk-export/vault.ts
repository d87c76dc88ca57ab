// Many pages as one folder of files that link to each other. It needs no database: the caller brings each page.
import { imagesByAddress } from '~/lib/article/pictures';
import { mapInSteps, paced } from '~/lib/async/steps';
import { describeReport } from '~/lib/export/report';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { reportAsText } from '~/lib/export/report-text';
import { joinBytes } from '~/lib/http/body';
import type { Extraction } from '~/types/extraction';
import type { Highlight } from '~/types/records';
import { MANIFEST_NAME } from './manifest';
import { createPageNames, type PageNames } from './page-names';
import { destinationsIn, withLocalAddresses } from './relink';
import type { VaultPage } from './vault-index';
import { vaultPictures, type GetPictures, type VaultOutput } from './vault-pictures';

const WRITERS = { md: reportAsMarkdown, txt: reportAsText };
export type VaultFormat = keyof typeof WRITERS;

export interface PageExtras {
  highlights?: Highlight[];
  getPictures?: GetPictures;
}

export interface Vault {
  names: PageNames;
  /** Gives a page the name of its file. Links to it are relative in every page that is composed afterwards. */
  place(page: Pick<VaultPage, 'title' | 'requestedUrl' | 'finalUrl'>): string;
  /** Writes an article's pictures, and returns the text of its file. A picture that can't be had keeps its address. */
  compose(
    page: Extraction,
    format: VaultFormat,
    extras?: PageExtras,
  ): Promise<{ text: string; missingPictures: number }>;
  /** A long text may come in pieces. */
  write(path: string, text: string | string[]): Promise<void>;
}

export function createVault(extension: string, output: VaultOutput): Vault {
  const names = createPageNames(extension, [MANIFEST_NAME, ...(output.earlier?.paths ?? [])]);
  const addPictures = vaultPictures(output);

  return {
    names,
    place({ title, requestedUrl, finalUrl }) {
      const name = names.nameFor(title);
      names.add(name, [finalUrl, requestedUrl]);
      return name;
    },
    async compose(page, format, { highlights, getPictures } = {}) {
      const destinations = await paced(destinationsIn(page.articleMarkdown));
      const images = imagesByAddress(page.images);
      // A figure in an `<object>` is a link in Markdown, as is a thumbnail's full size.
      const wanted = destinations.filter(({ isPicture, href }) => isPicture || images.get(href)?.inArticle);
      const addresses = [...new Set(wanted.map(({ href }) => href))];
      const pictures = getPictures && (await addPictures(page.images, addresses, getPictures));
      const articleMarkdown = await paced(withLocalAddresses(page.articleMarkdown, destinations, names, pictures));
      // Obsidian's tags can't hold spaces.
      const tags = page.tags.map((tag) => tag.replaceAll(' ', '-'));
      const report = describeReport({ ...page, articleMarkdown, tags }, 'article', highlights);
      return {
        text: await paced(WRITERS[format](report)),
        missingPictures: pictures ? addresses.length - pictures.size : 0,
      };
    },
    async write(path, text) {
      const bytes = joinBytes(await paced(mapInSteps([text].flat(), (piece) => new TextEncoder().encode(piece))));
      await output.write({ path, sha256: await output.sha256(bytes) }, bytes);
    },
  };
}
