// A vault's pictures: each address is asked for once, and each file is written once.
import { imagesByAddress } from '~/lib/article/pictures';
import { readPieces } from '~/lib/downloads/file-pieces';
import { extensionOf, linkableImageStem, uniqueNames } from '~/lib/downloads/names';
import { joinBytes } from '~/lib/http/body';
import type { ImageItem } from '~/types/image';
import type { Platform } from '~/types/platform';
import type { ManifestFile } from './manifest';

export const PICTURES_FOLDER = 'images';
/** A default avatar has a new address for every user. */
const MOST_URLS = 20;

export interface VaultOutput extends Pick<Platform, 'files' | 'sha256'> {
  /** Takes each file. It is called again without `bytes` when a picture turns out to have one more address. */
  write(file: ManifestFile, bytes?: Uint8Array): Promise<void>;
  /** The paths that are in use, and the files that an earlier export to the same place has written. */
  earlier?: { paths: string[]; files: ManifestFile[] };
}

/** The file of each of these pictures that can be had, by address. It is asked only for those that the vault lacks. */
export type GetPictures = (addresses: string[]) => Promise<Map<string, { path: string }>>;

/** Adds a page's pictures, and resolves to the paths of those that the vault then has, by address. */
export type AddPictures = (images: ImageItem[], addresses: string[], get: GetPictures) => Promise<Map<string, string>>;

export function vaultPictures({ files, sha256, write, earlier }: VaultOutput): AddPictures {
  const nextName = uniqueNames(earlier?.paths);
  const stored = earlier?.files.filter(({ urls }) => urls) ?? [];
  const byHash = new Map(stored.map((file) => [file.sha256, file]));
  const bySource = new Map(stored.flatMap(({ path, urls = [] }) => urls.map((url) => [url, path] as const)));
  const underWay = new Map<string, Promise<void>>();

  async function store(src: string, from: string): Promise<string> {
    const bytes = joinBytes(await readPieces(files, from));
    const hash = await sha256(bytes);
    const same = byHash.get(hash);
    const path = same?.path ?? nextName(`${PICTURES_FOLDER}/${linkableImageStem(src)}`, extensionOf(from));
    // A `data:` address is as large as its picture, so remembering them all would fill the memory.
    const isOnWeb = src.startsWith('http');
    const file = { path, sha256: hash, urls: [...(same?.urls ?? []), ...(isOnWeb ? [src] : [])].slice(-MOST_URLS) };
    byHash.set(hash, file);
    if (!same || isOnWeb) await write(file, same ? undefined : bytes);
    if (isOnWeb) bySource.set(src, path);
    return path;
  }

  return async (listed, addresses, get) => {
    const images = imagesByAddress(listed);
    const sourceOf = (address: string): string => images.get(address)?.src ?? address;
    const sources = new Map(addresses.map((address) => [sourceOf(address), address]));
    const lacking = [...sources.keys()].filter((src) => !bySource.has(src) && !underWay.has(src));
    const added = new Map<string, string>();

    async function addLacking(): Promise<void> {
      const found = lacking.length ? await get(lacking.map((src) => sources.get(src)!)) : [];
      for (const [address, { path }] of found) added.set(sourceOf(address), await store(sourceOf(address), path));
    }

    const adding = addLacking().finally(() => lacking.forEach((src) => underWay.delete(src)));
    for (const src of lacking) underWay.set(src, adding);
    // Pages that are written side by side share a download.
    await Promise.all([...sources.keys()].map((src) => underWay.get(src)));
    const pathOf = (src: string): string => added.get(src) ?? bySource.get(src) ?? '';
    return new Map(
      addresses.map((address) => [address, pathOf(sourceOf(address))] as const).filter(([, path]) => path),
    );
  };
}
