import type { Device } from '~/lib/device';
import { listHighlights, listHighlightsOfOtherVersions } from '~/lib/library/highlights';
import type { Highlight } from '~/types/records';

/** The highlights that a result shows and shares: its own, and those made in other saves of its page. */
export async function highlightsOfPage(device: Device, id: string): Promise<Highlight[]> {
  const lists = await Promise.all([listHighlights(device, id), listHighlightsOfOtherVersions(device, id)]);
  return lists.flat().sort((a, b) => a.start - b.start);
}
