import { isOpenable } from '~/lib/address/openable';
import { findSavedCopy } from '~/lib/library/saved-copy';
import { device } from '~/platform/device';
import { openOutside, showResult, type ResultPlace } from '../result/navigation';

/** Opens a link in the result `fromId`: the saved copy of its page if there is one, and else the page itself. */
export async function followLink(href: string, fromId: string, place?: ResultPlace): Promise<void> {
  if (!isOpenable(href)) return;
  const savedId = await findSavedCopy(device, href).catch(() => undefined);
  if (savedId && savedId !== fromId) showResult(savedId, place);
  else openOutside(href);
}
