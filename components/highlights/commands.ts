import { citationOf } from '~/lib/citations/citation';
import { citedQuotation } from '~/lib/citations/quotation';
import { deleteHighlight, putHighlight } from '~/lib/library/highlights';
import { collapseSpaces } from '~/lib/text/spaces';
import { device } from '~/platform/device';
import { hapticTap } from '~/platform/haptics';
import { showWhileStoring } from '~/stores/use-highlights';
import type { Extraction } from '~/types/extraction';
import type { TextQuote } from '~/types/reader';
import type { Highlight } from '~/types/records';
import { saveFirst } from '../library/save-first';
import { copyText } from '../share/copy-text';
import { showFailure } from '../ui/toasts';
import { offerUndo } from '../ui/undo-toast';

export function draftHighlight(extractionId: string, quote: TextQuote, colour: Highlight['colour']): Highlight {
  return {
    ...quote,
    id: device.platform.randomId(),
    extractionId,
    colour,
    note: '',
    createdAt: new Date().toISOString(),
  };
}

/** One that was made in another save of the page stays with that save. */
export async function saveHighlight(page: Extraction, highlight: Highlight): Promise<void> {
  await showWhileStoring(highlight, async () => {
    if (highlight.extractionId === page.id) await saveFirst(page);
    await putHighlight(device, highlight);
  });
  hapticTap();
}

export function offerToRestore(title: string, highlight: Highlight): void {
  offerUndo({
    title,
    description: collapseSpaces(highlight.exact),
    onUndo: () => void putHighlight(device, highlight).catch(showFailure),
  });
}

export async function removeHighlight(highlight: Highlight): Promise<void> {
  await deleteHighlight(device, highlight);
  offerToRestore('Highlight removed', highlight);
}

export function copyWithCitation(page: Extraction, quote: TextQuote): Promise<void> {
  return copyText('Quotation', citedQuotation(citationOf(page), quote));
}
