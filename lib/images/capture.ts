import type { ViewSession } from '~/lib/extraction/view-session';
import { collectedPageSchema, type CollectedPage } from '~/types/messages';

/** Collects a settled page, with whatever its pictures need done while the view is still open. */
export function collectWithPictures(view: ViewSession): Promise<CollectedPage> {
  return view.call('collect', collectedPageSchema);
}
