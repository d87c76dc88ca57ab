import { toast } from 'sonner-native';
import { PARTIAL_NOTICE } from '~/lib/extraction/condition';
import { listVersions } from '~/lib/library/versions';
import { device } from '~/platform/device';
import { hapticTap } from '~/platform/haptics';
import { saveAddress } from '~/stores/library-tasks';

/** Saves the page at an address as it is now, without opening it, and says so. */
export async function addVersion(address: string, desktop?: boolean): Promise<void> {
  const { title, finalUrl, partial } = await saveAddress(address, desktop);
  const { length } = await listVersions(device, finalUrl);
  hapticTap();
  toast.success(length > 1 ? `Saved as version ${length}` : 'Saved to Library', {
    description: partial ? PARTIAL_NOTICE : title,
  });
}
