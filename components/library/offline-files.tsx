import type { ReactElement } from 'react';
import { formatCount } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import { Badge } from '../ui/badge';

/** How many of a saved item's files are on the device, among the badges of the Result's header. */
export function OfflineFiles({ extraction }: { extraction: Extraction }): ReactElement | null {
  const count = [...extraction.images, ...extraction.sources].filter((item) => item.localPath).length;
  return extraction.saved ? <Badge label={formatCount(count, 'asset')} /> : null;
}
