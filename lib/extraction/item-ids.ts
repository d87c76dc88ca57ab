import { PARTS, type Part } from '~/types/extraction';

/**
 * The keys of a child row. Its id is the extraction's with the last digits replaced by its place,
 * which spares a phone one native call for each of a page's thousands of links.
 */
export function itemKeysFor(extractionId: string, part: Part, position: number): { id: string; extractionId: string } {
  const place = `${PARTS.indexOf(part)}${position.toString(16).padStart(6, '0')}`;
  return { id: extractionId.slice(0, -place.length) + place, extractionId };
}
