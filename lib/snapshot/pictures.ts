// Gives each picture of a page the best file that the copy has.
import { imagesByAddress } from '~/lib/article/pictures';
import { parseWebUrl } from '~/lib/address/parse-url';
import { isDataUrl } from '~/lib/http/data-url';
import { splitSrcset } from '~/lib/text/srcset';
import type { Extraction } from '~/types/extraction';
import { MARKS } from '~/types/snapshot-marks';
import type { Output } from './output';
import { embedded, NO_FILE, type PageFile, type PageFiles } from './page-files';
import type { StartTag } from './tokens';

/** Where lazy loaders keep the address of a picture that was never scrolled to. */
const LAZY_SOURCES = ['data-src', 'data-lazy-src', 'data-original'];

export interface PictureWriter {
  address(address: string, base: string): Output;
  /** The `src` and `srcset` of an `<img>` or a `<source>`. */
  choose(tag: StartTag, base: string): { src?: Output; srcset?: Output };
}

export function pictureWriter({ images, snapshot }: Extraction, files: PageFiles): PictureWriter {
  const byVariant = imagesByAddress(images);
  /** Whether a `<source>` has already given the open `<picture>` its file. */
  let hasSource = false;

  function address(written: string, base: string): Output {
    if (isDataUrl(written.trim())) return written;
    const largest = (): string => byVariant.get(parseWebUrl(written, base)?.href ?? '')?.src ?? '';
    const file = files.find(written, base) ?? files.find(largest(), base);
    return file ? embedded(files, file, written) : NO_FILE;
  }

  function bestCandidate({ attributes }: StartTag, base: string): { output: Output; descriptors: string } | undefined {
    const candidates = splitSrcset(attributes.get('srcset') ?? '');
    const shown = candidates[Number(attributes.get(MARKS.chosenCandidate) ?? -1)];
    const isAtHand = (file?: PageFile): boolean => !!file && !file.downloadError;
    const isListed = (written: string): boolean => !!files.find(written, base);
    const best =
      [shown ?? [], candidates]
        .flat()
        .find((one) => (one === shown && isDataUrl(one.address)) || isAtHand(files.find(one.address, base))) ??
      (shown && isListed(shown.address) ? shown : undefined);
    return best && { output: address(best.address, base), descriptors: best.descriptors.trim() };
  }

  return {
    address,
    choose(tag, base) {
      const { name, attributes } = tag;
      const isSettled = hasSource;
      if (name === 'img') hasSource = false;
      if (isSettled) return name === 'img' ? { src: NO_FILE } : {};
      const best = bestCandidate(tag, base);
      if (best && (name === 'source' || !/^(1x)?$/.test(best.descriptors))) {
        hasSource = name === 'source' && !attributes.has('media');
        // The descriptor and `sizes` give the picture its size on the page.
        return { srcset: [best.output, ` ${best.descriptors}`] };
      }
      if (best) return { src: best.output };
      const own = attributes.get('src') ?? '';
      const mayBePlaceholder = !snapshot || !own || !files.find(own, base);
      const lazy = LAZY_SOURCES.map((key) => attributes.get(key) ?? '').find(
        (one) => mayBePlaceholder && files.find(one, base),
      );
      return name === 'img' && (lazy ?? own) ? { src: address(lazy ?? own, base) } : {};
    },
  };
}
