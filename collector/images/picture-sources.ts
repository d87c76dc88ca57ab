// Sorts an `<img>` and the `<source>` elements of its `<picture>` by the picture that each one names.
import { absolute, parseSrcset, unsized, type Candidate } from './candidates';

/** Media features that choose another picture, where widths and resolutions choose another size of the same one. */
const PREFERENCE =
  /(not\s+(\w+\s+and\s+)?)?\(\s*(prefers-(color-scheme|contrast|reduced-motion)|(forced|inverted)-colors)\b[^)]*\)/i;

export interface PictureSources {
  /** The elements that name sizes of the picture that is shown. */
  shown: Element[];
  /** For each other picture, such as that for dark mode, the elements that name its sizes. */
  alternatives: Element[][];
}

/** `image` may be a `<picture>` that has no `<img>` yet. */
export function pictureSources(image: Element): PictureSources {
  const picture = image.localName === 'picture' ? image : image.parentElement;
  if (picture?.localName !== 'picture') return { shown: [image], alternatives: [] };

  const byPreference = new Map([['', [image]]]);
  let chosen = '';
  for (const source of picture.querySelectorAll('source')) {
    const media = source.getAttribute('media') ?? '';
    const preference = PREFERENCE.exec(media)?.[0].replace(/\s/g, '') ?? '';
    byPreference.set(preference, [...(byPreference.get(preference) ?? []), source]);
    if (preference && !chosen && matchMedia(media).matches) chosen = preference;
  }
  const shown = byPreference.get(chosen) ?? [];
  byPreference.delete(chosen);
  return { shown, alternatives: [...byPreference.values()] };
}

/** The files in an element's `src` and `srcset`, among which the browser chooses. */
export function nativeCandidates(element: Element, base: string): Candidate[] {
  const src = absolute(element.getAttribute('src'), base);
  const offered = parseSrcset(element.getAttribute('srcset'), base);
  return src ? [unsized(src), ...offered] : offered;
}
