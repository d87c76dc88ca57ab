import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { formatCount } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { useAreSizesComing } from '~/stores/downloads';
import type { Extraction } from '~/types/extraction';
import { BottomBar } from '../ui/bottom-bar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Says that sizes are on their way. It stands under the grid, which so stays in place when it goes. */
export function MeasuringNote({ extraction }: { extraction: Extraction }): ReactElement | null {
  const offline = useIsOffline();
  const areComing = useAreSizesComing(extraction.id);
  const unsized = areComing ? extraction.images.filter(({ width }) => width === null).length : 0;
  if (!unsized) return null;
  const images = formatCount(unsized, 'image');
  return (
    <BottomBar className="flex-row items-center gap-2 bg-muted/50 py-1.5">
      <Icon as={Ruler} size={16} tone="muted-foreground" />
      <Text variant="detail" className="flex-1">
        {offline ? `${images} will be measured when the network returns.` : `Measuring ${images}…`}
      </Text>
    </BottomBar>
  );
}
