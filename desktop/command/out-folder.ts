// `--out`: a file for each page, the articles' pictures, and a manifest.
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { pageKey } from '~/lib/address/same-page';
import { imagesByAddress } from '~/lib/article/pictures';
import { atOnce } from '~/lib/async/steps';
import { MANIFEST_NAME, manifestPageOf } from '~/lib/bulk-export/manifest';
import type { PageNames } from '~/lib/bulk-export/page-names';
import { relinkHtml, relinkMarkdown } from '~/lib/bulk-export/relink';
import { createVault } from '~/lib/bulk-export/vault';
import { PICTURES_FOLDER, type GetPictures } from '~/lib/bulk-export/vault-pictures';
import { downloadImage, type DownloadServices, type FileDownloadOptions } from '~/lib/downloads/download-file';
import { downloadFolder } from '~/lib/downloads/folder';
import { CONCURRENT_DOWNLOADS } from '~/lib/downloads/jobs';
import { isTemporary } from '~/lib/downloads/transfer';
import { messageOf } from '~/lib/errors';
import type { PageResult } from '~/lib/extraction/extract-page';
import { OutOfStorage } from '~/lib/storage/transaction';
import type { ImageItem } from '~/types/image';
import { folderFiles } from '../services/files';
import { sha256 } from '../services/sha256';
import { EXTENSIONS, type Format } from './command-line';
import { lockFolder } from './folder-lock';
import { BadInput } from './input';
import { openOutState, type OutState } from './out-state';

/** Holds the journal, and files until they are whole. It is there only during a run, and after a kill. */
const WORK_FOLDER = '.unfinished';

const RELINKERS: Record<string, ((file: string, names: PageNames) => string) | undefined> = {
  md: (file, names) => atOnce(relinkMarkdown(file, names)),
  html: relinkHtml,
};

export interface OutFolder {
  state: OutState;
  /** Whether a link to this address leads to one of its complete files. */
  holds(address: string): boolean;
  /** `content` is the file, in a format that is not the article. Resolves to how many pictures could not be had. */
  write(result: PageResult, content: string): Promise<number>;
  /** Makes the links between the pages relative and writes the manifest. Nothing is written afterwards. */
  close(): Promise<void>;
}

function pictureGetter(
  services: DownloadServices,
  listed: ImageItem[],
  options: FileDownloadOptions,
  onUnanswered: () => void,
): GetPictures {
  return async (addresses) => {
    const images = imagesByAddress(listed);
    const found = new Map<string, { path: string }>();
    await pLimit(CONCURRENT_DOWNLOADS).map(addresses, async (address) => {
      const image = images.get(address) ?? { src: address };
      for (const src of new Set([image.src, address])) {
        try {
          const { localPath } = await downloadImage(services, { ...image, src }, options);
          return void found.set(address, { path: localPath });
        } catch (error) {
          if (error instanceof OutOfStorage) throw error;
          if (isTemporary(error)) onUnanswered();
        }
      }
    });
    return found;
  };
}

/** The user's own files are among them, and are never replaced. */
function pathsIn(root: string): string[] {
  const pictures = join(root, PICTURES_FOLDER);
  const names = statSync(pictures, { throwIfNoEntry: false }) ? readdirSync(pictures) : [];
  return [...readdirSync(root), ...names.map((name) => `${PICTURES_FOLDER}/${name}`)];
}

async function open(root: string, format: Format, services: DownloadServices, stallMs: number): Promise<OutFolder> {
  const { files, randomId } = services;
  const extension = EXTENSIONS[format];
  const workFolder = join(root, WORK_FOLDER);
  mkdirSync(root, { recursive: true });
  if (!(await lockFolder(root))) throw new BadInput(`Another run is writing into ${root}.`);
  const state = openOutState(root, join(workFolder, 'journal'), format);
  let isClosed = false;

  function writeWhole(path: string, content: Uint8Array | string): void {
    for (const folder of [workFolder, dirname(join(root, path))]) mkdirSync(folder, { recursive: true });
    writeFileSync(join(workFolder, 'next'), content);
    renameSync(join(workFolder, 'next'), join(root, path));
  }

  function foldJournal(): void {
    writeWhole(MANIFEST_NAME, state.manifest());
    rmSync(workFolder, { recursive: true, force: true, maxRetries: 3 });
  }

  foldJournal();
  mkdirSync(workFolder);
  const vault = createVault(extension, {
    files,
    sha256,
    earlier: { paths: pathsIn(root), files: [...state.files.values()] },
    async write(file, bytes) {
      if (isClosed) return;
      state.record({ files: [file] });
      if (bytes) writeWhole(file.path, bytes);
    },
  });
  const pathsByPage = new Map<string, string>();
  const incompletePaths = new Set<string>();
  for (const page of state.pages.values()) {
    const { path, finalUrl, requestedUrl } = page;
    // A file that the user has edited stays.
    if (page.incomplete && (await sha256(readFileSync(join(root, path)))) === state.files.get(path)?.sha256)
      incompletePaths.add(path);
    else delete page.incomplete;
    vault.names.add(path, [finalUrl, requestedUrl]);
    pathsByPage.set(pageKey(finalUrl), path);
  }

  async function compose(
    { extraction, access }: PageResult,
    content: string,
    onUnanswered: () => void,
  ): ReturnType<typeof vault.compose> {
    if (extension !== 'md' && extension !== 'txt') return { text: content, missingPictures: 0 };
    const tempPath = `${WORK_FOLDER}/${randomId()}`;
    const options = { access, stallMs, folder: { ...downloadFolder(files, tempPath), tempPath } };
    return vault
      .compose(extraction, extension, {
        getPictures: pictureGetter(services, extraction.images, options, onUnanswered),
      })
      .finally(() => files.remove(tempPath));
  }

  return {
    state,
    holds(address) {
      const path = vault.names.find(address);
      return path !== undefined && !incompletePaths.has(path);
    },
    async write(result, content) {
      const page = result.extraction;
      let incomplete = page.partial;
      const { text, missingPictures } = await compose(result, content, () => (incomplete = true));
      if (isClosed) return 0;
      // Several addresses of a list may redirect to one page.
      const written = pathsByPage.get(pageKey(page.finalUrl));
      const path = written ?? vault.place(page);
      pathsByPage.set(pageKey(page.finalUrl), path);
      state.record({ pages: [{ ...manifestPageOf(page, path), ...(incomplete && { incomplete }) }] });
      if (written && !incompletePaths.delete(path)) vault.names.add(path, [page.requestedUrl]);
      else await vault.write(path, text);
      return missingPictures;
    },
    async close() {
      isClosed = true;
      for (const { url, target } of state.redirects()) vault.names.addRedirect(url, target);
      const relink = RELINKERS[extension];
      for (const path of relink ? pathsByPage.values() : []) {
        if (!statSync(join(root, path), { throwIfNoEntry: false })) continue;
        const before = readFileSync(join(root, path));
        const after = Buffer.from(relink!(before.toString(), vault.names));
        state.files.set(path, { path, sha256: await sha256(after) });
        if (!after.equals(before)) writeWhole(path, after);
      }
      foldJournal();
      // A download that was cut short may bring it back.
      process.on('exit', () => rmSync(workFolder, { recursive: true, force: true, maxRetries: 3 }));
    },
  };
}

export function openOutFolder(
  root: string,
  format: Format,
  services: Omit<DownloadServices, 'files'>,
  stallMs: number,
): Promise<OutFolder> {
  return open(root, format, { ...services, files: folderFiles(root) }, stallMs).catch((error: unknown) => {
    throw error instanceof BadInput ? error : new BadInput(`Can't write into ${root} (${messageOf(error)}).`);
  });
}
