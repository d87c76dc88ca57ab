import type { ReactElement } from 'react';
import { useIsOffline } from '~/platform/network';
import { ScreenScroll, TabScreen } from '../ui/screen';
import { AddressCard } from './address-card';
import { OfflineBanner } from './offline-banner';
import { RecentExtractions } from './recent-extractions';

export function ExtractScreen(): ReactElement {
  const offline = useIsOffline();
  return (
    <TabScreen title="Page Extractor" isForm>
      <ScreenScroll>
        {offline ? <OfflineBanner /> : null}
        <AddressCard disabled={offline} />
        <RecentExtractions />
      </ScreenScroll>
    </TabScreen>
  );
}
