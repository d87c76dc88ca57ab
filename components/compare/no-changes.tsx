import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/empty-state';
import { ScreenScroll } from '../ui/screen';

export function NoChanges({ section }: { section: string }): ReactElement {
  return (
    <ScreenScroll>
      <EmptyState
        icon={Equal}
        title={`No change in the ${section.toLowerCase()}`}
        description="Look at the other tabs, or choose other versions."
      />
    </ScreenScroll>
  );
}
