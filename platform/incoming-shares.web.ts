import { useEffect } from 'react';
import { textOfShareLink } from '~/lib/address/find-in-link';

/** Read before the router, which has no such route, moves on to the first tab. */
const sharedAtLaunch = textOfShareLink(location.pathname + location.search);

export function useIncomingShares(onShare: (text: string) => void): void {
  useEffect(() => {
    if (sharedAtLaunch !== null) onShare(sharedAtLaunch);
  }, [onShare]);
}
