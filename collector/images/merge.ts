// Turns the occurrences of pictures into one item for each picture.
import type { CollectedImage } from '~/types/image';
import { distinct, isSameName, largest, type Candidate, type Occurrence } from './candidates';

/** A link's picture that is no larger than this is an icon, and no thumbnail of the file that it opens. */
const ICON_SIDE = 48;

/**
 * The file that a thumbnail links to becomes one of its variants. Behind an icon, or a button that is used for several
 * files, it is another picture.
 */
function withLinkedFiles(occurrences: Occurrence[]): Occurrence[] {
  const lastTargets = new Map<string, string>();
  const buttons = new Set<string>();
  const widths = new Map<string, number>();
  for (const { src, width, linksTo } of occurrences) {
    if (width) widths.set(src, width);
    if (!linksTo) continue;
    if (!isSameName(lastTargets.get(src) ?? linksTo, linksTo)) buttons.add(src);
    lastTargets.set(src, linksTo);
  }
  return occurrences.flatMap((occurrence): Occurrence | Occurrence[] => {
    const { src, linksTo, width, height, variants = [], inArticle, referrerPolicy } = occurrence;
    // In a slide show, a picture links to the next one, which is no larger.
    if (!linksTo || (widths.get(linksTo) ?? Infinity) <= (width ?? 0)) return occurrence;
    const isIcon = Math.max(width ?? Infinity, height ?? Infinity) <= ICON_SIDE || /^data:|\.svg\b/i.test(src);
    if ((isIcon || buttons.has(src)) && !isSameName(src, linksTo)) {
      return [occurrence, { src: linksTo, kind: 'img', inArticle, referrerPolicy }];
    }
    const linked = { src: linksTo, width: null, density: null, linked: true };
    return { ...occurrence, variants: distinct([...variants, candidateOf(occurrence), linked]) };
  });
}

function candidateOf({ src, width, variants }: Occurrence): Candidate {
  const declared = variants?.find((variant) => variant.src === src);
  return { src, width: width ?? declared?.width ?? null, density: declared?.density ?? null };
}

/** Occurrences show one picture if the file of one is a variant of the other. The groups keep the page's order. */
function groupByPicture(occurrences: Occurrence[]): Occurrence[][] {
  /** For each variant's address, the address that its group is known by. */
  const keys = new Map<string, string>();
  for (const { src, variants } of occurrences) {
    if (!variants?.length) continue;
    // Different pictures may share a fallback file, so a shared variant counts only if it has this picture's name.
    const shared = variants.find(
      (variant) => keys.has(variant.src) && (keys.get(variant.src) === variant.src || isSameName(variant.src, src)),
    );
    const key = keys.get(src) ?? keys.get(shared?.src ?? src) ?? src;
    for (const variant of variants) if (!keys.has(variant.src)) keys.set(variant.src, key);
  }

  const groups = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    const key = keys.get(occurrence.src) ?? occurrence.src;
    const group = groups.get(key);
    if (group) group.push(occurrence);
    else groups.set(key, [occurrence]);
  }
  return [...groups.values()];
}

function itemOf(group: Occurrence[]): CollectedImage {
  const first = group[0] as Occurrence;
  const { src } = largest(group.map(candidateOf)) ?? first;
  const sized = group.find((occurrence) => occurrence.src === src && occurrence.width);
  // What the page's `<img>` says, or fails to say, outranks the alt text of a social card.
  const shown = group.filter(({ kind }) => kind === 'img');
  const alts = (shown.length ? shown : group).flatMap(({ alt }) => alt ?? []);
  return {
    src,
    width: sized?.width ?? null,
    height: sized?.height ?? null,
    errorStatus: null,
    alt: alts.find(Boolean) ?? alts[0] ?? null,
    altMissing: group.some(({ altMissing }) => altMissing),
    kind: shown.length ? 'img' : first.kind,
    inArticle: group.some(({ inArticle }) => inArticle),
    caption: group.find(({ caption }) => caption)?.caption ?? null,
    variants: distinct(group.flatMap(({ variants }) => variants ?? [])),
    referrerPolicy: group.find(({ referrerPolicy }) => referrerPolicy)?.referrerPolicy ?? null,
    inlineData: null,
  };
}

export function mergeOccurrences(occurrences: Occurrence[]): CollectedImage[] {
  return groupByPicture(withLinkedFiles(occurrences)).map(itemOf);
}
