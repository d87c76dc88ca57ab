import { readableAddress } from '~/lib/address/readable';
import { groupBy } from '~/lib/group-by';
import { isDataUrl } from '~/lib/http/data-url';
import { formatCount, formatNumber } from '~/lib/text/format';
import type { FontFace, FontItem } from '~/types/details';

export interface FontFamily {
  name: string;
  faces: FontItem[];
}

const usedFirst = (a: FontFace, b: FontFace): number => Number(b.used) - Number(a.used);

/** In the page's order, but with the used families, and the used faces of each, first. */
export function groupByFamily(fonts: FontItem[]): FontFamily[] {
  const groups = groupBy([...fonts].sort(usedFirst), ({ family }) => family.toLowerCase());
  return Array.from(groups.values(), (faces) => ({ name: faces[0]!.family, faces }));
}

export function describeFamily({ faces }: FontFamily): string {
  const count = formatCount(faces.length, 'face');
  if (faces.length === 1 || faces.some(({ used }) => used === null)) return count;
  return `${formatNumber(faces.filter(({ used }) => used).length)} of ${count} used`;
}

export function describeFace({ weight, style }: FontFace): string {
  return `Weight ${weight.replace(' ', '–')} · ${style}`;
}

export function describeOrigin({ sourceUrl }: FontFace): string {
  if (sourceUrl === null) return 'No file named: installed, or added by a script';
  return isDataUrl(sourceUrl) ? 'Embedded in its stylesheet' : readableAddress(sourceUrl);
}

export function describeTextShare(share: number): string {
  return share < 0.01 ? 'under 1%' : `${Math.round(share * 100)}%`;
}
